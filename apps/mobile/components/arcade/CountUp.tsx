import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PixelNumber, type PixelNumberProps } from '@/components/ui/PixelNumber';

const COUNT_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };

interface CountUpProps extends Omit<PixelNumberProps, 'children'> {
  value: number;
  /** Receives integers while counting, and `value` at the end. */
  format: (value: number) => string;
}

/** A figure that counts to `value`. Screen readers always get the final value. */
export function CountUp({ value, format, ...numberProps }: CountUpProps) {
  const isMotionReduced = useReducedMotion();
  const animatedValue = useSharedValue(0);
  const [displayedValue, setDisplayedValue] = useState(0);

  useAnimatedReaction(
    () => (animatedValue.get() === value ? value : Math.round(animatedValue.get())),
    (current, previous) => {
      if (current !== previous && !isMotionReduced) scheduleOnRN(setDisplayedValue, current);
    },
  );

  useEffect(() => {
    animatedValue.set(withTiming(value, COUNT_TIMING));
  }, [animatedValue, value]);

  return (
    <PixelNumber preserveCase aria-label={format(value)} {...numberProps}>
      {format(isMotionReduced ? value : displayedValue)}
    </PixelNumber>
  );
}
