const TINT_RATIO = 0.12;

/** Colours on the gradient header, which is dark in both themes. */
const gradientContentColors = {
  onGradient: '#FFFFFF',
  onGradientInverse: '#0A7039',
  gradientOverlay: 'rgba(0, 0, 0, 0.16)',
  gradientOutline: 'rgba(255, 255, 255, 0.3)',
  gradientStreak: '#FFC43D',
};

export const lightColors = {
  ...gradientContentColors,
  background: '#F5F8F6',
  surface: '#FFFFFF',
  border: '#E1E8E4',
  text: '#14211C',
  textMuted: '#57665F',
  primary: '#0B8043',
  onPrimary: '#FFFFFF',
  primaryText: '#0A7039',
  primaryTint: '#E2F6E6',
  accent: '#4CC23A',
  error: '#C1262D',
  onError: '#FFFFFF',
  errorTint: '#FDE9E8',
  warning: '#A8480A',
  info: '#1D5FD0',
  highlight: '#FFE9A3',
  streak: '#E07800',
  gradientStart: '#0A8644',
  gradientEnd: '#087C9B',
  backdrop: 'rgba(8, 18, 14, 0.45)',
  shadow: 'rgba(20, 33, 28, 0.06)',
  A1: '#0A7039',
  A2: '#076F78',
  B1: '#1D5FD0',
  B2: '#6A3FD1',
  C1: '#B01E78',
  C2: '#A8480A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...gradientContentColors,
  background: '#0D1512',
  surface: '#18231E',
  border: '#2A3831',
  text: '#EDF4F0',
  textMuted: '#A2B3AA',
  primary: '#55D07F',
  onPrimary: '#062412',
  primaryText: '#6FDD95',
  primaryTint: '#15341F',
  accent: '#55D07F',
  error: '#FF9490',
  onError: '#3C1B1B',
  errorTint: '#3C1B1B',
  warning: '#FFB27A',
  info: '#8DB8FF',
  highlight: '#5C4A10',
  streak: '#FFC43D',
  gradientStart: '#0A5F33',
  gradientEnd: '#07566C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  A1: '#6FDD95',
  A2: '#5AD3DC',
  B1: '#8DB8FF',
  B2: '#BCA4FF',
  C1: '#FF94D0',
  C2: '#FFB27A',
};

/** Returns the hex colour `name` at 12% over the surface, as an opaque hex colour. */
export function getTint(colors: Colors, name: ColorName): string {
  if (name === 'primaryText') return colors.primaryTint;
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hexColor: string): number =>
      parseInt(hexColor.slice(offset, offset + 2), 16);
    const mixedChannel =
      readChannel(colors[name]) * TINT_RATIO + readChannel(colors.surface) * (1 - TINT_RATIO);
    return Math.round(mixedChannel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
