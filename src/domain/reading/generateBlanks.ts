import { type Random, shuffleItems } from '../common/random';
import { createChoices, pickDistractorLabels } from '../quiz/distractors';
import { type Choices, DISTRACTOR_COUNT, type GapSentence } from '../quiz/question';
import { startsWithVowelSound } from '../words/ipa';
import { compareLevels } from '../words/level';
import { isContentWord, type Word } from '../words/word';
import type { WordBank } from '../words/wordBank';
import type { ComprehensionQuestion } from './article';
import { cleanPastedText } from './cleanPastedText';
import { splitSentences } from './splitSentences';
import { listWordTokens, type WordToken } from './tokenizeText';

export const ARTICLE_QUESTION_COUNT = 5;

const MINIMUM_SENTENCE_WORD_COUNT = 4;
/** Cuts a sentence into excerpts of at most 30 words, for text without punctuation. */
const EXCERPT = /(?:\S+\s*){1,30}/g;

export interface GeneratedBlank extends Choices {
  sentence: GapSentence;
}

export type ArticleQuestion = ComprehensionQuestion | GeneratedBlank;

interface BlankCandidate {
  word: Word;
  sentence: GapSentence;
  /** 0 for the hardest word of its sentence, 1 for the next, and so on. */
  rank: number;
}

function listExcerpts(body: string, wordBank: WordBank): string[] {
  return splitSentences(cleanPastedText(body, wordBank))
    .flatMap((sentence) => sentence.text.match(EXCERPT) ?? [])
    .map((excerpt) => excerpt.trim());
}

/** Options are headwords, so only an uninflected content word can be a gap. */
function findGapWord(token: WordToken, wordBank: WordBank): Word | undefined {
  const [wordId] = wordBank.findWordIds(token.lookupKey);
  const word = wordId === undefined ? undefined : wordBank.getWord(wordId);
  return word?.headword === token.text && isContentWord(word) ? word : undefined;
}

function listCandidates(text: string, wordBank: WordBank, random: Random): BlankCandidate[] {
  const tokens = listWordTokens(text);
  if (tokens.length < MINIMUM_SENTENCE_WORD_COUNT) return [];
  return shuffleItems(tokens, random)
    .filter((token) =>
      tokens.every((other) => other === token || other.lookupKey !== token.lookupKey),
    )
    .flatMap((token) => {
      const word = findGapWord(token, wordBank);
      return word
        ? [
            {
              word,
              sentence: { text, gap: { startIndex: token.startIndex, endIndex: token.endIndex } },
            },
          ]
        : [];
    })
    .sort((first, second) => compareLevels(second.word.level, first.word.level))
    .map((candidate, rank) => ({ ...candidate, rank }));
}

function buildBlank(
  { word, sentence }: BlankCandidate,
  wordBank: WordBank,
  random: Random,
): GeneratedBlank {
  // Every option must fit an "a" or "an" before the gap.
  const getLabel = (candidate: Word): string | undefined =>
    candidate.isMainSense && startsWithVowelSound(candidate.ipa) === startsWithVowelSound(word.ipa)
      ? candidate.headword
      : undefined;
  const labels = pickDistractorLabels(word, getLabel, { wordBank, isFreeOnly: false, random });
  return { sentence, ...createChoices(word.headword, labels, random) };
}

/** Builds up to five fill-blank items on different words, from as many sentences as possible. */
export function generateBlanks(body: string, wordBank: WordBank, random: Random): GeneratedBlank[] {
  const candidates = shuffleItems(listExcerpts(body, wordBank), random)
    .flatMap((excerpt) => listCandidates(excerpt, wordBank, random))
    .sort((first, second) => first.rank - second.rank);
  const blanksByWordId = new Map<string, GeneratedBlank>();
  for (const candidate of candidates) {
    if (blanksByWordId.has(candidate.word.id)) continue;
    const blank = buildBlank(candidate, wordBank, random);
    if (blank.options.length > DISTRACTOR_COUNT) blanksByWordId.set(candidate.word.id, blank);
    if (blanksByWordId.size === ARTICLE_QUESTION_COUNT) break;
  }
  return [...blanksByWordId.values()];
}
