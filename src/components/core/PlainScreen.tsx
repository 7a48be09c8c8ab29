import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { Row } from './Stack';

/** A screen without the gradient. Edge-to-edge Android needs the keyboard padding too. */
export function PlainScreen({
  toolbar,
  children,
}: {
  toolbar?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {toolbar && <Row style={styles.toolbar}>{toolbar}</Row>}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  toolbar: { paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingVertical: spacing.xs },
});
