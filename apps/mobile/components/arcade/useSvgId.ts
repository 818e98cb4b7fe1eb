import { useId } from 'react';

/** Returns an id that is unique per component instance and valid inside `url(#id)`. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
