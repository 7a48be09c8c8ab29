import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement } from 'react';

import type { Word } from '../../domain/words/word';
import { Caption } from '../core/Caption';
import { Card } from '../core/Card';
import { Divider } from '../core/Divider';
import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { SpokenSentence } from '../core/SpokenSentence';
import { Row } from '../core/Stack';

export function ExamplesCard({
  word,
  playback,
}: {
  word: Word;
  playback: PlaybackControls;
}): ReactElement {
  const { t } = useLingui();
  return (
    <Card gap="sm">
      <Caption role="heading" weight="semibold">{t`Examples`}</Caption>
      {word.examples.map((sentence, index) => (
        <Fragment key={sentence}>
          {index > 0 && <Divider />}
          <Row gap="md">
            <SpokenSentence isFlexible sentence={sentence} word={word} playback={playback} />
            <ListenButton text={sentence} playback={playback} />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
