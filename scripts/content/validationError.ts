export interface SourceLocation {
  /** Relative to the content directory. */
  file: string;
  line: number;
}

export interface Located<Value> extends SourceLocation {
  value: Value;
}

export interface FieldError {
  field: string;
  message: string;
}

export type ValidationError = SourceLocation & FieldError;

/** Runs `check` on each item, and adds the item's location to each of its errors. */
export function collectErrors<Value>(
  items: readonly Located<Value>[],
  check: (value: Value) => Iterable<FieldError>,
): ValidationError[] {
  return items.flatMap(({ file, line, value }) =>
    [...check(value)].map((error) => ({ file, line, ...error })),
  );
}

export function formatFault({ file, line, field, message }: ValidationError): string {
  return `content/${file}:${line}: ${field}: ${message}`;
}
