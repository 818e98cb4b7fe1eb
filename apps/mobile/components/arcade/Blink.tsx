import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const CYCLE_TIMING = { duration: 800, easing: Easing.linear };
const VISIBLE_RATIO = 0.65;

/** Switches `children` on and off. Under reduced motion they stay visible. */
export function Blink({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: phase.get() < VISIBLE_RATIO ? 1 : 0.15 }));

  useEffect(() => {
    if (!isMotionReduced) phase.set(withRepeat(withTiming(1, CYCLE_TIMING), -1));
  }, [isMotionReduced, phase]);

  return <Animated.View style={blinkStyle}>{children}</Animated.View>;
}
