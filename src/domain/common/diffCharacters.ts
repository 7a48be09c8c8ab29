import { alignSequences } from './alignSequences';

export type DiffStatus = 'match' | 'miss' | 'wrong';

export interface DiffCharacter {
  char: string;
  status: DiffStatus;
}

const STATUS_BY_OPERATION = {
  match: 'match',
  delete: 'miss',
  substitute: 'wrong',
  insert: 'wrong',
} as const;

/** An apostrophe is not compared: it shares the status of the character before it. */
function splitCharacters(text: string): string[] {
  return text.match(/[^']'?/gu) ?? [];
}

/** Marks each character of `expectedText`, and adds the extra ones of `actualText` as wrong. */
export function diffCharacters(expectedText: string, actualText: string): DiffCharacter[] {
  const steps = alignSequences(splitCharacters(expectedText), splitCharacters(actualText), (item) =>
    item.replace("'", ''),
  );
  return steps.flatMap((step) =>
    Array.from(step.operation === 'insert' ? step.actual : step.expected, (char) => ({
      char,
      status: STATUS_BY_OPERATION[step.operation],
    })),
  );
}
