import * as z from 'zod/mini';

import { localDateSchema, timestampSchema } from '../common/dates';
import { QUIZ_MODES } from './question';

export const quizAnswerSchema = z.object({
  id: z.string(),
  wordId: z.string(),
  mode: z.enum(QUIZ_MODES),
  correct: z.boolean(),
  answeredAt: timestampSchema,
  localDate: localDateSchema,
  updatedAt: timestampSchema,
});

export type QuizAnswer = z.infer<typeof quizAnswerSchema>;
