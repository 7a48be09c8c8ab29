export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;

export type Level = (typeof LEVELS)[number];

export function compareLevels(first: Level, second: Level): number {
  return LEVELS.indexOf(first) - LEVELS.indexOf(second);
}

/** Moves one level up or down, and stays at A1 or C2 at the ends. */
export function shiftLevel(level: Level, offset: -1 | 1): Level {
  return LEVELS[LEVELS.indexOf(level) + offset] ?? level;
}

export function listLevelRange(lowestLevel: Level, highestLevel: Level): Level[] {
  return LEVELS.slice(LEVELS.indexOf(lowestLevel), LEVELS.indexOf(highestLevel) + 1);
}

/** Lists `level` and the levels directly below and above it. */
export function listAdjacentLevels(level: Level): Level[] {
  return listLevelRange(shiftLevel(level, -1), shiftLevel(level, 1));
}
