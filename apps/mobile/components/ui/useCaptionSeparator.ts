import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** Joins a caption's words to its amount. A line break leaves a narrow row room for its title. */
export function useCaptionSeparator(): string {
  const isNarrow = useIsNarrowWindow();
  const isStacked = useIsLargeText();
  return isNarrow && !isStacked ? '\n' : ' ';
}
