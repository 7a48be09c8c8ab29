import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { compareStrings } from '../common/arrays';
import { EMPTY_RECORD_LISTS, type RecordLists, type RecordType } from '../records/records';
import { decodeRows, encodeRow } from '../records/rowCodecs';
import { type FormatProblem, isArrayOfArrays, parseVersionedJson } from '../records/versionedJson';
import { packCard, unpackCard } from './cardTuples';

const SYNC_FORMAT_VERSION = 1;

/** Answers and the entitlement stay on the device. */
const SYNCED_TYPES = [
  'resets',
  'settings',
  'cards',
  'dailyStats',
  'testResults',
  'articleQuizResults',
  'attempts',
  'articles',
] as const satisfies RecordType[];

export type SyncedType = (typeof SYNCED_TYPES)[number];

/** The content of one cloud key. Only the list of `type` has records. */
export interface SyncChunk {
  type: SyncedType;
  records: RecordLists;
}

/** Sorts by id, so equal records give equal text on every device. */
export function serializeChunk({ type, records }: SyncChunk): string {
  const rows =
    type === 'cards'
      ? records.cards.map(packCard)
      : records[type].map((record) => encodeRow(type, record));
  rows.sort((first, second) => compareStrings(first[0], second[0]));
  return JSON.stringify({ version: SYNC_FORMAT_VERSION, type, rows });
}

export function parseChunk(text: string): SyncChunk | FormatProblem {
  const document = parseVersionedJson(text, SYNC_FORMAT_VERSION);
  if (document.problem) return document.problem;
  const { rows } = document.fields;
  const type = SYNCED_TYPES.find((syncedType) => syncedType === document.fields.type);
  if (!type || !isArrayOfArrays(rows)) return 'unreadable';
  const records =
    type === 'cards'
      ? rows.map(unpackCard).filter((card) => card !== null)
      : decodeRows(type, rows);
  return { type, records: { ...EMPTY_RECORD_LISTS, [type]: records } };
}

export function compressText(text: string): string {
  return fromByteArray(deflateSync(strToU8(text), { level: 1 }));
}

/** Returns an empty string for a damaged `value`. */
export function decompressValue(value: string): string {
  try {
    return strFromU8(inflateSync(toByteArray(value)));
  } catch {
    return '';
  }
}
