import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, type IconSize, iconSizes, useColors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: IconSize;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, color = 'textMuted', size = 'medium' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
