import { useIsLargeText } from './useIsLargeText';
import { useIsShortWindow } from './useIsShortWindow';

/** False where a scene above the content would push a field or a figure out of view. */
export function useHasRoomForScene(): boolean {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  return !isShortWindow && !isLargeText;
}
