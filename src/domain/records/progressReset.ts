import * as z from 'zod/mini';

import { timestampSchema } from '../common/dates';

/** The latest "Reset progress". Its `updatedAt` is the reset time. */
export const progressResetSchema = z.object({
  id: z.literal('resetAt'),
  updatedAt: timestampSchema,
});

export type ProgressReset = z.infer<typeof progressResetSchema>;

/** Returns the latest reset time, or an empty string, which sorts before every timestamp. */
export function getResetAt(resets: Iterable<ProgressReset>): string {
  return [...resets].reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    '',
  );
}
