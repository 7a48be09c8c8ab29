import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radii, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: null, foreground: 'textMuted' },
  tinted: { background: 'primaryTint', foreground: 'primaryText' },
  filled: { background: 'primary', foreground: 'onPrimary' },
  onGradient: { background: 'onGradient', foreground: 'onGradientInverse' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large' | 'feature';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} size={size === 'feature' ? 'feature' : 'large'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  medium: { width: 46, height: 46 },
  large: { width: 56, height: 56 },
  feature: { width: 88, height: 88 },
});
