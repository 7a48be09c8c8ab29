import { useMemo } from 'react';

import type { Article } from '../domain/reading/article';
import {
  type ArticleOverview,
  buildArticleOverview,
  listAllArticles,
} from '../domain/reading/articleOverview';
import { useAppStores } from './useAppStores';
import { useCardCollection, useRecords, useSetting } from './useRecords';

export function useArticles(): Article[] {
  const { library } = useAppStores();
  const userArticles = useRecords((records) => records.articles);
  return useMemo(() => listAllArticles(library, userArticles), [library, userArticles]);
}

/** Returns undefined for an article that has been deleted, here or on another device. */
export function useArticle(articleId: string | undefined): Article | undefined {
  return useArticles().find(({ id }) => id === articleId);
}

export function useArticleOverview(article: Article): ArticleOverview {
  const { library } = useAppStores();
  const { cards, isUnlocked } = useCardCollection();
  const articleQuizResults = useRecords((records) => records.articleQuizResults);
  const studyLevel = useSetting('studyLevel');
  return useMemo(
    () =>
      buildArticleOverview(article, library, { articleQuizResults, cards, studyLevel, isUnlocked }),
    [article, library, articleQuizResults, cards, studyLevel, isUnlocked],
  );
}
