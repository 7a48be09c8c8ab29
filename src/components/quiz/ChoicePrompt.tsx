import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ChoiceQuestion } from '../../domain/quiz/question';
import { getSpokenText } from '../../domain/words/word';
import { joinDetails } from '../../i18n/joinDetails';
import { PART_OF_SPEECH_NAMES } from '../../i18n/labels';
import { useIsCompact } from '../../theme';
import { LevelBadge } from '../core/Badge';
import { Caption } from '../core/Caption';
import { Card } from '../core/Card';
import { Headword } from '../core/Headword';
import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { NoVoiceNotice } from '../core/NoVoiceNotice';
import { SpeedChip } from '../core/SpeedChip';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { GapPrompt } from './GapPrompt';
import { TextPrompt } from './TextPrompt';

interface ChoicePromptProps {
  question: ChoiceQuestion;
  isNewWord: boolean;
  isAnswered: boolean;
  playback: PlaybackControls;
}

export function ChoicePrompt({
  question,
  isNewWord,
  isAnswered,
  playback,
}: ChoicePromptProps): ReactElement {
  const { t } = useLingui();
  const isCompact = useIsCompact();
  const { word } = question;
  const wordDetails = (
    <Row>
      <LevelBadge level={word.level} />
      <Caption>{joinDetails(t(PART_OF_SPEECH_NAMES[word.pos]), isNewWord && t`new word`)}</Caption>
    </Row>
  );

  switch (question.mode) {
    case 'blank':
      return <GapPrompt sentence={question.sentence} isAnswered={isAnswered} />;
    case 'dw':
      return <TextPrompt header={wordDetails} text={word.definition} />;
    case 'wt':
      return (
        <Card>
          <Row>
            <Column isFlexible gap="xs">
              {wordDetails}
              <Headword text={word.headword} />
              <ThemedText color="textMuted">{`/${word.ipa}/`}</ThemedText>
            </Column>
            <ListenButton text={getSpokenText(word)} playback={playback} />
          </Row>
        </Card>
      );
    case 'listen':
      return (
        <Card>
          {wordDetails}
          <Row gap="lg" justify="center">
            <ListenButton
              text={getSpokenText(word)}
              playback={playback}
              variant="filled"
              size={isCompact ? 'large' : 'feature'}
            />
            <SpeedChip rate={playback.rate} onChange={playback.setRate} />
          </Row>
          {playback.failedText !== null && <NoVoiceNotice />}
        </Card>
      );
  }
}
