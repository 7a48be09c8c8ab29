import { getItemAt } from './arrays';

export type AlignmentStep =
  | { operation: 'match' | 'substitute'; expected: string; actual: string }
  | { operation: 'delete'; expected: string; actual: null }
  | { operation: 'insert'; expected: null; actual: string };

/** Cell [i][j] is the Levenshtein distance between the last i expected and the last j actual items. */
function buildDistanceMatrix(expected: ArrayLike<string>, actual: ArrayLike<string>): number[][] {
  let previousRow = Array.from({ length: actual.length + 1 }, (_, index) => index);
  const matrix = [previousRow];
  for (let expectedCount = 1; expectedCount <= expected.length; expectedCount += 1) {
    const row = [expectedCount];
    for (let actualCount = 1; actualCount <= actual.length; actualCount += 1) {
      const isMatch =
        expected[expected.length - expectedCount] === actual[actual.length - actualCount];
      row.push(
        Math.min(
          getItemAt(previousRow, actualCount - 1) + (isMatch ? 0 : 1),
          getItemAt(previousRow, actualCount) + 1,
          getItemAt(row, actualCount - 1) + 1,
        ),
      );
    }
    matrix.push(row);
    previousRow = row;
  }
  return matrix;
}

export function calculateEditDistance(expected: string, actual: string): number {
  return getItemAt(
    getItemAt(buildDistanceMatrix(expected, actual), expected.length),
    actual.length,
  );
}

/** Returns 1 − distance / longer length, from 0 (nothing shared) to 1 (equal). */
export function calculateSimilarity(expected: string, actual: string): number {
  return 1 - calculateEditDistance(expected, actual) / Math.max(expected.length, actual.length, 1);
}

/** Returns a shortest edit script from `expectedItems` to `actualItems`. Items match when their keys do. */
export function alignSequences(
  expectedItems: readonly string[],
  actualItems: readonly string[],
  getKey: (item: string) => string = (item) => item,
): AlignmentStep[] {
  const matrix = buildDistanceMatrix(expectedItems.map(getKey), actualItems.map(getKey));
  let expectedIndex = 0;
  let actualIndex = 0;

  function getRemainingDistance(expectedOffset: number, actualOffset: number): number {
    return getItemAt(
      getItemAt(matrix, expectedItems.length - expectedIndex - expectedOffset),
      actualItems.length - actualIndex - actualOffset,
    );
  }

  function chooseStep(): AlignmentStep {
    const expected = expectedItems[expectedIndex];
    const actual = actualItems[actualIndex];
    if (expected === undefined)
      return { operation: 'insert', expected: null, actual: getItemAt(actualItems, actualIndex) };
    if (actual === undefined) return { operation: 'delete', expected, actual: null };
    if (getKey(expected) === getKey(actual)) return { operation: 'match', expected, actual };

    const distance = getRemainingDistance(0, 0);
    if (getRemainingDistance(1, 1) < distance) return { operation: 'substitute', expected, actual };
    if (getRemainingDistance(1, 0) < distance)
      return { operation: 'delete', expected, actual: null };
    return { operation: 'insert', expected: null, actual };
  }

  const steps: AlignmentStep[] = [];
  while (expectedIndex < expectedItems.length || actualIndex < actualItems.length) {
    const step = chooseStep();
    steps.push(step);
    if (step.expected !== null) expectedIndex += 1;
    if (step.actual !== null) actualIndex += 1;
  }
  return steps;
}
