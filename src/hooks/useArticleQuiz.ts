import { useState } from 'react';
import { useStore } from 'zustand';

import type { Article } from '../domain/reading/article';
import { type ArticleQuizState, createArticleQuizStore } from '../store/articleQuizStore';
import { useAppStores } from './useAppStores';

export function useArticleQuiz(article: Article): ArticleQuizState {
  const stores = useAppStores();
  const [store] = useState(() => createArticleQuizStore(stores, article));
  return useStore(store);
}
