import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/lib/theme/createStyles';

const THUMB_SIZE = 22;

/** The track and thumb of a switch. The parent supplies the press target and the role. */
export function ToggleIndicator({ value }: { value: boolean }) {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_SIZE : 0, { duration: 120 }) }],
  }));
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, value && styles.thumbOn, offsetStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 2 * THUMB_SIZE + 8,
    padding: 3,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
