export interface Random {
  /** Both bounds are inclusive. */
  nextInteger(minimum: number, maximum: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Favours early items, as sales favour a few best sellers and regular customers. */
  pickSkewedItem<Item>(items: readonly Item[]): Item;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside 0..${items.length - 1}`);
  return item;
}

/** A Mulberry32 generator: the same `seed` gives the same sequence in every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = seed | 0;

  function nextFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    nextInteger: (minimum, maximum) =>
      minimum + Math.floor(nextFraction() * (maximum - minimum + 1)),
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => getItem(items, Math.floor(nextFraction() * items.length)),
    pickSkewedItem: (items) => getItem(items, Math.floor(nextFraction() ** 2 * items.length)),
  };
}
