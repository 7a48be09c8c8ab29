import * as z from 'zod/mini';

import { compareStrings } from '../common/arrays';
import { localDateSchema, timestampSchema } from '../common/dates';
import { countSchema } from '../common/schemas';

/** The diff is not stored; `scoreSpeech` recomputes it from `target` and `recognized`. */
export const speakingAttemptSchema = z.object({
  id: z.string(),
  /** The audio key of `target`. */
  sentenceId: z.string(),
  target: z.string(),
  recognized: z.string(),
  score: countSchema.check(z.lte(100)),
  at: timestampSchema,
  localDate: localDateSchema,
  updatedAt: timestampSchema,
});

export type SpeakingAttempt = z.infer<typeof speakingAttemptSchema>;
export type SpokenResult = Pick<SpeakingAttempt, 'target' | 'recognized' | 'score'>;

export function sortAttemptsNewestFirst(attempts: readonly SpeakingAttempt[]): SpeakingAttempt[] {
  return [...attempts].sort(
    (first, second) => compareStrings(second.at, first.at) || compareStrings(second.id, first.id),
  );
}
