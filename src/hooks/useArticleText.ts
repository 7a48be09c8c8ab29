import { useMemo } from 'react';

import { removeDuplicates } from '../domain/common/arrays';
import type { Article } from '../domain/reading/article';
import { cleanPastedText } from '../domain/reading/cleanPastedText';
import { layOutArticle, type Paragraph } from '../domain/reading/layOutArticle';
import { getWordStatus } from '../domain/review/reviewCard';
import { useCardCollection } from './useRecords';

interface ArticleText {
  text: string;
  paragraphs: Paragraph[];
  /** The lookup keys in `text` of the words that the learner is learning. */
  learningKeys: ReadonlySet<string>;
}

export function useArticleText({ body, source }: Article): ArticleText {
  const { wordBank, cards } = useCardCollection();
  const text = useMemo(
    () => (source === 'user' ? cleanPastedText(body, wordBank) : body),
    [body, source, wordBank],
  );
  const paragraphs = useMemo(() => layOutArticle(text), [text]);
  const learningKeys = useMemo(() => {
    const lookupKeys = removeDuplicates(
      paragraphs.flatMap(({ tokens }) => tokens.flatMap((token) => token.lookupKey ?? [])),
    );
    const isLearning = (wordId: string): boolean => getWordStatus(cards.get(wordId)) === 'learning';
    return new Set(
      lookupKeys.filter((lookupKey) => wordBank.findWordIds(lookupKey).some(isLearning)),
    );
  }, [paragraphs, wordBank, cards]);
  return { text, paragraphs, learningKeys };
}
