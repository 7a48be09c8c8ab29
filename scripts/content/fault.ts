export interface SourceLocation {
  /** Relative to the content directory. */
  file: string;
  line: number;
}

export interface Located<Value> extends SourceLocation {
  value: Value;
}

export interface FieldFault {
  field: string;
  message: string;
}

export type Fault = SourceLocation & FieldFault;

/** Runs `check` on each item, and adds the item's location to each of its faults. */
export function collectFaults<Value>(
  items: readonly Located<Value>[],
  check: (value: Value) => Iterable<FieldFault>,
): Fault[] {
  return items.flatMap(({ file, line, value }) =>
    [...check(value)].map((fault) => ({ file, line, ...fault })),
  );
}

export function formatFault({ file, line, field, message }: Fault): string {
  return `content/${file}:${line}: ${field}: ${message}`;
}
