import { getItemAt } from '../domain/common/arrays';
import type { LookupIndex } from './bundledContent';

/** Finds the row indexes of `indexKey` by binary search, so that no map is built on first use. */
export function findRowIndexes({ keys, rowIndexes }: LookupIndex, indexKey: string): number[] {
  let startIndex = 0;
  let endIndex = keys.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (getItemAt(keys, middleIndex) < indexKey) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  while (keys[endIndex] === indexKey) endIndex += 1;
  return rowIndexes.slice(startIndex, endIndex);
}
