import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ArticleRow } from '../../components/reading/ArticleRow';
import type { Article } from '../../domain/reading/article';
import { useArticleOverview } from '../../hooks/useArticles';
import type { RootNavigation } from '../../navigation/routeTypes';

/** An article row that opens the reader, or Unlock if the article is locked. */
export function ArticleLink({ article }: { article: Article }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const overview = useArticleOverview(article);

  function openArticle(): void {
    if (overview.isLocked) navigation.navigate('Unlock');
    else navigation.navigate('Reader', { articleId: article.id });
  }

  return <ArticleRow overview={overview} onPress={openArticle} />;
}
