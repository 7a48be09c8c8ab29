import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { Notice } from '../core/Notice';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

export function UnknownWordEntry({
  text,
  playback,
}: {
  text: string;
  playback: PlaybackControls;
}): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Row>
        <ThemedText role="heading" size="title" weight="bold" isFlexible>
          {text}
        </ThemedText>
        <ListenButton text={text} playback={playback} />
      </Row>
      <Notice
        icon="help-circle"
        color="info"
        message={t`This word is not in the dictionary. It may be a name. You can still listen to it.`}
      />
    </>
  );
}
