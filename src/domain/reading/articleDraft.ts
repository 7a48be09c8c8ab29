import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

import { INVISIBLE_CHARACTERS } from './lookupKey';
import { splitSentences } from './splitSentences';

const MINIMUM_BODY_LENGTH = 50;
export const MAXIMUM_BODY_LENGTH = 5000;
export const MAXIMUM_TITLE_LENGTH = 80;

/** Bounds the stored size of text whose characters carry many combining marks. */
const MAXIMUM_CODE_UNITS_PER_CHARACTER = 11;
const BLANK_CHARACTER = new RegExp(`^[\\s${INVISIBLE_CHARACTERS}]+$`);

export interface ArticleDraft {
  title: string;
  body: string;
}

export interface BodyMeasurement {
  characterCount: number;
  /** How many more visible characters the body needs before it can be saved. */
  missingCount: number;
}

/** Keeps the first `maximumLength` user-perceived characters, and reads no further than that. */
export function truncateText(text: string, maximumLength: number): string {
  if (text.length <= maximumLength) return text;
  const maximumCodeUnitCount = maximumLength * MAXIMUM_CODE_UNITS_PER_CHARACTER;
  // One more code point shows whether the character at the limit continues past it.
  const boundedText = text.slice(0, maximumCodeUnitCount + 2);
  let characterCount = 0;
  for (const { index, segment } of graphemeSegments(boundedText)) {
    characterCount += 1;
    if (characterCount > maximumLength || index + segment.length > maximumCodeUnitCount)
      return text.slice(0, index);
  }
  return text;
}

export function measureBody(body: string): BodyMeasurement {
  let missingCount = MINIMUM_BODY_LENGTH;
  for (const { segment } of graphemeSegments(body)) {
    if (!BLANK_CHARACTER.test(segment)) missingCount -= 1;
    if (missingCount === 0) break;
  }
  return { characterCount: countGraphemes(body), missingCount };
}

/** Returns the typed title, or else the start of the first sentence. */
export function resolveTitle({ title, body }: ArticleDraft): string {
  const source = title.trim() || (splitSentences(body)[0]?.text ?? '');
  return truncateText(source.replace(/\s+/g, ' '), MAXIMUM_TITLE_LENGTH);
}
