// Launch decodes one row per studied word and one per study day. On Hermes, zod or `Date.parse`
// would take longer than the rest of the launch, so those two codecs use these guards.

/** Checks the shape "YYYY-MM-DD". */
export function isLocalDate(value: unknown): value is string {
  return typeof value === 'string' && value.length === 10 && value[4] === '-';
}

/** Checks the shape "YYYY-MM-DDTHH:mm:ss.sssZ". */
export function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && value.length === 24 && value[10] === 'T';
}

export function isNumberInRange(value: unknown, minimum: number, maximum: number): value is number {
  return typeof value === 'number' && value >= minimum && value <= maximum;
}

export function isCount(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value % 1 === 0;
}
