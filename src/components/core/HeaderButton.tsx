import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radii, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconColor?: ColorName;
  /** Visible text beside the icon. */
  text?: string;
}

/** A translucent button for the gradient header. */
export function HeaderButton({
  icon,
  label,
  onPress,
  iconColor = 'onGradient',
  text,
}: HeaderButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors.gradientOverlay, borderColor: colors.gradientOutline },
      ]}
    >
      <Icon name={icon} color={iconColor} />
      {text !== undefined && (
        <ThemedText size="small" weight="bold" color="onGradient" maxFontSizeMultiplier={1.3}>
          {text}
        </ThemedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 1,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
});
