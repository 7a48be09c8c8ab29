import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { GradientHeader } from '../../components/core/GradientHeader';
import { HeaderButton } from '../../components/core/HeaderButton';
import { IconTile } from '../../components/core/IconTile';
import { ListRow } from '../../components/core/ListRow';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { Column } from '../../components/core/Stack';
import { ArticleRow } from '../../components/reading/ArticleRow';
import { LevelSectionHeader } from '../../components/reading/LevelSectionHeader';
import { groupItems } from '../../domain/common/arrays';
import type { ArticleOverview } from '../../domain/reading/articleOverview';
import { type Level, LEVELS } from '../../domain/words/level';
import { useArticleOverviews } from '../../hooks/useArticles';
import { useSetting } from '../../hooks/useRecords';
import type { TabScreenProps } from '../../navigation/routeTypes';

export function ReadTabScreen({ navigation }: TabScreenProps<'Read'>): ReactElement {
  const { t } = useLingui();
  const overviews = useArticleOverviews();
  const studyLevel = useSetting('studyLevel');
  const [isExpandedByLevel, setIsExpandedByLevel] = useState<Partial<Record<Level, boolean>>>({});
  const sections = groupItems(overviews, ({ article }) =>
    article.source === 'curated' ? article.level : 'user',
  );
  const curatedOverviews = overviews.filter(({ article }) => article.source === 'curated');
  const curatedCount = curatedOverviews.length;
  const finishedCount = curatedOverviews.filter(({ bestResult }) => bestResult).length;
  const openEditor = (): void => navigation.navigate('ArticleEditor', {});

  function renderArticle(overview: ArticleOverview): ReactElement {
    const articleId = overview.article.id;
    return (
      <ArticleRow
        key={articleId}
        overview={overview}
        onPress={() =>
          overview.isLocked
            ? navigation.navigate('Unlock')
            : navigation.navigate('Reader', { articleId })
        }
      />
    );
  }

  function renderLevel(level: Level): ReactElement {
    const levelOverviews = sections.get(level) ?? [];
    const articleCount = levelOverviews.length;
    const isExpanded = isExpandedByLevel[level] ?? level === studyLevel;
    return (
      <Column key={level}>
        <LevelSectionHeader
          level={level}
          note={
            level === studyLevel
              ? t`Your level`
              : t`${plural(articleCount, { one: '# article', other: '# articles' })}`
          }
          isExpanded={isExpanded}
          onToggle={() => setIsExpandedByLevel({ ...isExpandedByLevel, [level]: !isExpanded })}
        />
        {isExpanded && <Column gap="sm">{levelOverviews.map(renderArticle)}</Column>}
      </Column>
    );
  }

  return (
    <ScrollScreen
      header={
        <GradientHeader
          title={t`Read`}
          subtitle={t`${finishedCount} of ${curatedCount} finished`}
          actions={
            <HeaderButton
              icon="add"
              text={t`Paste article`}
              label={t`Paste article`}
              onPress={openEditor}
            />
          }
        />
      }
    >
      <SectionHeading title={t`My articles`} />
      <Column gap="sm">
        {sections.get('user')?.map(renderArticle) ?? (
          <RowGroup>
            <ListRow
              title={t`Read your own text`}
              subtitle={t`Paste it here, then tap any word.`}
              leading={<IconTile size="large" icon="clipboard" color="A2" />}
              onPress={openEditor}
            />
          </RowGroup>
        )}
      </Column>
      <Column gap="xs">{LEVELS.map(renderLevel)}</Column>
    </ScrollScreen>
  );
}
