export const radii = { badge: 8, tile: 14, option: 16, card: 20, sheet: 30, pill: 999 } as const;
