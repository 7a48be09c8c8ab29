import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primaryText' },
  destructive: { background: 'error', foreground: 'onError' },
  plain: { background: null, foreground: 'textMuted' },
  disabled: { background: 'border', foreground: 'textMuted' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a wrapping row with other buttons. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isFlexible = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } =
    VARIANTS[isDisabled && variant !== 'plain' ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && { minHeight: sizes.button, backgroundColor: colors[background] },
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <ThemedText weight={background ? 'bold' : 'semibold'} color={foreground} align="center">
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  flexible: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
