import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { applyAlpha } from '@/lib/theme/color';
import { useTheme } from '@/lib/theme/useTheme';

const VEHICLE_WIDTH = 64;
const VEHICLE_HEIGHT = 22;
const FILL_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

interface ScoreBarProps {
  /** The vehicle's position, from 0 at the start to 1 at the end. */
  fraction: number;
  color: string;
  isAnimated: boolean;
}

export function ScoreBar({ fraction, color, isAnimated }: ScoreBarProps) {
  const { colors } = useTheme();
  const position = useSharedValue(isAnimated ? 0 : fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${position.get() * 100}%` }));

  useEffect(() => {
    position.set(isAnimated ? withTiming(fraction, FILL_TIMING) : fraction);
  }, [fraction, isAnimated, position]);

  return (
    <View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]}>
          <LinearGradient
            colors={[applyAlpha(color, 0), color]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.gradient}
          />
          <View style={styles.vehicle}>
            <VehicleSprite view="side" size={VEHICLE_WIDTH} color={color} />
          </View>
        </Animated.View>
      </View>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginRight: VEHICLE_WIDTH },
  fill: { height: VEHICLE_HEIGHT },
  gradient: { height: 8, marginTop: 9 },
  vehicle: { position: 'absolute', left: '100%', width: VEHICLE_WIDTH },
});
