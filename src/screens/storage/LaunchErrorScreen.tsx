import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '../../components/core/Button';
import { Column } from '../../components/core/Stack';
import { StatusMessage } from '../../components/core/StatusMessage';
import { useColors } from '../../theme';

export function LaunchErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <StatusMessage
        icon="alert-circle"
        color="error"
        title={t`We couldn’t open your progress`}
        message={t`Nothing was deleted. Free some space on your phone and try again.`}
      >
        <Button icon="refresh" label={t`Retry`} onPress={onRetry} />
      </StatusMessage>
    </Column>
  );
}
