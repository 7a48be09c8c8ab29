import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { RecorderStatus } from '../../domain/speaking/speakingStatus';
import type { Labels } from '../../i18n/labels';
import { Column } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { useAnnouncement } from '../core/useAnnouncement';
import { MicrophoneButton } from './MicrophoneButton';
import { Waveform } from './Waveform';

const RETRY_STATUSES: readonly RecorderStatus[] = ['silence', 'interrupted', 'tooShort'];
const STATUS_MESSAGES: Labels<RecorderStatus> = {
  ready: msg`Hold the button and speak`,
  recording: msg`Listening… let go when you finish`,
  processing: msg`Checking…`,
  silence: msg`We didn’t hear anything. Hold to retry.`,
  interrupted: msg`The recording was interrupted. Hold to retry.`,
  tooShort: msg`Keep holding the button while you speak.`,
};

interface RecorderProps {
  status: RecorderStatus;
  volumes: readonly number[];
  onStart: () => void;
  onStop: () => void;
}

export function Recorder({ status, volumes, onStart, onStop }: RecorderProps): ReactElement {
  const { t } = useLingui();
  const message = t(STATUS_MESSAGES[status]);
  const needsRetry = RETRY_STATUSES.includes(status);
  // An announcement during a recording would be recorded too.
  useAnnouncement(needsRetry ? message : undefined);
  return (
    <Column gap="sm" align="center">
      <Waveform volumes={volumes} />
      <ThemedText
        weight="semibold"
        align="center"
        color={needsRetry ? 'warning' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {message}
      </ThemedText>
      <MicrophoneButton isRecording={status === 'recording'} onStart={onStart} onStop={onStop} />
    </Column>
  );
}
