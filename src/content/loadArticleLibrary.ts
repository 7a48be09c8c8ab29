import { bundledContent } from '../../content/generated/bundledContent';
import { memoizeByKey } from '../domain/common/memoize';
import type { ArticleLibrary } from '../domain/reading/articleLibrary';
import { buildVocabularyProfile } from '../domain/reading/vocabularyProfile';
import type { WordBank } from '../domain/words/wordBank';

export function loadArticleLibrary(wordBank: WordBank): ArticleLibrary {
  return {
    listArticles: () => bundledContent.loadArticles(),
    getProfile: memoizeByKey((body: string) => buildVocabularyProfile(body, wordBank)),
  };
}
