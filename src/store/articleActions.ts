import { createTimestampAfter } from '../domain/common/dates';
import { type ArticleQuizResult, createTombstone } from '../domain/reading/article';
import { type ArticleDraft, resolveTitle } from '../domain/reading/articleDraft';
import { cleanPastedText } from '../domain/reading/cleanPastedText';
import type { WordBank } from '../domain/words/wordBank';
import type { Services } from '../services/services';
import type { RecordStore } from './recordStore';

export interface ArticleActions {
  /** Creates an article, or updates the one with `articleId`. Returns its id. */
  saveArticle(draft: ArticleDraft, articleId?: string): string;
  deleteArticle(articleId: string): void;
  saveQuizResult(result: Pick<ArticleQuizResult, 'articleId' | 'correct' | 'total'>): void;
}

export function createArticleActions(
  records: RecordStore,
  wordBank: WordBank,
  { clock, device }: Pick<Services, 'clock' | 'device'>,
): ArticleActions {
  return {
    saveArticle(draft, articleId = device.createId()) {
      const previous = records.state.getState().articles.get(articleId);
      const updatedAt = createTimestampAfter(previous?.updatedAt, clock.getNow());
      const article = {
        id: articleId,
        title: resolveTitle({ ...draft, body: cleanPastedText(draft.body, wordBank) }),
        body: draft.body,
        isDeleted: false,
        createdAt: previous?.createdAt ?? updatedAt,
        updatedAt,
      };
      void records.commitChanges({ articles: [article] });
      return articleId;
    },

    deleteArticle(articleId) {
      const article = records.state.getState().articles.get(articleId);
      if (article)
        void records.commitChanges({ articles: [createTombstone(article, clock.getNow())] });
    },

    saveQuizResult(result) {
      const at = clock.getNow().toISOString();
      void records.commitChanges({
        articleQuizResults: [{ ...result, id: device.createId(), at, updatedAt: at }],
      });
    },
  };
}
