import type { WordEntry } from '../../../src/domain/words/word';
import type { Located, ValidationError } from '../validationError';

/** Checks that each entry is in the file of its first letter, in strictly ascending id order. */
export function checkFileOrder(entries: readonly Located<WordEntry>[]): ValidationError[] {
  return entries.flatMap(({ file, line, value: { id } }, index) => {
    const expectedFile = `words/${id.charAt(0)}.jsonl`;
    if (file !== expectedFile)
      return [{ file, line, field: 'id', message: `"${id}" belongs in ${expectedFile}` }];
    const previous = entries[index - 1];
    if (previous?.file !== file || previous.value.id < id) return [];
    return [{ file, line, field: 'id', message: `"${id}" must sort after "${previous.value.id}"` }];
  });
}
