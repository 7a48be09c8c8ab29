import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type ExamProgress, isExamPlanActive } from '../../domain/progress/examPlan';
import { joinDetails } from '../../i18n/joinDetails';
import { EXAM_STATUS_NAMES } from '../../i18n/labels';
import { IconTile } from '../core/IconTile';
import { ListRow } from '../core/ListRow';

export function ExamPlanRow({
  progress,
  onPress,
}: {
  progress: ExamProgress | null;
  onPress: () => void;
}): ReactElement {
  const { t } = useLingui();

  function describeProgress({ status, wordsPerDay }: ExamProgress): string {
    const pace = t`${plural(wordsPerDay, { one: '# word a day', other: '# words a day' })}`;
    return joinDetails(t(EXAM_STATUS_NAMES[status]), isExamPlanActive(status) && pace);
  }

  return (
    <ListRow
      title={t`Exam plan`}
      subtitle={progress ? describeProgress(progress) : t`Set a target and a date`}
      leading={
        <IconTile icon="calendar" color={progress?.status === 'behind' ? 'warning' : 'A2'} />
      }
      onPress={onPress}
    />
  );
}
