import { useDeferredValue } from 'react';

/**
 * The first `initialCount` of `items` in a component's first render, and then all of them, so that
 * a screen opens without waiting for rows that are out of view. For a list that cannot be virtualised.
 */
export function useDeferredItems<Item>(items: readonly Item[], initialCount: number) {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}
