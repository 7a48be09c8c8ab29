import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { Icon, type IconName } from '../core/Icon';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

export function AchievementPill({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const colors = useColors();
  return (
    <Row
      gap="xs"
      style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name={icon} color="streak" />
      <ThemedText size="small" weight="semibold">
        {text}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
});
