import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createGlowShadow } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';

const POWER_ON_TIMING = { duration: 700, easing: Easing.inOut(Easing.quad) };
/** The line widens until this point of the animation, and the picture opens after it. */
const LINE_END_PROGRESS = 0.4;

/** Covers its parent, then uncovers it as a CRT does: a bright line that opens vertically. */
export function CrtPowerOn() {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, POWER_ON_TIMING)), [progress]);

  const maskStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), [0, LINE_END_PROGRESS, 1], [1, 1, 0]) }],
  }));
  const lineStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, LINE_END_PROGRESS, 0.8, 1], [1, 1, 0, 0]),
    transform: [{ scaleX: interpolate(progress.get(), [0, LINE_END_PROGRESS, 1], [0, 1, 1]) }],
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={[styles.mask, styles.topMask, maskStyle]} />
      <Animated.View style={[styles.mask, styles.bottomMask, maskStyle]} />
      <Animated.View style={[styles.line, lineStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { pointerEvents: 'none' },
  mask: { flex: 1, backgroundColor: colors.background },
  topMask: { transformOrigin: 'top' },
  bottomMask: { transformOrigin: 'bottom' },
  line: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.text,
    boxShadow: createGlowShadow(colors.secondary, 24),
  },
}));
