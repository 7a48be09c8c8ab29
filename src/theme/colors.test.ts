import { LEVELS } from '../domain/words/level';
import { darkColors, getTint, lightColors } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_name, colors) => {
  test.each([
    ['text', 'highlight'],
    ['textMuted', 'background'],
    ['textMuted', 'border'],
    ['textMuted', 'primaryTint'],
    ['textMuted', 'errorTint'],
    ['onPrimary', 'primary'],
    ['onError', 'error'],
    ['error', 'errorTint'],
    ['onGradient', 'gradientStart'],
    ['onGradient', 'gradientEnd'],
  ])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...LEVELS, 'primaryText', 'error', 'warning', 'info'])(
    '%s on its tint has a contrast of at least 4.5',
    (name) => {
      expect(calculateContrast(colors[name], getTint(colors, name))).toBeGreaterThanOrEqual(4.5);
    },
  );
});
