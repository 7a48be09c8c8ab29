import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { ThemedText } from '../core/ThemedText';
import { Touchable, type TouchableProps } from '../core/Touchable';

interface WordTileProps extends Omit<TouchableProps, 'label' | 'style'> {
  text: string;
  /** Keeps the space of a tile that has moved to the sentence. */
  isPlaceholder?: boolean;
}

export function WordTile({
  text,
  isPlaceholder = false,
  ...touchableProps
}: WordTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      accessibilityLanguage="en-US"
      label={text}
      aria-hidden={isPlaceholder}
      style={[
        styles.tile,
        {
          backgroundColor: isPlaceholder ? colors.border : colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <ThemedText size="lead" weight="medium" style={isPlaceholder && styles.hidden}>
        {text}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderRadius: radii.tile,
  },
  hidden: { opacity: 0 },
});
