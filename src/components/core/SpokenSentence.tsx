import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { isTokenInRange, tokenizeText } from '../../domain/reading/tokenizeText';
import { findHeadwordRange } from '../../domain/words/findHeadword';
import type { Word } from '../../domain/words/word';
import { fonts, useColors } from '../../theme';
import type { PlaybackControls } from './ListenButton';
import { ThemedText, type ThemedTextProps } from './ThemedText';

interface SpokenSentenceProps extends ThemedTextProps {
  sentence: string;
  word: Word;
  playback: PlaybackControls;
}

/** Emphasizes `word` in its example, and highlights each word as it is spoken. */
export function SpokenSentence({
  sentence,
  word,
  playback,
  ...textProps
}: SpokenSentenceProps): ReactElement {
  const colors = useColors();
  const headwordRange = findHeadwordRange(sentence, word);
  const highlight = playback.playingText === sentence ? playback.highlight : null;
  return (
    <ThemedText accessibilityLanguage="en-US" {...textProps}>
      {tokenizeText(sentence).map((token) => {
        const isHighlighted = isTokenInRange(token, highlight);
        return (
          <Text
            key={token.startIndex}
            testID={isHighlighted ? 'highlighted-word' : undefined}
            style={[
              isTokenInRange(token, headwordRange) && {
                fontFamily: fonts.semibold.family,
                color: colors.primaryText,
              },
              isHighlighted && { backgroundColor: colors.highlight, color: colors.text },
            ]}
          >
            {token.text}
          </Text>
        );
      })}
    </ThemedText>
  );
}
