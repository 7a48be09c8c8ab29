import * as z from 'zod/mini';

import { timestampSchema } from '../common/dates';
import { countSchema } from '../common/schemas';
import { LEVELS } from '../words/level';

const levelScoreSchema = z.object({
  level: z.enum(LEVELS),
  correct: countSchema,
  total: countSchema,
});

export const testResultSchema = z.object({
  id: z.string(),
  kind: z.enum(['placement', 'speaking']),
  level: z.enum(LEVELS),
  questions: countSchema,
  durationSec: countSchema,
  levelScores: z.array(levelScoreSchema),
  at: timestampSchema,
  updatedAt: timestampSchema,
});

export type LevelScore = z.infer<typeof levelScoreSchema>;
export type TestResult = z.infer<typeof testResultSchema>;
export type TestKind = TestResult['kind'];
