import { useDeferredValue, useMemo } from 'react';

import { getWordStatus, type WordStatus } from '../domain/review/reviewCard';
import type { Level } from '../domain/words/level';
import { useCardCollection, useSetting } from './useRecords';

export interface WordSearch {
  query: string;
  /** Empty for every level. */
  levels: readonly Level[];
  status: WordStatus | null;
}

export function useWordSearch(search: WordSearch): string[] {
  const { wordBank, cards } = useCardCollection();
  const language = useSetting('lang');
  const { query, levels, status } = useDeferredValue(search);
  return useMemo(() => {
    const wordIds =
      query.trim() === '' ? wordBank.listWordIds({}) : wordBank.searchWordIds(query, language);
    return wordIds.filter(
      (wordId) =>
        (levels.length === 0 || levels.includes(wordBank.getLevel(wordId))) &&
        (status === null || getWordStatus(cards.get(wordId)) === status),
    );
  }, [wordBank, cards, language, query, levels, status]);
}
