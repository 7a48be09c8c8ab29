import { Fragment, type ReactElement } from 'react';

import type { Question } from '../../domain/quiz/question';
import { getSpokenText, type MeaningLanguage } from '../../domain/words/word';
import { useIsCompact } from '../../theme';
import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { RowGroup } from '../core/RowGroup';
import { SpokenSentence } from '../core/SpokenSentence';
import { Column, Row } from '../core/Stack';
import { WordSummaryRow } from './WordSummaryRow';

interface WordFeedbackProps {
  question: Question;
  language: MeaningLanguage;
  playback: PlaybackControls;
  onOpenWord: () => void;
}

/** Teaches the word of an answered question, and shows the right order after Sentence Arrange. */
export function WordFeedback({
  question: { kind, word },
  language,
  playback,
  onOpenWord,
}: WordFeedbackProps): ReactElement {
  const Container = useIsCompact() ? Fragment : RowGroup;
  const [, sentence] = word.examples;
  return (
    <>
      {kind === 'arrange' && (
        <SpokenSentence
          size="lead"
          weight="medium"
          sentence={sentence}
          word={word}
          playback={playback}
        />
      )}
      <Container>
        <Row gap="md">
          <ListenButton
            text={kind === 'arrange' ? sentence : getSpokenText(word)}
            playback={playback}
          />
          <Column isFlexible>
            <WordSummaryRow word={word} language={language} onPress={onOpenWord} />
          </Column>
        </Row>
      </Container>
    </>
  );
}
