import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Caption } from '../../components/core/Caption';
import { RowGroup } from '../../components/core/RowGroup';
import { SectionHeading } from '../../components/core/SectionHeading';
import { Column, Row } from '../../components/core/Stack';
import { AttemptRow } from '../../components/progress/AttemptRow';
import { parseLocalDate } from '../../domain/common/dates';
import type { SpeakingDay } from '../../domain/progress/progressSummary';
import type { SpeakingAttempt } from '../../domain/speaking/speakingAttempt';
import { useAttemptsOn } from '../../hooks/useAttemptsOn';
import { useFormatters } from '../../i18n/useFormatters';
import { useColors } from '../../theme';

interface SpeakingDaySectionProps {
  day: SpeakingDay;
  onOpenAttempt: (attempt: SpeakingAttempt) => void;
}

export function SpeakingDaySection({ day, onOpenAttempt }: SpeakingDaySectionProps): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormatters();
  const colors = useColors();
  const attempts = useAttemptsOn(day);
  const { date, averageScore, attemptCount } = day;
  // Sync carries every daily total, but only the latest attempts.
  const remoteCount = attemptCount - (attempts?.length ?? attemptCount);

  return (
    <Column gap="sm">
      <Row isWrapping justify="space-between">
        <SectionHeading title={formatDate(parseLocalDate(date), 'fullDate')} />
        <Caption>{t`Average ${averageScore}`}</Caption>
      </Row>
      {!attempts && <ActivityIndicator color={colors.primary} />}
      {attempts && attempts.length > 0 && (
        <RowGroup>
          {attempts.map((attempt) => (
            <AttemptRow key={attempt.id} attempt={attempt} onPress={() => onOpenAttempt(attempt)} />
          ))}
        </RowGroup>
      )}
      {remoteCount > 0 && (
        <Caption>{t`${plural(remoteCount, { one: '# attempt is on another device.', other: '# attempts are on another device.' })}`}</Caption>
      )}
    </Column>
  );
}
