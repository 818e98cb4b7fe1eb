import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createStyles } from '@/lib/theme/createStyles';
import { useTheme } from '@/lib/theme/useTheme';

import {
  createGridColumnsPath,
  createMountainsPath,
  createRoadPath,
  getGridRowOffset,
  GRID_ROW_COUNT,
  type SceneFrame,
} from './sceneGeometry';

const GRID_OPACITY = 0.5;
const ROW_TIMING = { duration: 380, easing: Easing.linear };

interface GridRowProps {
  index: number;
  frame: SceneFrame;
  /** The fraction of one row that the grid has advanced. */
  phase: SharedValue<number>;
}

function GridRow({ index, frame: { height, horizonY }, phase }: GridRowProps) {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: horizonY + getGridRowOffset(index + phase.get(), height - horizonY) },
    ],
  }));
  return <Animated.View style={[styles.row, offsetStyle]} />;
}

export function SceneGround({ frame, isRolling }: { frame: SceneFrame; isRolling: boolean }) {
  const { colors, scene } = useTheme();
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);
  const horizonPath = `M0 ${frame.horizonY}H${frame.width}`;

  useEffect(() => {
    if (!isRolling || isMotionReduced) return;
    phase.set(0);
    phase.set(withRepeat(withTiming(1, ROW_TIMING), -1));
    return () => cancelAnimation(phase);
  }, [isMotionReduced, isRolling, phase]);

  return (
    <>
      {Array.from({ length: GRID_ROW_COUNT }, (_, index) => (
        <GridRow key={index} index={index} frame={frame} phase={phase} />
      ))}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={frame.width} height={frame.height}>
          <Path d={createMountainsPath(frame)} fill={scene.mountain} />
          <Path
            d={createGridColumnsPath(frame)}
            fill="none"
            stroke={colors.primary}
            opacity={GRID_OPACITY}
          />
          <Path
            d={createRoadPath(frame)}
            fill={colors.background}
            stroke={colors.secondary}
            strokeWidth={2}
          />
          <Path d={horizonPath} stroke={colors.secondary} strokeWidth={6} opacity={0.18} />
          <Path d={horizonPath} stroke={colors.secondary} strokeWidth={2} />
        </Svg>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    opacity: GRID_OPACITY,
    backgroundColor: colors.primary,
  },
}));
