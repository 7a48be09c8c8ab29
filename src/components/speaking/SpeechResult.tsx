import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { isPassingSpeechScore } from '../../domain/quiz/gradeResponse';
import type { SpeechAssessment } from '../../domain/speaking/assessSpeech';
import { useIsCompact } from '../../theme';
import { Caption } from '../core/Caption';
import { CharacterDiff } from '../core/CharacterDiff';
import { Divider } from '../core/Divider';
import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { ProgressRing } from '../core/ProgressRing';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { useAnnouncement } from '../core/useAnnouncement';
import { WordDifferenceNote } from './WordDifferenceNote';

interface SpeechResultProps {
  assessment: SpeechAssessment;
  playback: PlaybackControls;
  /** On a small screen they come before the notes, so that they stay in view. */
  actions?: ReactElement;
}

export function SpeechResult({ assessment, playback, actions }: SpeechResultProps): ReactElement {
  const isCompact = useIsCompact();
  const { t } = useLingui();
  const { score, diff, differences, target, recognized } = assessment;
  const differenceCount = differences.length;
  const passTitle = differenceCount === 0 ? t`Perfect!` : t`Almost there`;
  const title = isPassingSpeechScore(score) ? passTitle : t`Try once more`;
  const scoreLabel = t`Score: ${score} of 100`;
  useAnnouncement(`${scoreLabel}. ${title}`);

  return (
    <>
      <Row gap="lg">
        <ProgressRing
          size="medium"
          ratio={score / 100}
          valueText={String(score)}
          label={scoreLabel}
        />
        <Column isFlexible>
          <ThemedText role="heading" size="heading" weight="bold" maxFontSizeMultiplier={1.4}>
            {title}
          </ThemedText>
          <Caption>
            {differenceCount === 0
              ? t`Every word matched`
              : t`${plural(differenceCount, { one: '# word to work on', other: '# words to work on' })}`}
          </Caption>
        </Column>
      </Row>
      <Divider />
      <Row>
        <Column isFlexible>
          <CharacterDiff diff={diff} />
        </Column>
        <ListenButton text={target} playback={playback} />
      </Row>
      <Column accessible>
        <Caption>{t`We heard`}</Caption>
        <ThemedText>{`“${recognized}”`}</ThemedText>
      </Column>
      {isCompact && actions}
      {differences.map((difference, index) => (
        <WordDifferenceNote key={index} difference={difference} />
      ))}
      {!isCompact && actions}
    </>
  );
}
