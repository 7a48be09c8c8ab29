import { getItemAt } from '../domain/common/arrays';
import { memoizeByKey } from '../domain/common/memoize';
import { resolveLookupKey } from '../domain/reading/resolveLookupKey';
import { type Level, LEVELS } from '../domain/words/level';
import { PARTS_OF_SPEECH, type Word } from '../domain/words/word';
import type { WordBank, WordFilter } from '../domain/words/wordBank';
import {
  type BundledContent,
  type SearchColumn,
  WORD_FLAGS,
  type WordIndex,
  WORDS_PER_SHARD,
} from './bundledContent';
import { findRowIndexes } from './lookupIndex';
import { createSearchIndex, searchRowIndexes } from './searchIndex';
import { createShardReader } from './wordShard';

function filterWordIds(
  index: WordIndex,
  { levels = LEVELS, list = 'all', pos, isFreeOnly }: WordFilter,
): string[] {
  const { ids, levelIndexes, posIndexes, flags, studyOrder } = index;
  const isLevelSelected = LEVELS.map((level) => levels.includes(level));
  const requiredFlags =
    (list === 'all' ? 0 : WORD_FLAGS[list]) | (isFreeOnly ? WORD_FLAGS.freeTier : 0);
  const posIndex = pos && PARTS_OF_SPEECH.indexOf(pos);
  const wordIds: string[] = [];
  for (const rowIndex of studyOrder) {
    const isMatch =
      (posIndex === undefined || posIndexes[rowIndex] === posIndex) &&
      isLevelSelected[levelIndexes[rowIndex] ?? 0] &&
      ((flags[rowIndex] ?? 0) & requiredFlags) === requiredFlags;
    if (isMatch) wordIds.push(getItemAt(ids, rowIndex));
  }
  return wordIds;
}

/** Loads the index now, and each shard, the lookup index and the search indexes on first use. */
export function createWordBank(content: BundledContent): WordBank {
  const index = content.loadIndex();
  const rowIndexById = new Map<string, number>();
  index.ids.forEach((wordId, rowIndex) => rowIndexById.set(wordId, rowIndex));
  const wordIdsByFilter = new Map<string, readonly string[]>();
  const getShardReader = memoizeByKey((shardIndex: number) =>
    createShardReader(getItemAt(content.shardLoaders, shardIndex)()),
  );
  const getSearchIndex = memoizeByKey((column: SearchColumn) =>
    createSearchIndex(content.searchIndexLoaders[column]()),
  );
  const getWordId = (rowIndex: number): string => getItemAt(index.ids, rowIndex);

  function getRowIndex(wordId: string): number {
    const rowIndex = rowIndexById.get(wordId);
    if (rowIndex === undefined) throw new Error(`wordId "${wordId}" is not in the word bank`);
    return rowIndex;
  }

  function getLevel(wordId: string): Level {
    return getItemAt(LEVELS, getItemAt(index.levelIndexes, getRowIndex(wordId)));
  }

  const getWord = memoizeByKey((wordId: string): Word => {
    const rowIndex = getRowIndex(wordId);
    const hasFlag = (flag: number): boolean => (getItemAt(index.flags, rowIndex) & flag) !== 0;
    const readShardFields = getShardReader(Math.floor(rowIndex / WORDS_PER_SHARD));
    return {
      id: wordId,
      level: getLevel(wordId),
      pos: getItemAt(PARTS_OF_SPEECH, getItemAt(index.posIndexes, rowIndex)),
      core3000: hasFlag(WORD_FLAGS.core3000),
      common5000: hasFlag(WORD_FLAGS.common5000),
      freeTier: hasFlag(WORD_FLAGS.freeTier),
      isMainSense: hasFlag(WORD_FLAGS.isMainSense),
      isHeteronym: hasFlag(WORD_FLAGS.isHeteronym),
      ...readShardFields(rowIndex % WORDS_PER_SHARD),
    };
  });

  function findWordIds(lookupKey: string): string[] {
    const lookupIndex = content.loadLookupIndex();
    return resolveLookupKey(lookupKey, (indexKey) =>
      findRowIndexes(lookupIndex, indexKey).map(getWordId),
    );
  }

  return {
    getWord,
    getLevel,
    findWordIds,
    findWords: (lookupKey) => findWordIds(lookupKey).map(getWord),
    listWordIds(filter) {
      const filterKey = JSON.stringify(filter);
      const wordIds = wordIdsByFilter.get(filterKey) ?? filterWordIds(index, filter);
      wordIdsByFilter.set(filterKey, wordIds);
      return wordIds;
    },
    searchWordIds(query, language) {
      const columns: SearchColumn[] =
        language === 'en_only' ? ['headword'] : ['headword', language];
      return searchRowIndexes(columns.map(getSearchIndex), query).map(getWordId);
    },
  };
}
