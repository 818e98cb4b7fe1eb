import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/lib/theme/useTheme';

import { createGridPath } from './gridPath';

const SWEEP_DURATION_MS = 450;

interface CheckeredFlagProps {
  cellSize?: number;
  /** Slides the strip in from the left on mount. */
  isSweeping?: boolean;
}

/** A two-row checkered strip as wide as its parent. */
export function CheckeredFlag({ cellSize = 15, isSweeping = false }: CheckeredFlagProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const pairCount = Math.ceil(width / cellSize / 2);
  const rows = ['#.'.repeat(pairCount), '.#'.repeat(pairCount)];

  const progress = useSharedValue(isSweeping ? 0 : 1);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));
  useEffect(() => {
    progress.set(withTiming(1, { duration: SWEEP_DURATION_MS }));
  }, [progress]);

  return (
    <View aria-hidden style={[styles.clip, { height: 2 * cellSize }]}>
      <Animated.View style={[styles.strip, { backgroundColor: colors.background }, sweepStyle]}>
        <Svg width={width} height={2 * cellSize}>
          <Path d={createGridPath(rows, '#')} transform={`scale(${cellSize})`} fill={colors.text} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { alignSelf: 'stretch', overflow: 'hidden' },
  strip: { position: 'absolute' },
});
