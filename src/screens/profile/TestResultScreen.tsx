import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '../../components/core/Button';
import { Card } from '../../components/core/Card';
import { GradientHeader } from '../../components/core/GradientHeader';
import { HeroBanner } from '../../components/core/HeroBanner';
import { Notice } from '../../components/core/Notice';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { LevelScoreRow } from '../../components/profile/LevelScoreRow';
import type { TestKind } from '../../domain/assessment/testResult';
import { useAppStores } from '../../hooks/useAppStores';
import { useIsOnboarded, useSetting } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { type Labels, LEVEL_DESCRIPTIONS, TEST_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { HOME_STATE, type RootScreenProps } from '../../navigation/routeTypes';

const EXPLANATIONS: Labels<TestKind> = {
  placement: msg`Your result is the highest level with at least 60% correct. It tests vocabulary only.`,
  speaking: msg`Your result is the highest level where you said at least 60% of the sentences clearly.`,
};

export function TestResultScreen({
  navigation,
  route,
}: RootScreenProps<'TestResult'>): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatDuration, formatLevel } = useFormatters();
  const { actions } = useAppStores();
  const isOnboarded = useIsOnboarded();
  const studyLevel = useSetting('studyLevel');
  const { kind, level, levelScores, durationSec, at } = route.params.result;
  const canSetLevel = kind === 'placement' && (!isOnboarded || level !== studyLevel);

  function applyLevel(): void {
    actions.updateSetting('studyLevel', level);
    navigation.reset(HOME_STATE);
  }

  const footer = canSetLevel ? (
    <>
      <Button label={t`Study at ${level}`} onPress={applyLevel} />
      {isOnboarded ? (
        <Button variant="plain" label={t`Keep my level`} onPress={navigation.goBack} />
      ) : (
        <Button
          variant="plain"
          label={t`Choose a level myself`}
          onPress={() => navigation.navigate('StartLevel')}
        />
      )}
    </>
  ) : (
    <Button label={t`Done`} onPress={navigation.goBack} />
  );

  return (
    <ScrollScreen
      header={
        <GradientHeader
          title={t(TEST_NAMES[kind])}
          subtitle={joinDetails(formatDate(new Date(at), 'fullDate'), formatDuration(durationSec))}
          onBack={navigation.goBack}
        >
          <HeroBanner
            reachedLevel={level}
            title={formatLevel(level)}
            subtitle={kind === 'placement' ? t(LEVEL_DESCRIPTIONS[level]) : t`Your speaking level`}
          />
        </GradientHeader>
      }
      footer={footer}
    >
      <SectionHeading title={t`Score by level`} />
      <Card gap="lg">
        {levelScores.map((score) => (
          <LevelScoreRow key={score.level} score={score} />
        ))}
      </Card>
      <Notice icon="information-circle" color="info" message={t(EXPLANATIONS[kind])} />
    </ScrollScreen>
  );
}
