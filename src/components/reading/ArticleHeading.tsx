import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { Article } from '../../domain/reading/article';
import { joinDetails } from '../../i18n/joinDetails';
import { TOPIC_NAMES } from '../../i18n/labels';
import { LevelBadge } from '../core/Badge';
import { Caption } from '../core/Caption';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

export function ArticleHeading({
  article,
  minutes,
}: {
  article: Article;
  minutes: number;
}): ReactElement {
  const { t } = useLingui();
  const isCurated = article.source === 'curated';
  return (
    <Column gap="sm">
      <Row>
        {isCurated && <LevelBadge level={article.level} />}
        <Caption>
          {joinDetails(
            isCurated && t(TOPIC_NAMES[article.topic]),
            t`${minutes} min`,
            t`Tap any word`,
          )}
        </Caption>
      </Row>
      <ThemedText role="heading" size="title" weight="bold">
        {article.title}
      </ThemedText>
    </Column>
  );
}
