export const fontSizes = {
  caption: 12,
  small: 14,
  body: 16,
  lead: 17,
  reading: 19,
  heading: 22,
  title: 28,
  headword: 38,
} as const;

export const fonts = {
  regular: { family: 'Inter_400Regular', systemWeight: '400' },
  medium: { family: 'Inter_500Medium', systemWeight: '500' },
  semibold: { family: 'Inter_600SemiBold', systemWeight: '600' },
  bold: { family: 'Inter_700Bold', systemWeight: '700' },
} as const;

export type FontSize = keyof typeof fontSizes;
export type FontWeight = keyof typeof fonts;
