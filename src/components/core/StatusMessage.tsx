import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { ThemedText } from './ThemedText';

export interface StatusMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** The body of an empty, error, locked or permission state, and of a dialog. */
export function StatusMessage({
  icon,
  color = 'primaryText',
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} color={color} size="feature" />
      <Column gap="sm" style={styles.fullWidth}>
        <ThemedText role="heading" size="heading" weight="bold" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textMuted" align="center">
          {message}
        </ThemedText>
      </Column>
      {children && (
        <Column gap="xs" style={styles.fullWidth}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  fullWidth: { alignSelf: 'stretch' },
});
