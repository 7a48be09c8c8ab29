import {
  iterateFromRandomIndex,
  pickRandomIndex,
  type Random,
  shuffleItems,
} from '../common/random';
import { getSoundKey } from '../speaking/soundKey';
import { listAdjacentLevels } from '../words/level';
import { TRANSLATION_LANGUAGES, type Word, type WordEntry } from '../words/word';
import type { WordBank } from '../words/wordBank';
import { type Choices, DISTRACTOR_COUNT } from './question';

export interface DistractorSource {
  wordBank: WordBank;
  isFreeOnly: boolean;
  random: Random;
}

function haveSharedTranslation(first: WordEntry, second: WordEntry): boolean {
  return TRANSLATION_LANGUAGES.some((language) => {
    const translation = first.translations[language];
    return translation !== undefined && translation === second.translations[language];
  });
}

/** True when one word could be accepted as the answer to a question about the other. */
export function areRelatedWords(first: WordEntry, second: WordEntry): boolean {
  return (
    first.headword.toLowerCase() === second.headword.toLowerCase() ||
    first.synonyms.includes(second.headword) ||
    second.synonyms.includes(first.headword) ||
    first.synonyms.some((synonym) => second.synonyms.includes(synonym)) ||
    first.familyIds.includes(second.id) ||
    haveSharedTranslation(first, second)
  );
}

export function areHomophones(first: Word, second: Word): boolean {
  return (
    first.ipa === second.ipa ||
    getSoundKey(first.headword.toLowerCase()) === getSoundKey(second.headword.toLowerCase())
  );
}

/**
 * Picks up to three distinct labels of unrelated words with the part of speech of `answer`, within
 * one level of it. `getLabel` returns undefined to reject a candidate.
 */
export function pickDistractorLabels(
  answer: Word,
  getLabel: (word: Word) => string | undefined,
  { wordBank, isFreeOnly, random }: DistractorSource,
): string[] {
  const candidateIds = wordBank.listWordIds({
    levels: listAdjacentLevels(answer.level),
    pos: answer.pos,
    isFreeOnly,
  });
  const labels = new Set<string>();
  for (const candidateId of iterateFromRandomIndex(candidateIds, random)) {
    const candidate = wordBank.getWord(candidateId);
    const label = getLabel(candidate);
    if (label !== undefined && !areRelatedWords(answer, candidate)) labels.add(label);
    if (labels.size === DISTRACTOR_COUNT) break;
  }
  return [...labels];
}

export function createChoices(
  answerLabel: string,
  distractorLabels: readonly string[],
  random: Random,
): Choices {
  const options = shuffleItems(distractorLabels, random);
  const answerIndex = pickRandomIndex(options.length + 1, random);
  options.splice(answerIndex, 0, answerLabel);
  return { options, answerIndex };
}
