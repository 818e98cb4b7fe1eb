import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useHasElapsed } from './useHasElapsed';

const INTRO_DURATION_MS = 2000;
const REDUCED_MOTION_INTRO_DURATION_MS = 300;

/** Times the intro from the first render, so it plays once per launch. */
export function useBootIntro() {
  const isMotionReduced = useReducedMotion();
  const hasElapsed = useHasElapsed(
    isMotionReduced ? REDUCED_MOTION_INTRO_DURATION_MS : INTRO_DURATION_MS,
  );
  const [isSkipped, setIsSkipped] = useState(false);
  return { isIntroPlaying: !hasElapsed && !isSkipped, skipIntro: () => setIsSkipped(true) };
}
