import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on phones where sprites must shrink to leave room for the text beside them. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
