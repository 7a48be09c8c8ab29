import {
  type AlignmentStep,
  alignSequences,
  calculateEditDistance,
} from '../common/alignSequences';
import { getItemAt } from '../common/arrays';
import { parseReadings, type Readings } from './parseReadings';
import { getSoundKey } from './soundKey';

const MAXIMUM_COMPOUND_PART_COUNT = 3;

function splitWords(readings: readonly string[]): string[] {
  return readings.join(' ').split(' ').filter(Boolean);
}

function joinSoundKeys(readings: readonly string[]): string {
  return splitWords(readings).map(getSoundKey).join('');
}

/** Starts each part at a reading that the other text also has, or else at its most usual one. */
function chooseInitialReadings(
  parts: readonly Readings[],
  otherParts: readonly Readings[],
): string[] {
  const otherReadings = new Set(otherParts.flat());
  return parts.map(
    (readings) => readings.find((reading) => otherReadings.has(reading)) ?? getItemAt(readings, 0),
  );
}

/** Moves each part in turn to the reading that brings the whole text closest to `otherChoices`. */
function chooseClosestReadings(
  parts: readonly Readings[],
  initialChoices: readonly string[],
  otherChoices: readonly string[],
): readonly string[] {
  const otherSound = joinSoundKeys(otherChoices);
  let bestChoices = initialChoices;
  let bestDistance = calculateEditDistance(joinSoundKeys(bestChoices), otherSound);
  parts.forEach((readings, partIndex) => {
    for (const reading of readings) {
      if (bestDistance === 0 || reading === bestChoices[partIndex]) continue;
      const choices = bestChoices.toSpliced(partIndex, 1, reading);
      const distance = calculateEditDistance(joinSoundKeys(choices), otherSound);
      if (distance < bestDistance) {
        bestChoices = choices;
        bestDistance = distance;
      }
    }
  });
  // A change in one part can make another reading of an earlier part the closest.
  return bestChoices === initialChoices
    ? bestChoices
    : chooseClosestReadings(parts, bestChoices, otherChoices);
}

/** Lists each sequence of adjacent `words` that `otherWords` contains as one word. */
function findSplitCompounds(words: readonly string[], otherWords: readonly string[]): string[][] {
  const compounds: string[][] = [];
  for (let partCount = 2; partCount <= MAXIMUM_COMPOUND_PART_COUNT; partCount += 1) {
    for (let startIndex = 0; startIndex + partCount <= words.length; startIndex += 1) {
      const parts = words.slice(startIndex, startIndex + partCount);
      if (otherWords.includes(parts.join('')) && !words.includes(parts.join('')))
        compounds.push(parts);
    }
  }
  return compounds;
}

/** Spaces cannot be heard, so "every day" and "everyday" both take the target's form. */
function matchCompoundSpacing(
  recognizedWords: readonly string[],
  targetWords: readonly string[],
): string[] {
  let text = ` ${recognizedWords.join(' ')} `;
  for (const parts of findSplitCompounds(recognizedWords, targetWords)) {
    text = text.replace(` ${parts.join(' ')} `, ` ${parts.join('')} `);
  }
  for (const parts of findSplitCompounds(targetWords, recognizedWords)) {
    text = text.replace(` ${parts.join('')} `, ` ${parts.join(' ')} `);
  }
  return splitWords([text]);
}

/** Normalizes both texts to spoken words and aligns them. Words that sound the same match. */
export function alignSpokenWords(targetText: string, recognizedText: string): AlignmentStep[] {
  const targetParts = parseReadings(targetText);
  const recognizedParts = parseReadings(recognizedText);
  const initialTarget = chooseInitialReadings(targetParts, recognizedParts);
  const initialRecognized = chooseInitialReadings(recognizedParts, targetParts);
  const closerRecognized = chooseClosestReadings(recognizedParts, initialRecognized, initialTarget);
  const target = chooseClosestReadings(targetParts, initialTarget, closerRecognized);
  const recognized = chooseClosestReadings(recognizedParts, closerRecognized, target);
  const targetWords = splitWords(target);
  return alignSequences(
    targetWords,
    matchCompoundSpacing(splitWords(recognized), targetWords),
    getSoundKey,
  );
}
