import { groupItems } from '../../../src/domain/common/arrays';
import { areRelatedWords } from '../../../src/domain/quiz/distractors';
import { findPhraseRanges } from '../../../src/domain/words/findHeadword';
import { listAdjacentLevels } from '../../../src/domain/words/level';
import type { WordEntry } from '../../../src/domain/words/word';
import {
  collectErrors,
  type FieldError,
  type Located,
  type ValidationError,
} from '../validationError';

type SensesByHeadword = ReadonlyMap<string, readonly WordEntry[]>;

function* checkFamily(
  entry: WordEntry,
  entriesById: ReadonlyMap<string, WordEntry>,
): Generator<FieldError> {
  for (const familyId of entry.familyIds) {
    const member = entriesById.get(familyId);
    if (!member || member === entry) {
      yield { field: 'familyIds', message: `"${familyId}" is not the id of another entry` };
    } else if (!member.familyIds.includes(entry.id)) {
      yield { field: 'familyIds', message: `"${familyId}" does not list "${entry.id}" in return` };
    } else if (findPhraseRanges(entry.definition, member.headword).length > 0) {
      yield { field: 'definition', message: `contains the family word "${member.headword}"` };
    }
  }
}

function* checkBlankDistractors(
  entry: WordEntry,
  sensesByHeadword: SensesByHeadword,
): Generator<FieldError> {
  const field = 'blankDistractors';
  if (new Set([entry.headword, ...entry.blankDistractors]).size <= entry.blankDistractors.length) {
    yield { field, message: 'repeats a distractor or the headword' };
  }
  for (const headword of entry.blankDistractors) {
    const distractor = sensesByHeadword
      .get(headword)
      ?.find(
        (sense) =>
          sense.pos === entry.pos &&
          listAdjacentLevels(entry.level).includes(sense.level) &&
          (sense.freeTier || !entry.freeTier),
      );
    if (!distractor) {
      yield {
        field,
        message: `"${headword}" is not a ${entry.freeTier ? 'free ' : ''}${entry.pos} within one level of ${entry.level}`,
      };
    } else if (areRelatedWords(entry, distractor)) {
      yield {
        field,
        message: `"${headword}" is a synonym or family word, or shares a translation`,
      };
    }
  }
}

function* checkSenses(entry: WordEntry, sensesByHeadword: SensesByHeadword): Generator<FieldError> {
  for (const synonym of entry.synonyms) {
    if (!sensesByHeadword.has(synonym))
      yield { field: 'synonyms', message: `"${synonym}" is not a headword` };
  }
  const otherSenses = (sensesByHeadword.get(entry.headword) ?? []).filter(
    (sense) => sense !== entry,
  );
  if (otherSenses.some((sense) => sense.frequencyRank === entry.frequencyRank)) {
    yield {
      field: 'frequencyRank',
      message: `${entry.frequencyRank} is also the rank of another sense`,
    };
  }
  if (entry.common5000 && otherSenses.some((sense) => sense.frequencyRank < entry.frequencyRank)) {
    yield {
      field: 'common5000',
      message: 'is only for the main sense, which has the lowest frequencyRank',
    };
  }
}

/** Checks each id and headword by which an entry refers to another. */
export function checkReferences(entries: readonly Located<WordEntry>[]): ValidationError[] {
  const values = entries.map(({ value }) => value);
  const entriesById = new Map(values.map((entry) => [entry.id, entry]));
  const sensesByHeadword = groupItems(values, (entry) => entry.headword);
  return collectErrors(entries, (entry) => [
    ...checkFamily(entry, entriesById),
    ...checkBlankDistractors(entry, sensesByHeadword),
    ...checkSenses(entry, sensesByHeadword),
  ]);
}
