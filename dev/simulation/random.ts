import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const PROBABILITY_SCALE = 1_000_000;

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // The first outputs for small seeds are correlated.
  generator.jump();

  /** Both bounds are inclusive. */
  const drawInteger = (min: number, max: number) => uniformInt(generator, min, max);

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[drawInteger(0, Math.max(0, items.length - 1))];
    if (item === undefined) throw new Error('pickItem was called with no items');
    return item;
  }

  return {
    drawInteger,
    pickItem,
    drawBoolean: (probability: number) =>
      drawInteger(1, PROBABILITY_SCALE) <= probability * PROBABILITY_SCALE,
    /** Picks a key with a probability proportional to its integer weight. */
    pickKey: <Key extends string>(weights: Record<Key, number>): Key =>
      pickItem(
        (Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key)),
      ),
  };
}
