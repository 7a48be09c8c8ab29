import { calculateSimilarity } from '../common/alignSequences';
import { getItemAt } from '../common/arrays';
import { iterateFromRandomIndex, type Random } from '../common/random';
import { buildQuestion, supportsListening } from '../quiz/buildQuestion';
import type { Question, QuizMode } from '../quiz/question';
import { splitIntoTiles } from '../quiz/tiles';
import { createPhraseKey } from '../reading/lookupKey';
import type { Level } from '../words/level';
import { getTranslation, isContentWord, type MeaningLanguage, type Word } from '../words/word';
import type { WordBank } from '../words/wordBank';
import type { TestKind } from './testResult';

const PLACEMENT_MODES: readonly QuizMode[] = ['wt', 'dw', 'blank', 'arrange', 'listen'];
const MAXIMUM_TILE_COUNT = 6;
const COGNATE_SIMILARITY = 0.55;

interface TestItemRequest {
  level: Level;
  mode: QuizMode;
  usedWordIds: readonly string[];
}

export interface TestContext {
  wordBank: WordBank;
  language: MeaningLanguage;
  isFreeOnly: boolean;
  random: Random;
}

export function getTestMode(kind: TestKind, questionIndex: number): QuizMode {
  return kind === 'speaking'
    ? 'speak'
    : getItemAt(PLACEMENT_MODES, questionIndex % PLACEMENT_MODES.length);
}

function isCognate(word: Word, language: MeaningLanguage): boolean {
  const translation = getTranslation(word, language) ?? '';
  return (
    calculateSimilarity(createPhraseKey(word.headword), createPhraseKey(translation)) >=
    COGNATE_SIMILARITY
  );
}

function isSuitableItem(word: Word, mode: QuizMode, language: MeaningLanguage): boolean {
  if (!word.isMainSense || !isContentWord(word)) return false;
  if (mode === 'speak') return true;
  if (mode === 'listen' && !supportsListening(word)) return false;
  if (mode === 'arrange' && splitIntoTiles(word.examples[1]).length > MAXIMUM_TILE_COUNT)
    return false;
  return !isCognate(word, language);
}

/** The middle half of a level's frequency range has the smallest spread of difficulty. */
function listCandidateIds(level: Level, { wordBank, isFreeOnly }: TestContext): readonly string[] {
  const wordIds = wordBank.listWordIds({ levels: [level], isFreeOnly });
  const quarterLength = Math.floor(wordIds.length / 4);
  return isFreeOnly ? wordIds : wordIds.slice(quarterLength, wordIds.length - quarterLength);
}

export function buildTestQuestion(
  { level, mode, usedWordIds }: TestItemRequest,
  context: TestContext,
): Question {
  for (const wordId of iterateFromRandomIndex(listCandidateIds(level, context), context.random)) {
    const word = context.wordBank.getWord(wordId);
    if (!usedWordIds.includes(wordId) && isSuitableItem(word, mode, context.language)) {
      return buildQuestion(word, mode, { ...context, usesTypedAnswers: false });
    }
  }
  throw new Error(`the word bank has no unused test item for level=${level} mode=${mode}`);
}
