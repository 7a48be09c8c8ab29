export const sizes = { touchTarget: 44, button: 52, option: 56 } as const;

export const iconSizes = { small: 16, medium: 20, large: 24, feature: 40 } as const;

export type IconSize = keyof typeof iconSizes;
