import {
  type FormatProblem,
  isArrayOfArrays,
  parseVersionedJson,
} from '../domain/records/versionedJson';
import type { KeyValueStore } from '../services/keyValueStore';

const STORAGE_FORMAT_VERSION = 1;
/** Under 200 KB at 3 bytes per character. Android cannot read back a value over about 2 MB. */
const MAXIMUM_VALUE_LENGTH = 64_000;

export const EMPTY_VALUE = JSON.stringify({ version: STORAGE_FORMAT_VERSION, rows: [] });

export type StoredRow = readonly unknown[];

interface StoredValue {
  text: string;
  rowCount: number;
}

/** Serializes `rows`, in order, into as few values as fit the size limit. */
export function serializeRows(rows: readonly StoredRow[]): StoredValue[] {
  const groups: string[][] = [];
  let groupLength = Infinity;
  for (const row of rows) {
    const rowText = JSON.stringify(row);
    if (groupLength + rowText.length > MAXIMUM_VALUE_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1)?.push(rowText);
    groupLength += rowText.length + 1;
  }
  return groups.map((rowTexts) => ({
    text: `{"version":${STORAGE_FORMAT_VERSION},"rows":[${rowTexts.join(',')}]}`,
    rowCount: rowTexts.length,
  }));
}

/** An absent key has no rows. A read that fails twice is a problem, never an empty value. */
export async function readStoredRows(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<StoredRow[] | FormatProblem> {
  const readText = (): Promise<string | null> => keyValueStore.getItem(key);
  const text = await readText()
    .catch(readText)
    .catch(() => undefined);
  if (text === undefined) return 'unreadable';
  if (text === null) return [];
  const document = parseVersionedJson(text, STORAGE_FORMAT_VERSION);
  if (document.problem) return document.problem;
  return isArrayOfArrays(document.fields.rows) ? document.fields.rows : 'unreadable';
}
