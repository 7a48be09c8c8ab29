import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { BrandGradient } from './BrandGradient';
import { Footer } from './Footer';
import { Column } from './Stack';

interface ScrollScreenProps {
  /** A `GradientHeader`. It scrolls with the content, which matters on a small screen. */
  header: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

export function ScrollScreen({ header, children, footer }: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Column isFlexible>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
      >
        {header}
        <View style={[styles.content, !footer && { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </View>
      </ScrollView>
      {isScrolled && <BrandGradient style={[styles.statusBarBackground, { height: insets.top }]} />}
      {footer && <Footer>{footer}</Footer>}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
