import * as z from 'zod/mini';

import { compareStrings } from '../common/arrays';
import { createTimestampAfter, timestampSchema } from '../common/dates';
import { countSchema } from '../common/schemas';
import type { Choices } from '../quiz/question';
import type { Level } from '../words/level';

export const ARTICLE_TOPICS = [
  'daily life',
  'travel',
  'food',
  'work',
  'health',
  'nature',
  'science',
  'technology',
  'history',
  'culture',
  'society',
  'story',
] as const;

export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

export interface ComprehensionQuestion extends Choices {
  prompt: string;
}

export interface CuratedArticle {
  id: string;
  title: string;
  level: Level;
  topic: ArticleTopic;
  body: string;
  questions: ComprehensionQuestion[];
}

export const userArticleSchema = z.object({
  /** The id is part of a storage key and of an iCloud key. */
  id: z.string().check(z.regex(/^[\w-]{1,48}$/)),
  title: z.string(),
  body: z.string(),
  /** A deleted article stays as an empty tombstone, so a stale device cannot restore it. */
  isDeleted: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const articleQuizResultSchema = z.object({
  id: z.string(),
  articleId: z.string(),
  correct: countSchema,
  total: z.int().check(z.positive()),
  at: timestampSchema,
  updatedAt: timestampSchema,
});

export type UserArticle = z.infer<typeof userArticleSchema>;
export type ArticleQuizResult = z.infer<typeof articleQuizResultSchema>;
export type Article = ({ source: 'curated' } & CuratedArticle) | ({ source: 'user' } & UserArticle);

export function createTombstone(article: UserArticle, now: Date): UserArticle {
  return {
    ...article,
    title: '',
    body: '',
    isDeleted: true,
    updatedAt: createTimestampAfter(article.updatedAt, now),
  };
}

/** Lists the articles that are not deleted, newest first. */
export function listUserArticles(articles: Iterable<UserArticle>): UserArticle[] {
  return [...articles]
    .filter((article) => !article.isDeleted)
    .sort(
      (first, second) =>
        compareStrings(second.createdAt, first.createdAt) || compareStrings(first.id, second.id),
    );
}

export function findBestQuizResults(
  results: Iterable<ArticleQuizResult>,
): Map<string, ArticleQuizResult> {
  const bestByArticleId = new Map<string, ArticleQuizResult>();
  for (const result of results) {
    const best = bestByArticleId.get(result.articleId);
    if (!best || result.correct / result.total > best.correct / best.total) {
      bestByArticleId.set(result.articleId, result);
    }
  }
  return bestByArticleId;
}
