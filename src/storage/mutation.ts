import * as z from 'zod/mini';

import type { StoredRow } from './storedValue';

/**
 * The second item is a key prefix: one partition for `put` and `delete`, one table for `prune`.
 * `prune` drops the rows updated before its timestamp. Applying a mutation twice is harmless.
 */
export const mutationSchema = z.union([
  z.tuple([z.literal('put'), z.string(), z.array(z.unknown())]),
  z.tuple([z.literal('delete'), z.string(), z.string()]),
  z.tuple([z.literal('prune'), z.string(), z.string()]),
]);

export type Mutation = z.infer<typeof mutationSchema>;

/** Of two rows with one id, the later one is kept. */
export function applyMutations(
  rows: readonly StoredRow[],
  mutations: readonly Mutation[],
): StoredRow[] {
  const rowsById = new Map(rows.map((row) => [row[0], row]));
  for (const [operation, , operand] of mutations) {
    if (operation === 'put') {
      rowsById.set(operand[0], operand);
    } else if (operation === 'delete') {
      rowsById.delete(operand);
    } else {
      rowsById.forEach(([id, updatedAt]) => {
        if (typeof updatedAt === 'string' && updatedAt < operand) rowsById.delete(id);
      });
    }
  }
  return [...rowsById.values()];
}
