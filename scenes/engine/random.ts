/** Returns the next number of a sequence, from 0 up to but excluding 1. */
export type Random = () => number;

/** Creates a Mulberry32 generator: equal `seed` values give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function getRandomBetween(random: Random, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

export function getRandomItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new Error('items is empty');
  }
  return item;
}
