import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useIsCompact } from '../../theme';
import { BrandGradient } from './BrandGradient';
import { Divider } from './Divider';
import { Footer } from './Footer';
import { Column } from './Stack';

interface ScrollScreenProps {
  header: ReactNode;
  /** By default the header scrolls with the content, because a tall one would fill a small screen. */
  isHeaderPinned?: boolean;
  children: ReactNode;
  footer?: ReactNode;
}

export function ScrollScreen({
  header,
  isHeaderPinned = false,
  children,
  footer,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Column isFlexible>
      {isHeaderPinned && header}
      <ScrollView
        bounces={isHeaderPinned}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
      >
        {!isHeaderPinned && header}
        <View style={[styles.content, !footer && { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </ScrollView>
      {isScrolled && !isHeaderPinned && (
        <BrandGradient style={[styles.statusBarBackground, { height: insets.top }]} />
      )}
      {footer && isCompact && <Divider />}
      {footer && <Footer>{footer}</Footer>}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
