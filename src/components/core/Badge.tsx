import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Level } from '../../domain/words/level';
import { type ColorName, getTint, radii, spacing, useColors } from '../../theme';
import { ThemedText } from './ThemedText';

export function Badge({ text, color }: { text: string; color: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors, color) }]}>
      <ThemedText size="caption" weight="bold" color={color} maxFontSizeMultiplier={1.5}>
        {text}
      </ThemedText>
    </View>
  );
}

export function LevelBadge({ level }: { level: Level }): ReactElement {
  return <Badge text={level} color={level} />;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    alignItems: 'center',
    paddingHorizontal: spacing.sm - 1,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
