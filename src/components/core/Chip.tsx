import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  text: string;
  onPress: () => void;
  /** What a screen reader says, if not `text`. */
  label?: string;
  trailing?: ReactNode;
}

export function Chip({ text, onPress, label, trailing }: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label ?? text}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <ThemedText size="small" weight="semibold">
        {text}
      </ThemedText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
});
