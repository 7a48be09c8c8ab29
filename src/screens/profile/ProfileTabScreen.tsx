import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { LevelBadge } from '../../components/core/Badge';
import { GradientHeader } from '../../components/core/GradientHeader';
import { HeaderButton } from '../../components/core/HeaderButton';
import { IconTile } from '../../components/core/IconTile';
import { LevelChart } from '../../components/core/LevelChart';
import { ListRow } from '../../components/core/ListRow';
import { Notice } from '../../components/core/Notice';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { ExamPlanRow } from '../../components/profile/ExamPlanRow';
import { compareStrings } from '../../domain/common/arrays';
import { useExamProgress } from '../../hooks/useExamProgress';
import { useIsUnlocked, useRecords, useSetting } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { TEST_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import type { TabScreenProps } from '../../navigation/routeTypes';

export function ProfileTabScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatDuration, formatLevel } = useFormatters();
  const studyLevel = useSetting('studyLevel');
  const isUnlocked = useIsUnlocked();
  const examProgress = useExamProgress();
  const testResults = useRecords((records) => records.testResults);
  const results = [...testResults.values()].sort((first, second) =>
    compareStrings(second.at, first.at),
  );
  const levelName = formatLevel(studyLevel);

  return (
    <ScrollScreen
      header={
        <GradientHeader
          title={t`Profile`}
          subtitle={t`Your level: ${levelName}`}
          actions={
            <HeaderButton
              icon="settings-outline"
              label={t`Settings`}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        >
          <LevelChart reachedLevel={studyLevel} />
        </GradientHeader>
      }
    >
      <RowGroup>
        <ListRow
          title={t(TEST_NAMES.placement)}
          subtitle={t`25 questions · about 3 minutes`}
          leading={<IconTile icon="trending-up" color="B1" />}
          onPress={() => navigation.navigate('AdaptiveTest', { kind: 'placement' })}
        />
        <ListRow
          title={t(TEST_NAMES.speaking)}
          subtitle={t`10 sentences`}
          leading={<IconTile icon="mic" color="C2" />}
          onPress={() => navigation.navigate('AdaptiveTest', { kind: 'speaking' })}
        />
        <ExamPlanRow progress={examProgress} onPress={() => navigation.navigate('ExamPlan')} />
      </RowGroup>
      {!isUnlocked && (
        <RowGroup>
          <ListRow
            title={t`Unlock everything`}
            subtitle={t`Pay once. No subscription.`}
            leading={<IconTile icon="lock-open" color="B2" />}
            onPress={() => navigation.navigate('Unlock')}
          />
        </RowGroup>
      )}
      <SectionHeading title={t`Past results`} />
      {results.length === 0 ? (
        <Notice
          icon="ribbon"
          color="info"
          message={t`Take a test, and your result will appear here.`}
        />
      ) : (
        <RowGroup>
          {results.map((result) => (
            <ListRow
              key={result.id}
              title={t(TEST_NAMES[result.kind])}
              subtitle={joinDetails(
                formatDate(new Date(result.at), 'fullDate'),
                formatDuration(result.durationSec),
              )}
              leading={<LevelBadge level={result.level} />}
              statusLabel={result.level}
              onPress={() => navigation.navigate('TestResult', { result })}
            />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
