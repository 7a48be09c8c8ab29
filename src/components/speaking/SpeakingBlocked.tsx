import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BlockedStatus } from '../../domain/speaking/speakingStatus';
import { Button } from '../core/Button';
import { Card } from '../core/Card';
import { StatusMessage } from '../core/StatusMessage';

interface SpeakingBlockedProps {
  status: BlockedStatus;
  onRequestPermission: () => void;
  onOpenSettings: () => void;
  onRetry: () => void;
}

export function SpeakingBlocked({
  status,
  onRequestPermission,
  onOpenSettings,
  onRetry,
}: SpeakingBlockedProps): ReactElement {
  const { t } = useLingui();
  return (
    <Card style={styles.card}>
      {status === 'askable' && (
        <StatusMessage
          icon="mic"
          color="C2"
          title={t`Ready to speak?`}
          message={t`Wordstair listens only while you hold the button.`}
        >
          <Button label={t`Allow microphone`} onPress={onRequestPermission} />
        </StatusMessage>
      )}
      {status === 'denied' && (
        <StatusMessage
          icon="mic-off"
          color="warning"
          title={t`Enable microphone`}
          message={t`Wordstair needs the microphone and speech recognition to check what you say.`}
        >
          <Button label={t`Open Settings`} onPress={onOpenSettings} />
        </StatusMessage>
      )}
      {(status === 'offline' || status === 'unavailable') && (
        <StatusMessage
          icon="cloud-offline"
          color="info"
          title={t`Speaking needs a connection`}
          message={t`This phone can’t recognize English by itself right now. Go online and try again.`}
        >
          <Button icon="refresh" label={t`Retry`} onPress={onRetry} />
        </StatusMessage>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
