import {
  type BundledContent,
  type LookupIndex,
  type SearchColumn,
  WORD_FLAGS,
  type WordIndex,
  WORDS_PER_SHARD,
} from '../../src/content/bundledContent';
import { encodeShard } from '../../src/content/wordShard';
import { compareStrings, removeDuplicates, sumNumbers } from '../../src/domain/common/arrays';
import type { CuratedArticle } from '../../src/domain/reading/article';
import { createPhraseKey } from '../../src/domain/reading/lookupKey';
import { compareLevels, LEVELS } from '../../src/domain/words/level';
import { PARTS_OF_SPEECH, type Word, type WordEntry } from '../../src/domain/words/word';
import { deriveWords, sortInStudyOrder } from './deriveWords';

/** An inflection comes first only if it is two levels easier: "saw" finds "see" before the tool. */
const INFLECTION_LEVEL_PENALTY = 1.5;

function encodeFlags(word: Word): number {
  const flagNames = Object.keys(WORD_FLAGS) as (keyof typeof WORD_FLAGS)[];
  return sumNumbers(flagNames.filter((name) => word[name]).map((name) => WORD_FLAGS[name]));
}

function buildWordIndex(rows: readonly Word[], wordsInStudyOrder: readonly Word[]): WordIndex {
  const rowIndexByWord = new Map(rows.map((word, rowIndex) => [word, rowIndex]));
  return {
    ids: rows.map((word) => word.id),
    levelIndexes: rows.map((word) => LEVELS.indexOf(word.level)),
    posIndexes: rows.map((word) => PARTS_OF_SPEECH.indexOf(word.pos)),
    flags: rows.map(encodeFlags),
    studyOrder: wordsInStudyOrder.flatMap((word) => rowIndexByWord.get(word) ?? []),
  };
}

function buildLookupIndex(rows: readonly Word[]): LookupIndex {
  const postings = rows
    .flatMap((word, rowIndex) =>
      removeDuplicates([word.headword, ...word.lookupForms].map(createPhraseKey)).map(
        (key, formIndex) => ({
          key,
          rowIndex,
          difficulty: LEVELS.indexOf(word.level) + (formIndex === 0 ? 0 : INFLECTION_LEVEL_PENALTY),
          frequencyRank: word.frequencyRank,
        }),
      ),
    )
    .sort(
      (first, second) =>
        compareStrings(first.key, second.key) ||
        first.difficulty - second.difficulty ||
        first.frequencyRank - second.frequencyRank,
    );
  return {
    keys: postings.map(({ key }) => key),
    rowIndexes: postings.map(({ rowIndex }) => rowIndex),
  };
}

/** Compiles source entries into the bundled format, in memory. */
export function compileContent(
  entries: readonly WordEntry[],
  articles: readonly CuratedArticle[],
): BundledContent {
  const wordsInStudyOrder = sortInStudyOrder(deriveWords(entries));
  const rows = wordsInStudyOrder.toSorted((first, second) =>
    compareLevels(first.level, second.level),
  );
  const index = buildWordIndex(rows, wordsInStudyOrder);
  const lookupIndex = buildLookupIndex(rows);
  const shards = Array.from({ length: Math.ceil(rows.length / WORDS_PER_SHARD) }, (_, shardIndex) =>
    encodeShard(rows.slice(shardIndex * WORDS_PER_SHARD, (shardIndex + 1) * WORDS_PER_SHARD)),
  );
  const createColumnLoader = (column: SearchColumn) => (): string[] =>
    shards.map((shard) => shard[column]);
  return {
    loadIndex: () => index,
    shardLoaders: shards.map((shard) => () => shard),
    loadLookupIndex: () => lookupIndex,
    searchIndexLoaders: {
      headword: createColumnLoader('headword'),
      th: createColumnLoader('th'),
      zh: createColumnLoader('zh'),
      ja: createColumnLoader('ja'),
      ko: createColumnLoader('ko'),
      es: createColumnLoader('es'),
      fr: createColumnLoader('fr'),
    },
    loadArticles: () =>
      articles.toSorted((first, second) => compareLevels(first.level, second.level)),
  };
}
