import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '../../components/core/Button';
import { PlainScreen } from '../../components/core/PlainScreen';
import { StatusMessage } from '../../components/core/StatusMessage';
import { useArticle } from '../../hooks/useArticles';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { ArticleReader } from './ArticleReader';

export function ReaderScreen({ navigation, route }: RootScreenProps<'Reader'>): ReactElement {
  const { t } = useLingui();
  const article = useArticle(route.params.articleId);
  // The key discards the playback position and the lookup when the text is edited.
  if (article) return <ArticleReader key={article.body} article={article} />;
  return (
    <PlainScreen>
      <StatusMessage
        icon="trash"
        color="warning"
        title={t`Article deleted`}
        message={t`This article is no longer in your library.`}
      >
        <Button label={t`Back`} onPress={navigation.goBack} />
      </StatusMessage>
    </PlainScreen>
  );
}
