import { isArticleLocked } from '../entitlement/entitlement';
import type { RecordMaps } from '../records/records';
import type { Level } from '../words/level';
import {
  type Article,
  type ArticleQuizResult,
  findBestQuizResults,
  listUserArticles,
} from './article';
import type { ArticleLibrary } from './articleLibrary';
import { estimateKnownRatio, estimateReadingMinutes } from './vocabularyProfile';

export interface ArticleOverview {
  article: Article;
  minutes: number;
  knownRatio: number;
  bestResult: ArticleQuizResult | undefined;
  isLocked: boolean;
}

interface ReaderState extends Pick<RecordMaps, 'articleQuizResults' | 'cards'> {
  studyLevel: Level;
  isUnlocked: boolean;
}

/** Lists the pasted articles, newest first, and then the curated ones by level. */
export function listAllArticles(
  library: ArticleLibrary,
  userArticles: RecordMaps['articles'],
): Article[] {
  return [
    ...listUserArticles(userArticles.values()).map((article) => ({
      source: 'user' as const,
      ...article,
    })),
    ...library.listArticles().map((article) => ({ source: 'curated' as const, ...article })),
  ];
}

export function buildArticleOverview(
  article: Article,
  library: ArticleLibrary,
  reader: ReaderState,
): ArticleOverview {
  const profile = library.getProfile(article.body);
  return {
    article,
    minutes: estimateReadingMinutes(profile),
    knownRatio: estimateKnownRatio(profile, reader.cards, reader.studyLevel),
    bestResult: findBestQuizResults(reader.articleQuizResults.values()).get(article.id),
    isLocked: article.source === 'curated' && isArticleLocked(article.level, reader.isUnlocked),
  };
}
