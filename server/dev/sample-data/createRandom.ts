import {createHash} from 'node:crypto';

export interface Random {
  /** From `min`, inclusive, to `max`, exclusive. */
  nextFloat(min: number, max: number): number;
  /** From `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** The same `seed` gives the same sequence, so that every load has the same data. */
export function createRandom(seed: string): Random {
  let callCount = 0;

  function nextFloat(min: number, max: number): number {
    const digest = createHash('sha256')
      .update(`${seed}:${callCount++}`)
      .digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  }

  function nextInteger(min: number, max: number): number {
    return Math.floor(nextFloat(min, max + 1));
  }

  return {
    nextFloat,
    nextInteger,
    pickItem: items => getCyclicItem(items, nextInteger(0, items.length - 1)),
    shuffleItems: items =>
      items
        .map(item => ({item, sortKey: nextFloat(0, 1)}))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({item}) => item),
  };
}

/** Wraps `index` around the length of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}
