import type { CuratedArticle } from './article';
import type { VocabularyProfile } from './vocabularyProfile';

export interface ArticleLibrary {
  listArticles(): readonly CuratedArticle[];
  /** Returns the cached profile of a curated or pasted `body`. */
  getProfile(body: string): VocabularyProfile;
}
