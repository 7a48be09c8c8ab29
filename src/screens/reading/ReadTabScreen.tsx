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
import { LevelSectionHeader } from '../../components/reading/LevelSectionHeader';
import { groupItems } from '../../domain/common/arrays';
import { type Article, findBestQuizResults } from '../../domain/reading/article';
import { type Level, LEVELS } from '../../domain/words/level';
import { useArticles } from '../../hooks/useArticles';
import { useRecords, useSetting } from '../../hooks/useRecords';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { ArticleLink } from './ArticleLink';

export function ReadTabScreen({ navigation }: TabScreenProps<'Read'>): ReactElement {
  const { t } = useLingui();
  const articles = useArticles();
  const quizResults = useRecords((records) => records.articleQuizResults);
  const studyLevel = useSetting('studyLevel');
  const [isExpandedByLevel, setIsExpandedByLevel] = useState<Partial<Record<Level, boolean>>>({});
  const sections = groupItems(articles, (article) =>
    article.source === 'curated' ? article.level : 'user',
  );
  const curatedArticles = articles.filter(({ source }) => source === 'curated');
  const bestResults = findBestQuizResults(quizResults.values());
  const curatedCount = curatedArticles.length;
  const finishedCount = curatedArticles.filter(({ id }) => bestResults.has(id)).length;
  const openEditor = (): void => navigation.navigate('ArticleEditor', {});

  function renderArticle(article: Article): ReactElement {
    return <ArticleLink key={article.id} article={article} />;
  }

  function renderLevel(level: Level): ReactElement {
    const levelArticles = sections.get(level) ?? [];
    const articleCount = levelArticles.length;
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
        {isExpanded && <Column gap="sm">{levelArticles.map(renderArticle)}</Column>}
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
