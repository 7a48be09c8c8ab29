import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Column } from './Stack';

/** Holds a screen's main actions above the home indicator. */
export function Footer({ children }: { children?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
