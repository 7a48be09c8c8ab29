/** Joins short facts with a middle dot, and leaves out the absent ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
