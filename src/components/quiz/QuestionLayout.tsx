import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, useIsCompact } from '../../theme';
import { ThemedText } from '../core/ThemedText';

export interface QuestionLayoutProps {
  instruction: string;
  headerAction?: ReactNode;
  /** The actions, or the feedback panel that replaces them. It never scrolls. */
  footer: ReactNode;
  children: ReactNode;
  /** A content offset that must stay above the footer. */
  visibleOffset?: number;
}

export function QuestionLayout({
  instruction,
  headerAction,
  footer,
  children,
  visibleOffset = 0,
}: QuestionLayoutProps): ReactElement {
  const isCompact = useIsCompact();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  useEffect(() => {
    const minimumScrollOffset = visibleOffset + spacing.sm - viewportHeight;
    if (minimumScrollOffset > scrollOffsetRef.current)
      scrollViewRef.current?.scrollTo({ y: minimumScrollOffset });
  }, [visibleOffset, viewportHeight]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <View style={styles.header}>
          <ThemedText
            role="heading"
            size={isCompact ? 'small' : 'body'}
            weight="semibold"
            color="textMuted"
          >
            {instruction}
          </ThemedText>
          {headerAction}
        </View>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compactContent: { gap: 6, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
