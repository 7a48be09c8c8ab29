import type { CuratedArticle } from '../domain/reading/article';
import type { TranslationLanguage } from '../domain/words/word';

export const WORDS_PER_SHARD = 250;

/** Bits of `WordIndex.flags`. */
export const WORD_FLAGS = {
  core3000: 1,
  common5000: 2,
  freeTier: 4,
  isMainSense: 8,
  isHeteronym: 16,
} as const;

/** Parallel arrays with one item per word. A word's row index is its position, by level. */
export interface WordIndex {
  ids: string[];
  levelIndexes: number[];
  posIndexes: number[];
  flags: number[];
  /** Row indexes in the order in which new words are taught. */
  studyOrder: number[];
}

export type SearchColumn = TranslationLanguage | 'headword';

/**
 * Each column is one string with one line per word. Hermes stores an ASCII string at one byte per
 * character and adds overhead per string and array, so this is half the size of word objects.
 */
export type WordShard = Record<SearchColumn | 'ipa' | 'details', string>;

/** Parallel arrays, sorted by key and then by best match. A key repeats for each of its words. */
export interface LookupIndex {
  keys: string[];
  rowIndexes: number[];
}

/** The output of the content build. Each loader evaluates its module on first use. */
export interface BundledContent {
  loadIndex(): WordIndex;
  shardLoaders: (() => WordShard)[];
  loadLookupIndex(): LookupIndex;
  /** A search index lists one column of every shard; bytecode stores those strings only once. */
  searchIndexLoaders: Record<SearchColumn, () => string[]>;
  loadArticles(): CuratedArticle[];
}
