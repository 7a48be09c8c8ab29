import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/core/Button';
import { Dialog } from '../../components/core/Dialog';
import { GradientHeader } from '../../components/core/GradientHeader';
import { Notice } from '../../components/core/Notice';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { TextButton } from '../../components/core/TextButton';
import { ExamPlanAdvice } from '../../components/profile/ExamPlanAdvice';
import { ExamProgressCard } from '../../components/profile/ExamProgressCard';
import { ExamTargetPicker } from '../../components/profile/ExamTargetPicker';
import { addCalendarDays, formatLocalDate, parseLocalDate } from '../../domain/common/dates';
import {
  calculateExamProgress,
  createExamPlan,
  getExamFilter,
  isExamPlanActive,
} from '../../domain/progress/examPlan';
import { useAppStores } from '../../hooks/useAppStores';
import { useExamContext } from '../../hooks/useExamProgress';
import { useIsUnlocked, useSetting } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { DateTimeRow } from '../settings/DateTimeRow';

const DEFAULT_PLAN_DAY_COUNT = 90;

export function ExamPlanScreen({ navigation }: RootScreenProps<'ExamPlan'>): ReactElement {
  const { t } = useLingui();
  const { actions } = useAppStores();
  const context = useExamContext();
  const savedPlan = useSetting('examPlan');
  const studyLevel = useSetting('studyLevel');
  const dailyGoal = useSetting('dailyGoal');
  const mode = useSetting('quizMode');
  const isUnlocked = useIsUnlocked();
  const [target, setTarget] = useState(savedPlan?.target ?? studyLevel);
  const [examDate, setExamDate] = useState(
    savedPlan?.examDate ?? addCalendarDays(context.today, DEFAULT_PLAN_DAY_COUNT),
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isSaved = savedPlan?.target === target && savedPlan.examDate === examDate;
  const plan = isSaved
    ? savedPlan
    : createExamPlan({ target, examDate, startLevel: studyLevel }, context);
  const progress = calculateExamProgress(plan, context);
  const isActive = isExamPlanActive(progress.status);

  function removePlan(): void {
    setIsConfirmingRemoval(false);
    actions.updateSetting('examPlan', null);
    navigation.goBack();
  }

  function renderMainButton(): ReactElement {
    if (!isSaved)
      return (
        <Button
          label={t`Save plan`}
          isDisabled={!isActive}
          onPress={() => actions.updateSetting('examPlan', plan)}
        />
      );
    if (!isActive || !isUnlocked) return <Button label={t`Done`} onPress={navigation.goBack} />;
    const filter = getExamFilter(plan.target, plan.startLevel);
    return (
      <Button
        label={t`Learn plan words`}
        onPress={() => navigation.navigate('Session', { source: { kind: 'learn', filter }, mode })}
      />
    );
  }

  return (
    <ScrollScreen
      header={
        <GradientHeader title={t`Exam plan`} onBack={navigation.goBack}>
          <ExamProgressCard progress={progress} isSaved={isSaved} />
        </GradientHeader>
      }
      footer={renderMainButton()}
    >
      <SectionHeading title={t`Target level or list`} />
      <ExamTargetPicker target={target} onSelect={setTarget} />
      <RowGroup>
        <DateTimeRow
          title={t`Exam date`}
          mode="date"
          value={parseLocalDate(examDate)}
          minimumDate={parseLocalDate(addCalendarDays(context.today, 1))}
          onChange={(date) => setExamDate(formatLocalDate(date))}
        />
      </RowGroup>
      <ExamPlanAdvice
        progress={progress}
        isSaved={isSaved}
        dailyGoal={dailyGoal}
        onRestart={() => actions.updateSetting('examPlan', createExamPlan(plan, context))}
        onSetDailyGoal={(wordCount) => actions.updateSetting('dailyGoal', wordCount)}
      />
      {!isUnlocked && (
        <Notice icon="lock-closed" color="B2" message={t`Most of these words are locked.`}>
          <TextButton
            color="B2"
            label={t`Unlock everything`}
            onPress={() => navigation.navigate('Unlock')}
          />
        </Notice>
      )}
      {savedPlan && (
        <Button
          variant="plain"
          icon="trash-outline"
          label={t`Remove plan`}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <Dialog
          icon="trash"
          title={t`Remove this plan?`}
          message={t`The words you learned stay in your reviews.`}
          destructiveAction={{ label: t`Remove`, onPress: removePlan }}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </ScrollScreen>
  );
}
