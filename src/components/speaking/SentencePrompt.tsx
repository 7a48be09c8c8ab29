import type { ReactElement } from 'react';

import type { SpeakingQuestion } from '../../domain/quiz/question';
import { Card } from '../core/Card';
import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { SpeedChip } from '../core/SpeedChip';
import { SpokenSentence } from '../core/SpokenSentence';
import { Row } from '../core/Stack';

export function SentencePrompt({
  question: { sentence, word },
  playback,
}: {
  question: SpeakingQuestion;
  playback: PlaybackControls;
}): ReactElement {
  return (
    <Card>
      <SpokenSentence
        size="heading"
        weight="medium"
        sentence={sentence}
        word={word}
        playback={playback}
      />
      <Row gap="md">
        <ListenButton text={sentence} playback={playback} />
        <SpeedChip rate={playback.rate} onChange={playback.setRate} />
      </Row>
    </Card>
  );
}
