import { memo, type ReactElement } from 'react';
import { type LayoutRectangle, StyleSheet, Text } from 'react-native';

import type { TextRange } from '../../domain/common/textRange';
import type { Paragraph } from '../../domain/reading/layOutArticle';
import { isTokenInRange } from '../../domain/reading/tokenizeText';
import { useColors } from '../../theme';
import { ThemedText } from '../core/ThemedText';

export interface ArticleParagraphProps {
  paragraph: Paragraph;
  /** Null unless the range is in this paragraph, so that the other paragraphs do not re-render. */
  highlight: TextRange | null;
  /** The lookup keys of the words that the learner is learning. */
  learningKeys: ReadonlySet<string>;
  onPressWord: (paragraph: Paragraph, tokenIndex: number) => void;
  onLayout: (paragraph: Paragraph, layout: LayoutRectangle) => void;
}

export const ArticleParagraph = memo(function ArticleParagraph({
  paragraph,
  highlight,
  learningKeys,
  onPressWord,
  onLayout,
}: ArticleParagraphProps): ReactElement {
  const colors = useColors();
  return (
    <ThemedText
      accessibilityLanguage="en-US"
      size="reading"
      onLayout={({ nativeEvent }) => onLayout(paragraph, nativeEvent.layout)}
    >
      {paragraph.tokens.map((token, tokenIndex) => {
        const { lookupKey, text } = token;
        const isHighlighted = isTokenInRange(token, highlight);
        if (lookupKey === null && !isHighlighted) return text;
        const isLearning = lookupKey !== null && learningKeys.has(lookupKey);
        return (
          <Text
            key={tokenIndex}
            testID={isHighlighted ? 'highlighted-word' : undefined}
            role="link"
            onPress={() => onPressWord(paragraph, tokenIndex)}
            style={[
              isLearning && [styles.learning, { color: colors.primaryText }],
              isHighlighted && { backgroundColor: colors.highlight },
            ]}
          >
            {text}
          </Text>
        );
      })}
    </ThemedText>
  );
});

const styles = StyleSheet.create({
  learning: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
