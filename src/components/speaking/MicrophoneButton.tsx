import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { BrandGradient } from '../core/BrandGradient';
import { Icon } from '../core/Icon';

/** A finger can drift this far from the button without ending the recording. */
const PRESS_RETENTION_DISTANCE = 200;

interface MicrophoneButtonProps {
  isRecording: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records while held. With a screen reader, one activation starts and the next stops. */
export function MicrophoneButton({
  isRecording,
  onStart,
  onStop,
}: MicrophoneButtonProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const toggleRecording = isRecording ? onStop : onStart;
  return (
    <Pressable
      role="button"
      aria-label={isRecording ? t`Stop recording` : t`Record`}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleRecording}
      onAccessibilityTap={toggleRecording}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_DISTANCE}
      onPressIn={onStart}
      onPressOut={onStop}
      style={[styles.halo, { backgroundColor: isRecording ? colors.accent : colors.primaryTint }]}
    >
      <BrandGradient style={[styles.button, isRecording && styles.enlarged]}>
        <Icon name="mic" color="onGradient" size="feature" />
      </BrandGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.md, borderRadius: radii.pill },
  button: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 44,
  },
  enlarged: { transform: [{ scale: 1.12 }] },
});
