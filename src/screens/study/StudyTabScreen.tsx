import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';

import { GradientHeader } from '../../components/core/GradientHeader';
import { HeaderButton } from '../../components/core/HeaderButton';
import { LevelChips } from '../../components/core/LevelChips';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { SegmentedControl } from '../../components/core/SegmentedControl';
import { Column, Row } from '../../components/core/Stack';
import { StreakButton } from '../../components/core/StreakButton';
import { TextButton } from '../../components/core/TextButton';
import { ModePicker } from '../../components/study/ModePicker';
import { summarizeStudyQueue } from '../../domain/review/studyQueue';
import { LEVELS } from '../../domain/words/level';
import { WORD_LISTS } from '../../domain/words/word';
import { useActivity } from '../../hooks/useActivity';
import { useAppStores } from '../../hooks/useAppStores';
import { useNow } from '../../hooks/useNow';
import { useCardCollection, useSetting } from '../../hooks/useRecords';
import { useStudyFilter } from '../../hooks/useStudyFilter';
import { WORD_LIST_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { WordLink } from '../words/WordLink';
import { StudyShortcuts } from './StudyShortcuts';
import { TodaySection } from './TodaySection';

export function StudyTabScreen({ navigation }: TabScreenProps<'Study'>): ReactElement {
  const { t } = useLingui();
  const { formatLevel } = useFormatters();
  const { actions } = useAppStores();
  const collection = useCardCollection();
  const now = useNow();
  const studyLevel = useSetting('studyLevel');
  const mode = useSetting('quizMode');
  const { streak } = useActivity();
  const { filter, setFilter, toggleLevel } = useStudyFilter();
  const overview = useMemo(
    () => summarizeStudyQueue(collection, filter, now),
    [collection, filter, now],
  );
  const openWordList = (): void => navigation.navigate('WordList');

  const headerActions = (
    <>
      <StreakButton streak={streak} onPress={() => navigation.navigate('Progress')} />
      <HeaderButton icon="search" label={t`Search words`} onPress={openWordList} />
    </>
  );

  return (
    <ScrollScreen
      header={
        <GradientHeader title={t`Study`} subtitle={formatLevel(studyLevel)} actions={headerActions}>
          <TodaySection
            overview={overview}
            filter={filter}
            onClearFilter={() => setFilter({ levels: LEVELS, list: 'all' })}
          />
        </GradientHeader>
      }
    >
      <LevelChips selectedLevels={filter.levels} onPress={toggleLevel} />
      <SegmentedControl
        options={WORD_LISTS.map((list) => ({ value: list, label: t(WORD_LIST_NAMES[list]) }))}
        selectedValue={filter.list}
        onSelect={(list) => setFilter({ ...filter, list })}
      />
      <ModePicker
        selectedMode={mode}
        onSelect={(selectedMode) => actions.updateSetting('quizMode', selectedMode)}
      />
      {overview.upcomingWordIds.length > 0 && (
        <Column>
          <Row justify="space-between">
            <SectionHeading title={t`Up next`} />
            <TextButton label={t`All words`} onPress={openWordList} />
          </Row>
          <RowGroup>
            {overview.upcomingWordIds.map((wordId) => (
              <WordLink key={wordId} wordId={wordId} />
            ))}
          </RowGroup>
        </Column>
      )}
      <StudyShortcuts />
    </ScrollScreen>
  );
}
