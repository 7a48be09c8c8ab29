import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { doRangesOverlap } from '../../domain/common/textRange';
import type { Paragraph } from '../../domain/reading/layOutArticle';
import { spacing } from '../../theme';
import { ArticleParagraph, type ArticleParagraphProps } from './ArticleParagraph';

/** The spoken sentence is kept this far down the screen. */
const READING_POSITION_RATIO = 0.25;

interface ArticleTextProps extends Pick<
  ArticleParagraphProps,
  'highlight' | 'learningKeys' | 'onPressWord'
> {
  paragraphs: readonly Paragraph[];
  /** The text index to keep in view during playback. */
  followedIndex: number | null;
  header: ReactNode;
  footer: ReactNode;
}

export function ArticleText({
  paragraphs,
  followedIndex,
  highlight,
  learningKeys,
  onPressWord,
  header,
  footer,
}: ArticleTextProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<number, LayoutRectangle>());

  const handleParagraphLayout = useCallback((paragraph: Paragraph, layout: LayoutRectangle) => {
    layoutsRef.current.set(paragraph.startIndex, layout);
  }, []);

  useEffect(() => {
    if (followedIndex === null) return;
    const paragraph = paragraphs.findLast(({ startIndex }) => startIndex <= followedIndex);
    const layout = paragraph && layoutsRef.current.get(paragraph.startIndex);
    if (!layout) return;
    // Nested text has no layout of its own, so the position within the paragraph is estimated.
    const ratio =
      (followedIndex - paragraph.startIndex) / (paragraph.endIndex - paragraph.startIndex);
    const offset = layout.y + layout.height * ratio - windowHeight * READING_POSITION_RATIO;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: !isMotionReduced });
  }, [followedIndex, paragraphs, windowHeight, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {header}
      {paragraphs.map((paragraph) => (
        <ArticleParagraph
          key={paragraph.startIndex}
          paragraph={paragraph}
          highlight={highlight && doRangesOverlap(paragraph, highlight) ? highlight : null}
          learningKeys={learningKeys}
          onPressWord={onPressWord}
          onLayout={handleParagraphLayout}
        />
      ))}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl - 2, paddingTop: spacing.sm },
});
