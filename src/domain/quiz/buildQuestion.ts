import { getItemAt } from '../common/arrays';
import { findPhraseRanges } from '../words/findHeadword';
import {
  getDistinctTranslation,
  getTranslation,
  type MeaningLanguage,
  type Word,
} from '../words/word';
import {
  areHomophones,
  createChoices,
  type DistractorSource,
  pickDistractorLabels,
} from './distractors';
import { type Choices, DISTRACTOR_COUNT, type Question, type QuizMode } from './question';
import { shuffleTiles, splitIntoTiles } from './tiles';

export interface QuestionContext extends DistractorSource {
  language: MeaningLanguage;
  usesTypedAnswers: boolean;
}

/** Offers translations, or definitions where a translation is missing or gives the answer away. */
function buildMeaningChoices(word: Word, context: QuestionContext): Choices {
  const translation = getDistinctTranslation(word, context.language);
  if (translation !== undefined) {
    const labels = pickDistractorLabels(
      word,
      (candidate) => getTranslation(candidate, context.language),
      context,
    );
    if (labels.length === DISTRACTOR_COUNT) {
      return { ...createChoices(translation, labels, context.random), language: context.language };
    }
  }
  const definitions = pickDistractorLabels(word, (candidate) => candidate.definition, context);
  return createChoices(word.definition, definitions, context.random);
}

function buildHeadwordChoices(word: Word, context: QuestionContext): Choices {
  const labels = pickDistractorLabels(
    word,
    (candidate) => (areHomophones(word, candidate) ? undefined : candidate.headword),
    context,
  );
  return createChoices(word.headword, labels, context.random);
}

function buildBlankQuestion(word: Word, context: QuestionContext): Question {
  const [text] = word.examples;
  const sentence = { text, gap: getItemAt(findPhraseRanges(text, word.headword), 0) };
  if (context.usesTypedAnswers) return { kind: 'typed', mode: 'blank', word, sentence };
  const choices = createChoices(word.headword, word.blankDistractors, context.random);
  return { kind: 'choice', mode: 'blank', word, sentence, ...choices };
}

/** A heteronym needs a phrase that settles its pronunciation. */
export function supportsListening(word: Word): boolean {
  return !word.isHeteronym || word.spokenText !== undefined;
}

export function buildQuestion(word: Word, mode: QuizMode, context: QuestionContext): Question {
  const [, shortSentence] = word.examples;
  switch (mode) {
    case 'wt':
      return { kind: 'choice', mode, word, ...buildMeaningChoices(word, context) };
    case 'dw':
      return { kind: 'choice', mode, word, ...buildHeadwordChoices(word, context) };
    case 'listen':
      if (!supportsListening(word)) return buildQuestion(word, 'wt', context);
      return { kind: 'choice', mode, word, ...buildHeadwordChoices(word, context) };
    case 'blank':
      return buildBlankQuestion(word, context);
    case 'arrange': {
      const answerTiles = splitIntoTiles(shortSentence);
      return {
        kind: 'arrange',
        mode,
        word,
        answerTiles,
        tiles: shuffleTiles(answerTiles, context.random),
      };
    }
    case 'speak':
      return { kind: 'speaking', mode, word, sentence: shortSentence };
  }
}
