import { getItemAt } from './arrays';

/** Returns a number in the range [0, 1). */
export type Random = () => number;

export function pickRandomIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Yields every item once, starting at a random index and wrapping around. */
export function* iterateFromRandomIndex<Item>(
  items: readonly Item[],
  random: Random,
): Generator<Item> {
  const startIndex = pickRandomIndex(items.length, random);
  for (let offset = 0; offset < items.length; offset += 1) {
    yield getItemAt(items, (startIndex + offset) % items.length);
  }
}
