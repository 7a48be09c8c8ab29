import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { isPassingSpeechScore } from '../../domain/quiz/gradeResponse';
import type { SpeakingAttempt } from '../../domain/speaking/speakingAttempt';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../core/Badge';
import { ListRow } from '../core/ListRow';

export function AttemptRow({
  attempt: { target, score, at },
  onPress,
}: {
  attempt: SpeakingAttempt;
  onPress: () => void;
}): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={target}
      subtitle={formatDate(new Date(at), 'time')}
      trailing={
        <Badge text={String(score)} color={isPassingSpeechScore(score) ? 'primaryText' : 'error'} />
      }
      statusLabel={t`Score: ${score} of 100`}
      onPress={onPress}
    />
  );
}
