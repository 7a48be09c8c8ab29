import { type Level, LEVELS, shiftLevel } from '../words/level';
import type { LevelScore, TestKind } from './testResult';

export const TEST_QUESTION_COUNTS: Record<TestKind, number> = { placement: 25, speaking: 10 };

const START_LEVEL = 'B1';
const CORRECT_ANSWERS_PER_PROMOTION = 2;
const PASSING_RATIO = 0.6;

export interface TestAnswer {
  level: Level;
  isCorrect: boolean;
}

/** Two correct answers in a row move one level up; one wrong answer moves one level down. */
export function getNextLevel(answers: readonly TestAnswer[]): Level {
  let level: Level = START_LEVEL;
  let consecutiveCorrectCount = 0;
  for (const { isCorrect } of answers) {
    consecutiveCorrectCount = isCorrect ? consecutiveCorrectCount + 1 : 0;
    if (!isCorrect) {
      level = shiftLevel(level, -1);
    } else if (consecutiveCorrectCount === CORRECT_ANSWERS_PER_PROMOTION) {
      level = shiftLevel(level, 1);
      consecutiveCorrectCount = 0;
    }
  }
  return level;
}

/** Lists the score of each level that was asked, from A1 upward. */
export function calculateLevelScores(answers: readonly TestAnswer[]): LevelScore[] {
  return LEVELS.map((level) => {
    const levelAnswers = answers.filter((answer) => answer.level === level);
    return {
      level,
      correct: levelAnswers.filter((answer) => answer.isCorrect).length,
      total: levelAnswers.length,
    };
  }).filter((score) => score.total > 0);
}

/** Returns the highest level with at least 60% correct, or A1. */
export function determineFinalLevel(levelScores: readonly LevelScore[]): Level {
  return (
    levelScores.findLast(({ correct, total }) => correct / total >= PASSING_RATIO)?.level ?? 'A1'
  );
}
