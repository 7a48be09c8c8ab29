import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type ColorName, type FontSize, fontSizes } from '../../theme';
import { ThemedText } from './ThemedText';

const DESCENDING_SIZES: readonly FontSize[] = ['headword', 'title', 'heading'];
const LETTER_WIDTH_RATIO = 0.58;
/** The screen and card padding, and the listen button beside the word. */
const RESERVED_WIDTH = 130;

/** Shows a headword at the largest size at which its longest word fits one line. */
export function Headword({ text, color }: { text: string; color?: ColorName }): ReactElement {
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const letterCount = Math.max(...text.split(' ').map((part) => part.length));
  const size = DESCENDING_SIZES.find(
    (candidate) => letterCount * fontSizes[candidate] * LETTER_WIDTH_RATIO <= availableWidth,
  );
  return (
    <ThemedText
      accessibilityLanguage="en-US"
      role="heading"
      testID="headword"
      size={size ?? 'lead'}
      weight="bold"
      color={color}
      maxFontSizeMultiplier={1}
    >
      {text}
    </ThemedText>
  );
}
