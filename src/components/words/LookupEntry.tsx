import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import {
  getSpokenText,
  getTranslation,
  type MeaningLanguage,
  type Word,
} from '../../domain/words/word';
import { joinDetails } from '../../i18n/joinDetails';
import { PART_OF_SPEECH_NAMES } from '../../i18n/labels';
import { LevelBadge } from '../core/Badge';
import { Caption } from '../core/Caption';
import { Chip } from '../core/Chip';
import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { WordMeaning } from './WordMeaning';

interface LookupEntryProps {
  word: Word;
  otherWords: readonly Word[];
  language: MeaningLanguage;
  playback: PlaybackControls;
  onSelectWord: (word: Word) => void;
}

export function LookupEntry({
  word,
  otherWords,
  language,
  playback,
  onSelectWord,
}: LookupEntryProps): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Row>
        <Column isFlexible>
          <Row>
            <ThemedText role="heading" size="title" weight="bold">
              {word.headword}
            </ThemedText>
            <LevelBadge level={word.level} />
          </Row>
          <Caption>{joinDetails(`/${word.ipa}/`, t(PART_OF_SPEECH_NAMES[word.pos]))}</Caption>
        </Column>
        <ListenButton text={getSpokenText(word)} playback={playback} />
      </Row>
      <WordMeaning word={word} language={language} />
      {otherWords.length > 0 && (
        <Row isWrapping>
          <Caption>{t`Also`}</Caption>
          {otherWords.map((other) => (
            <Chip
              key={other.id}
              text={joinDetails(
                other.headword !== word.headword && other.headword,
                getTranslation(other, language) ?? t(PART_OF_SPEECH_NAMES[other.pos]),
              )}
              onPress={() => onSelectWord(other)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
