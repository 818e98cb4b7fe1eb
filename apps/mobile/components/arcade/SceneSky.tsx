import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/lib/theme/useTheme';

import {
  createStarsPath,
  createSunPath,
  getSunRadius,
  SUN_ELEVATION,
  type SceneFrame,
} from './sceneGeometry';
import { useSvgId } from './useSvgId';

const SUNRISE_TIMING = { duration: 1200, easing: Easing.out(Easing.cubic) };

interface SceneSkyProps {
  frame: SceneFrame;
  sunScale: number;
  isSunRising: boolean;
}

export function SceneSky({ frame, sunScale, isSunRising }: SceneSkyProps) {
  const { colors, scene } = useTheme();
  const skyGradientId = useSvgId();
  const sunGradientId = useSvgId();
  const { width, horizonY } = frame;
  const radius = Math.round(getSunRadius(frame) * sunScale);
  const sunHeight = radius * (1 + SUN_ELEVATION);

  const progress = useSharedValue(isSunRising ? 0 : 1);
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * sunHeight }],
  }));
  useEffect(() => {
    if (isSunRising) progress.set(withTiming(1, SUNRISE_TIMING));
    else progress.set(1);
  }, [isSunRising, progress]);

  return (
    <View style={[styles.sky, { height: horizonY }]}>
      <Svg width={width} height={horizonY}>
        <Defs>
          <LinearGradient id={skyGradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={scene.skyTop} />
            <Stop offset="0.58" stopColor={scene.skyMiddle} />
            <Stop offset="1" stopColor={scene.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={horizonY} fill={`url(#${skyGradientId})`} />
        <Path d={createStarsPath(frame, 1)} fill={colors.text} opacity={0.7} />
        <Path d={createStarsPath(frame, 500)} fill={colors.text} opacity={0.3} />
      </Svg>
      <Animated.View
        style={[styles.sun, { left: width / 2 - radius, top: horizonY - sunHeight }, riseStyle]}
      >
        <Svg width={2 * radius} height={2 * radius}>
          <Defs>
            <LinearGradient id={sunGradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={scene.sunTop} />
              <Stop offset="0.78" stopColor={scene.sunBottom} />
            </LinearGradient>
          </Defs>
          <Path d={createSunPath(radius)} fill={`url(#${sunGradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  sun: { position: 'absolute' },
});
