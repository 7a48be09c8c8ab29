import { getItemAt } from '../common/arrays';
import { convertToAmericanSpelling } from '../words/spellingVariants';
import { HOMOPHONE_GROUPS } from './homophones';

/** A stem needs three letters: "is" is not the plural of "I", nor "his" of "hi". */
const PLURAL = /^(.{3,})s$/;

const KEY_BY_HOMOPHONE = new Map(
  HOMOPHONE_GROUPS.flatMap((group) => group.map((word) => [word, getItemAt(group, 0)] as const)),
);

/** Returns the same key for lowercase words that differ only in spelling. */
export function getSoundKey(word: string): string {
  const spelling = convertToAmericanSpelling(word.replaceAll("'", ''));
  const stemKey = KEY_BY_HOMOPHONE.get(PLURAL.exec(spelling)?.[1] ?? '');
  return KEY_BY_HOMOPHONE.get(spelling) ?? (stemKey === undefined ? spelling : `${stemKey}s`);
}
