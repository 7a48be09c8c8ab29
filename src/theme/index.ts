export { type ColorName, type Colors, getTint } from './colors';
export { radii } from './radii';
export { type IconSize, iconSizes, sizes } from './sizes';
export { type Spacing, spacing } from './spacing';
export { fonts, type FontSize, fontSizes, type FontWeight } from './typography';
export { useColors } from './useColors';
export { useIsCompact } from './useIsCompact';
