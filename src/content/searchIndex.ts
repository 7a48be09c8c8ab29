import { getItemAt } from '../domain/common/arrays';
import { foldText } from '../domain/reading/lookupKey';
import { LINE_SEPARATOR } from './wordShard';

const MATCH_SCORES = { none: 0, substring: 1, prefix: 2, exact: 3 };

/** One column as a single string, which `indexOf` scans ten times faster than an array of lines. */
interface SearchIndex {
  text: string;
  /** The index in `text` at which each row ends. */
  endIndexes: number[];
}

function normalizeSearchText(text: string): string {
  return foldText(text).replaceAll('-', ' ');
}

export function createSearchIndex(shardColumns: readonly string[]): SearchIndex {
  const text = normalizeSearchText(shardColumns.join(LINE_SEPARATOR));
  let endIndex = -1;
  return {
    text,
    endIndexes: text.split(LINE_SEPARATOR).map((line) => (endIndex += line.length + 1)),
  };
}

/** Raises the item of `scores` for each row that contains `query`. */
function scoreRows({ text, endIndexes }: SearchIndex, query: string, scores: Uint8Array): void {
  let rowIndex = 0;
  let matchIndex = text.indexOf(query);
  while (matchIndex !== -1) {
    while ((endIndexes[rowIndex] ?? Infinity) < matchIndex) rowIndex += 1;
    const startIndex = (endIndexes[rowIndex - 1] ?? -1) + 1;
    const endIndex = getItemAt(endIndexes, rowIndex);
    const prefixScore =
      endIndex - startIndex === query.length ? MATCH_SCORES.exact : MATCH_SCORES.prefix;
    const score = matchIndex === startIndex ? prefixScore : MATCH_SCORES.substring;
    scores[rowIndex] = Math.max(getItemAt(scores, rowIndex), score);
    matchIndex = text.indexOf(query, endIndex);
  }
}

/** Lists exact matches, then prefixes, then substrings, each from A1 upward. */
export function searchRowIndexes(searchIndexes: readonly SearchIndex[], query: string): number[] {
  const normalizedQuery = normalizeSearchText(query).replace(/\s+/g, ' ').trim();
  if (normalizedQuery === '') return [];
  const scores = new Uint8Array(getItemAt(searchIndexes, 0).endIndexes.length);
  searchIndexes.forEach((searchIndex) => scoreRows(searchIndex, normalizedQuery, scores));

  const rowIndexes: number[] = [];
  for (const score of [MATCH_SCORES.exact, MATCH_SCORES.prefix, MATCH_SCORES.substring]) {
    for (
      let index = scores.indexOf(score);
      index !== -1;
      index = scores.indexOf(score, index + 1)
    ) {
      rowIndexes.push(index);
    }
  }
  return rowIndexes;
}
