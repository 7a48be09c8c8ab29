import { createPhraseKey } from '../reading/lookupKey';
import type { Level } from './level';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'conjunction',
  'determiner',
  'number',
  'interjection',
  'phrasal verb',
  'expression',
] as const;
export const TRANSLATION_LANGUAGES = ['th', 'zh', 'ja', 'ko', 'es', 'fr'] as const;
export const MEANING_LANGUAGES = [...TRANSLATION_LANGUAGES, 'en_only'] as const;
export const WORD_LISTS = ['all', 'core3000', 'common5000'] as const;

const CONTENT_PARTS_OF_SPEECH: readonly PartOfSpeech[] = ['noun', 'verb', 'adjective'];
const AUXILIARY_VERBS = new Set(
  'be have do can could may might must shall should will would ought'.split(' '),
);

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
export type TranslationLanguage = (typeof TRANSLATION_LANGUAGES)[number];
export type MeaningLanguage = (typeof MEANING_LANGUAGES)[number];
export type WordList = (typeof WORD_LISTS)[number];

export interface Collocation {
  good: string;
  bad: string | null;
}

/** One sense of a headword, as written in content/words/. */
export interface WordEntry {
  id: string;
  headword: string;
  pos: PartOfSpeech;
  level: Level;
  frequencyRank: number;
  ipa: string;
  definition: string;
  translations: Partial<Record<TranslationLanguage, string>>;
  examples: [fillBlankSentence: string, shortSentence: string];
  blankDistractors: string[];
  collocations: Collocation[];
  lookupForms: string[];
  familyIds: string[];
  synonyms: string[];
  /** A phrase that settles the pronunciation of a heteronym. */
  spokenText?: string;
  core3000: boolean;
  common5000: boolean;
  freeTier: boolean;
}

/** An entry with the fields that the content build derives from the whole bank. */
export interface Word extends WordEntry {
  /** True for the entry with the lowest `frequencyRank` of its headword. */
  isMainSense: boolean;
  /** True when another entry has the same spelling and a different pronunciation. */
  isHeteronym: boolean;
}

export function getTranslation(word: Word, language: MeaningLanguage): string | undefined {
  return language === 'en_only' ? undefined : word.translations[language];
}

/** Returns the translation, unless it is spelled like the headword and would reveal an answer. */
export function getDistinctTranslation(word: Word, language: MeaningLanguage): string | undefined {
  const translation = getTranslation(word, language);
  const isSameSpelling =
    translation !== undefined && createPhraseKey(translation) === createPhraseKey(word.headword);
  return isSameSpelling ? undefined : translation;
}

/** Returns the translation, or the English definition where there is none. */
export function getMeaning(word: Word, language: MeaningLanguage): string {
  return getTranslation(word, language) ?? word.definition;
}

export function getSpokenText(word: Word): string {
  return word.spokenText ?? word.headword;
}

export function isContentWord(word: WordEntry): boolean {
  const isAuxiliary = word.pos === 'verb' && AUXILIARY_VERBS.has(word.headword);
  return CONTENT_PARTS_OF_SPEECH.includes(word.pos) && !isAuxiliary;
}
