import { getItemAt } from './arrays';

export type AlignmentStep =
  | { operation: 'match' | 'substitute'; expected: string; actual: string }
  | { operation: 'delete'; expected: string; actual: null }
  | { operation: 'insert'; expected: null; actual: string };

type Sequence = ArrayLike<string>;

/** Cell [i][j] is the Levenshtein distance between the first i expected and j actual items. */
function buildDistanceMatrix(expected: Sequence, actual: Sequence): number[][] {
  let previousRow = Array.from({ length: actual.length + 1 }, (_, index) => index);
  const matrix = [previousRow];
  for (let rowIndex = 0; rowIndex < expected.length; rowIndex += 1) {
    const row = [rowIndex + 1];
    for (let columnIndex = 0; columnIndex < actual.length; columnIndex += 1) {
      const substitutionCost = expected[rowIndex] === actual[columnIndex] ? 0 : 1;
      row.push(
        Math.min(
          getItemAt(previousRow, columnIndex) + substitutionCost,
          getItemAt(previousRow, columnIndex + 1) + 1,
          getItemAt(row, columnIndex) + 1,
        ),
      );
    }
    matrix.push(row);
    previousRow = row;
  }
  return matrix;
}

export function calculateEditDistance(expected: Sequence, actual: Sequence): number {
  return getItemAt(
    getItemAt(buildDistanceMatrix(expected, actual), expected.length),
    actual.length,
  );
}

/** Returns 1 − distance / longer length, from 0 (nothing shared) to 1 (equal). */
export function calculateSimilarity(expected: string, actual: string): number {
  return 1 - calculateEditDistance(expected, actual) / Math.max(expected.length, actual.length, 1);
}

/** Returns a shortest edit script from `expected` to `actual`. Items match when their keys do. */
export function alignSequences(
  expected: readonly string[],
  actual: readonly string[],
  getKey: (item: string) => string = (item) => item,
): AlignmentStep[] {
  const matrix = buildDistanceMatrix(expected.map(getKey), actual.map(getKey));
  const getDistance = (rowIndex: number, columnIndex: number): number =>
    matrix[rowIndex]?.[columnIndex] ?? Infinity;

  /** Lists the steps that reach a cell at its minimum distance. */
  function listOptimalSteps(rowIndex: number, columnIndex: number): AlignmentStep[] {
    const distance = getDistance(rowIndex, columnIndex);
    const expectedItem = expected[rowIndex - 1];
    const actualItem = actual[columnIndex - 1];
    const steps: AlignmentStep[] = [];
    if (expectedItem !== undefined && actualItem !== undefined) {
      const pair = { expected: expectedItem, actual: actualItem };
      if (getKey(expectedItem) === getKey(actualItem)) {
        steps.push({ operation: 'match', ...pair });
      } else if (getDistance(rowIndex - 1, columnIndex - 1) < distance) {
        steps.push({ operation: 'substitute', ...pair });
      }
    }
    if (expectedItem !== undefined && getDistance(rowIndex - 1, columnIndex) < distance) {
      steps.push({ operation: 'delete', expected: expectedItem, actual: null });
    }
    if (actualItem !== undefined && getDistance(rowIndex, columnIndex - 1) < distance) {
      steps.push({ operation: 'insert', expected: null, actual: actualItem });
    }
    return steps;
  }

  const reversedSteps: AlignmentStep[] = [];
  let rowIndex = expected.length;
  let columnIndex = actual.length;
  while (rowIndex > 0 || columnIndex > 0) {
    const candidates = listOptimalSteps(rowIndex, columnIndex);
    // Repeating the previous operation keeps a missing or extra word in one run.
    const previousOperation = reversedSteps.at(-1)?.operation;
    const step =
      candidates.find(({ operation }) => operation === previousOperation) ??
      getItemAt(candidates, 0);
    reversedSteps.push(step);
    if (step.expected !== null) rowIndex -= 1;
    if (step.actual !== null) columnIndex -= 1;
  }
  return reversedSteps.reverse();
}
