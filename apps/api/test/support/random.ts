/** A linear congruential generator, so that a failing run can be repeated. */
export function createRandom(seed: number) {
  let state = seed;
  const getInteger = (count) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * count);
  };
  const isOneIn = (count) => getInteger(count) === 0;
  return {
    getInteger,
    isOneIn,
    pickOne: (items) => items[getInteger(items.length)],
    pickSome: (items) => items.filter(() => isOneIn(2)),
  };
}
