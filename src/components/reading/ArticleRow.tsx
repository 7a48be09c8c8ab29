import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ArticleTopic } from '../../domain/reading/article';
import type { ArticleOverview } from '../../domain/reading/articleOverview';
import { joinDetails } from '../../i18n/joinDetails';
import { TOPIC_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon, type IconName } from '../core/Icon';
import { IconTile } from '../core/IconTile';
import { ListRow } from '../core/ListRow';
import { ResultIcon } from '../core/ResultIcon';
import { RowGroup } from '../core/RowGroup';

const TOPIC_ICONS: Record<ArticleTopic, IconName> = {
  'daily life': 'home',
  travel: 'airplane',
  food: 'restaurant',
  work: 'briefcase',
  health: 'heart',
  nature: 'leaf',
  science: 'flask',
  technology: 'hardware-chip',
  history: 'hourglass',
  culture: 'color-palette',
  society: 'people',
  story: 'book',
};

export function ArticleRow({
  overview,
  onPress,
}: {
  overview: ArticleOverview;
  onPress: () => void;
}): ReactElement {
  const { t } = useLingui();
  const { article, minutes, knownRatio, bestResult, isLocked } = overview;
  const knownPercent = useFormatters().formatPercent(knownRatio);
  const quizScore = bestResult && `${bestResult.correct}/${bestResult.total}`;
  const isCurated = article.source === 'curated';
  return (
    <RowGroup>
      <ListRow
        title={article.title}
        subtitle={joinDetails(
          isCurated && t(TOPIC_NAMES[article.topic]),
          t`${minutes} min`,
          t`${knownPercent} known`,
          quizScore && t`quiz ${quizScore}`,
        )}
        leading={
          isCurated ? (
            <IconTile size="large" icon={TOPIC_ICONS[article.topic]} color={article.level} />
          ) : (
            <IconTile size="large" icon="document-text" color="A2" />
          )
        }
        trailing={isLocked ? <Icon name="lock-closed" /> : bestResult && <ResultIcon isCorrect />}
        statusLabel={isLocked ? t`Locked` : undefined}
        onPress={onPress}
      />
    </RowGroup>
  );
}
