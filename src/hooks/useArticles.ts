import { useMemo } from 'react';

import type { Article } from '../domain/reading/article';
import {
  type ArticleOverview,
  listAllArticles,
  listArticleOverviews,
} from '../domain/reading/articleOverview';
import { useAppStores } from './useAppStores';
import { useCardCollection, useRecords, useSetting } from './useRecords';

/** Returns undefined for an article that has been deleted, here or on another device. */
export function useArticle(articleId: string | undefined): Article | undefined {
  const { library } = useAppStores();
  const articles = useRecords((records) => records.articles);
  return useMemo(
    () => listAllArticles(library, articles).find(({ id }) => id === articleId),
    [library, articles, articleId],
  );
}

export function useArticleOverviews(): ArticleOverview[] {
  const { library } = useAppStores();
  const { cards, isUnlocked } = useCardCollection();
  const articles = useRecords((records) => records.articles);
  const articleQuizResults = useRecords((records) => records.articleQuizResults);
  const studyLevel = useSetting('studyLevel');
  return useMemo(
    () =>
      listArticleOverviews(library, {
        articles,
        articleQuizResults,
        cards,
        studyLevel,
        isUnlocked,
      }),
    [library, articles, articleQuizResults, cards, studyLevel, isUnlocked],
  );
}
