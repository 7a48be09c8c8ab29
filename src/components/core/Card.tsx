import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, type Spacing, spacing, useColors } from '../../theme';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'md', style }: CardProps): ReactElement {
  const colors = useColors();
  const themedStyle = {
    gap: spacing[gap],
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
  return <View style={[styles.card, themedStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radii.card },
});
