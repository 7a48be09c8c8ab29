import { alignSequences } from '../common/alignSequences';
import { startsWithVowelSound } from '../words/ipa';

/** Each entry names the sound to practice, its phonemes, and those that often replace them. */
const SUBSTITUTIONS = [
  { confusion: 'r', expected: ['r'], recognized: ['l'] },
  { confusion: 'l', expected: ['l'], recognized: ['r'] },
  { confusion: 'th', expected: ['θ', 'ð'], recognized: ['s', 't', 'f', 'z', 'd'] },
  { confusion: 'v', expected: ['v'], recognized: ['b', 'w'] },
  { confusion: 'b', expected: ['b'], recognized: ['v'] },
  { confusion: 'f', expected: ['f'], recognized: ['p', 'h'] },
  { confusion: 'sh', expected: ['ʃ'], recognized: ['tʃ', 's'] },
  { confusion: 'shortI', expected: ['ɪ'], recognized: ['i'] },
  { confusion: 'longE', expected: ['i'], recognized: ['ɪ'] },
] as const;

const PHONEME = /tʃ|dʒ|[aeɔ]ɪ|[ao]ʊ|[^ˈˌː ]/g;

export type SoundConfusion = (typeof SUBSTITUTIONS)[number]['confusion'] | 'finalConsonant';

/** Returns the confusion that is the only difference between two IPA transcriptions, or null. */
export function findSoundConfusion(
  expectedIpa: string,
  recognizedIpa: string,
): SoundConfusion | null {
  const steps = alignSequences(
    expectedIpa.match(PHONEME) ?? [],
    recognizedIpa.match(PHONEME) ?? [],
  );
  const [difference, ...otherDifferences] = steps.filter((step) => step.operation !== 'match');
  if (!difference || otherDifferences.length > 0) return null;

  if (difference.operation === 'delete') {
    return difference === steps.at(-1) && !startsWithVowelSound(difference.expected)
      ? 'finalConsonant'
      : null;
  }
  const substitution = SUBSTITUTIONS.find(
    ({ expected, recognized }) =>
      expected.some((phoneme) => phoneme === difference.expected) &&
      recognized.some((phoneme) => phoneme === difference.actual),
  );
  return substitution?.confusion ?? null;
}

/** Spelling shows consonants reliably, so it finds every confusion except those of vowels. */
export function findSpellingConfusion(
  expectedWord: string,
  recognizedWord: string,
): SoundConfusion | null {
  const transcribeConsonants = (word: string): string =>
    word
      .replace(/ed$/, 'd')
      .replace(/e$/, '')
      .replaceAll('th', 'θ')
      .replaceAll('sh', 'ʃ')
      .replaceAll('ch', 'tʃ');
  return findSoundConfusion(
    transcribeConsonants(expectedWord),
    transcribeConsonants(recognizedWord),
  );
}
