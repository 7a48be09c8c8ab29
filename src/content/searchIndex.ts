import { removeDuplicates } from '../domain/common/arrays';
import { foldText } from '../domain/reading/lookupKey';
import { LINE_SEPARATOR } from './wordShard';

/** The normalized text of one column, by row index. */
export type SearchIndex = readonly string[];

function normalizeSearchText(text: string): string {
  return foldText(text).replaceAll('-', ' ');
}

export function createSearchIndex(shardColumns: readonly string[]): SearchIndex {
  return normalizeSearchText(shardColumns.join(LINE_SEPARATOR)).split(LINE_SEPARATOR);
}

/** Lists exact matches, then prefixes, then substrings, each from A1 upward. */
export function searchRowIndexes(searchIndexes: readonly SearchIndex[], query: string): number[] {
  const normalizedQuery = normalizeSearchText(query).replace(/\s+/g, ' ').trim();
  const exactRows: number[] = [];
  const prefixRows: number[] = [];
  const substringRows: number[] = [];
  for (const searchIndex of searchIndexes) {
    searchIndex.forEach((text, rowIndex) => {
      const matchIndex = text.indexOf(normalizedQuery);
      if (matchIndex > 0) substringRows.push(rowIndex);
      else if (matchIndex === 0) (text === normalizedQuery ? exactRows : prefixRows).push(rowIndex);
    });
  }
  return removeDuplicates(exactRows.concat(prefixRows, substringRows));
}
