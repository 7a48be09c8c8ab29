import { groupItems } from '../../../src/domain/common/arrays';
import { findHeadwordRange } from '../../../src/domain/words/findHeadword';
import type { WordEntry } from '../../../src/domain/words/word';
import type { Located, SourceLocation, ValidationError } from '../validationError';

const MAXIMUM_FRAME_COUNT = 3;

interface FieldText extends SourceLocation {
  field: string;
  text: string;
}

/** Replaces the headword in `sentence` with a placeholder. */
function createSentenceFrame(sentence: string, entry: WordEntry): string {
  const range = findHeadwordRange(sentence, entry);
  return range
    ? `${sentence.slice(0, range.startIndex)}_${sentence.slice(range.endIndex)}`
    : sentence;
}

function findRepeatedTexts(
  fieldTexts: readonly FieldText[],
  maximumCount: number,
): ValidationError[] {
  return [...groupItems(fieldTexts, ({ text }) => text.toLowerCase()).values()].flatMap((group) =>
    group.slice(maximumCount).map(({ text, ...location }) => ({
      ...location,
      message: `"${text}" occurs ${group.length} times, expected at most ${maximumCount}`,
    })),
  );
}

export function checkRepetition(entries: readonly Located<WordEntry>[]): ValidationError[] {
  const listExamples = (getText: (sentence: string, entry: WordEntry) => string): FieldText[] =>
    entries.flatMap(({ file, line, value }) =>
      value.examples.map((sentence, index) => ({
        file,
        line,
        field: `examples.${index}`,
        text: getText(sentence, value),
      })),
    );
  const definitions = entries.map(({ file, line, value }) => ({
    file,
    line,
    field: 'definition',
    text: value.definition,
  }));
  return [
    ...findRepeatedTexts(definitions, 1),
    ...findRepeatedTexts(
      listExamples((sentence) => sentence),
      1,
    ),
    ...findRepeatedTexts(listExamples(createSentenceFrame), MAXIMUM_FRAME_COUNT),
  ];
}
