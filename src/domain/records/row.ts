import type * as z from 'zod/mini';

/** A record without its field names, as stored, synced and backed up. */
export type Row = [id: string, updatedAt: string, ...values: unknown[]];

export interface RowCodec<Item> {
  encodeRow(record: Item): Row;
  /** Returns null if `row` is not a valid record. */
  decodeRow(row: readonly unknown[]): Item | null;
}

/** The order of `valueFields` is part of the storage, sync and backup formats. */
export function createRowCodec<Item extends { id: string; updatedAt: string }>(
  schema: z.ZodMiniType<Item>,
  valueFields: readonly (keyof Item)[],
): RowCodec<Item> {
  return {
    encodeRow: (record) => [
      record.id,
      record.updatedAt,
      ...valueFields.map((field) => record[field]),
    ],
    decodeRow(row) {
      const fields: Record<PropertyKey, unknown> = { id: row[0], updatedAt: row[1] };
      valueFields.forEach((field, index) => {
        fields[field] = row[index + 2];
      });
      return schema.safeParse(fields).data ?? null;
    },
  };
}
