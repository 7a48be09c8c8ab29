import * as z from 'zod/mini';

import type { StoredRow } from './storedValue';

/** Applying a mutation twice is harmless, so a journal can be replayed. */
export type Mutation =
  | [operation: 'put', partitionPrefix: string, row: unknown[]]
  | [operation: 'delete', partitionPrefix: string, id: string]
  | [operation: 'prune', tablePrefix: string, minimumUpdatedAt: string];

export const mutationSchema: z.ZodMiniType<Mutation> = z.union([
  z.tuple([z.literal('put'), z.string(), z.array(z.unknown())]),
  z.tuple([z.literal('delete'), z.string(), z.string()]),
  z.tuple([z.literal('prune'), z.string(), z.string()]),
]);

/** Of two rows with one id, the later one is kept. */
export function applyMutations(
  rows: readonly StoredRow[],
  mutations: readonly Mutation[],
): StoredRow[] {
  const rowsById = new Map<unknown, StoredRow>();
  const putRow = (row: StoredRow): unknown => rowsById.set(row[0], row);

  function pruneRows(minimumUpdatedAt: string): void {
    rowsById.forEach(([id, updatedAt]) => {
      if (typeof updatedAt === 'string' && updatedAt < minimumUpdatedAt) rowsById.delete(id);
    });
  }

  rows.forEach(putRow);
  for (const [operation, , argument] of mutations) {
    if (operation === 'put') putRow(argument);
    else if (operation === 'delete') rowsById.delete(argument);
    else pruneRows(argument);
  }
  return [...rowsById.values()];
}
