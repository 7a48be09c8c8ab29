import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { TextRange } from '../../domain/common/textRange';
import { IconButton, type IconButtonProps } from './IconButton';

/** The playback state and actions that a screen passes to its components. */
export interface PlaybackControls {
  playingText: string | null;
  /** The word of `playingText` that is being spoken. */
  highlight: TextRange | null;
  /** The text that neither the server nor the device voice could speak. */
  failedText: string | null;
  rate: number;
  setRate: (rate: number) => void;
  toggleText: (text: string) => void;
}

interface ListenButtonProps extends Pick<IconButtonProps, 'variant' | 'size'> {
  text: string;
  playback: PlaybackControls;
}

export function ListenButton({
  text,
  playback,
  variant = 'tinted',
  size,
}: ListenButtonProps): ReactElement {
  const { t } = useLingui();
  const buttonProps = { variant, size, onPress: () => playback.toggleText(text) };
  if (playback.playingText === text)
    return <IconButton {...buttonProps} icon="stop" label={t`Stop`} />;
  if (playback.failedText === text)
    return (
      <IconButton {...buttonProps} icon="volume-mute" label={t`No voice available. Try again`} />
    );
  return <IconButton {...buttonProps} icon="volume-high" label={t`Listen`} />;
}
