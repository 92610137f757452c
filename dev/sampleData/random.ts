export type Random = {
  /** From `minimum` to `maximum`, both included. */
  getInteger(minimum: number, maximum: number): number;
  /** True with the given probability, from 0 to 1. */
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Shaped like a UUID, so that generated stores have their real size. */
  createId(): string;
};

/** A linear congruential generator: the same `seed` gives the same values on every engine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function getHexDigits(digitCount: number): string {
    return getInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new Error('Cannot pick from an empty items array');
      return item;
    },
    createId: () => `${[8, 4, 4, 4, 8].map(getHexDigits).join('-')}${getHexDigits(4)}`,
  };
}
