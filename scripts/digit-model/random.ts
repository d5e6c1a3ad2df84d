export interface Random {
  /** Returns a number from `min` up to `max`. */
  drawNumber(min: number, max: number): number;
  /** Returns an integer from `min` to `max`, inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: ArrayLike<Item>): Item;
}

/** Returns a Mulberry32 generator. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawNumber(min: number, max: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return min + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  }

  return {
    drawNumber,
    drawInteger: (min, max) => Math.floor(drawNumber(min, max + 1)),
    drawBoolean: (probability) => drawNumber(0, 1) < probability,
    drawItem(items) {
      const item = items[Math.floor(drawNumber(0, items.length))];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
