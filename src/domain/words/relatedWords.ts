import { createPhraseKey } from '../reading/lookupKey';
import { compareLevels } from './level';
import type { Word } from './word';
import type { WordBank } from './wordBank';

export function listOtherSenses(word: Word, wordBank: WordBank): Word[] {
  return wordBank
    .findWords(createPhraseKey(word.headword))
    .filter(({ id, headword }) => headword === word.headword && id !== word.id);
}

/** Lists one entry for each other headword in the family, easiest first. */
export function listFamilyMembers(word: Word, wordBank: WordBank): Word[] {
  const members = word.familyIds
    .map((wordId) => wordBank.getWord(wordId))
    .sort((first, second) => compareLevels(first.level, second.level));
  return members.filter(
    (member) =>
      member.headword !== word.headword &&
      member === members.find(({ headword }) => headword === member.headword),
  );
}
