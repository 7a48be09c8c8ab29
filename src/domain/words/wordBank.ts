import type { Level } from './level';
import type { MeaningLanguage, PartOfSpeech, Word, WordList } from './word';

/** An omitted field matches every word. */
export interface WordFilter {
  levels?: readonly Level[];
  list?: WordList;
  pos?: PartOfSpeech;
  isFreeOnly?: boolean;
}

export interface WordBank {
  /** Throws if `wordId` is not in the bank. */
  getWord(wordId: string): Word;
  /** Reads the level from the index, without loading the word's shard. */
  getLevel(wordId: string): Level;
  /** Lists the matching ids in study order: frequent content words first. */
  listWordIds(filter: WordFilter): readonly string[];
  /** Finds the entries for a token's or phrase's lookup key, best match first. */
  findWords(lookupKey: string): Word[];
  /** Like `findWords`, without loading a shard. */
  findWordIds(lookupKey: string): string[];
  /** Searches headwords and translations: exact matches, then prefixes, then substrings. */
  searchWordIds(query: string, language: MeaningLanguage): string[];
}
