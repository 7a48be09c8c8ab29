import { getItemAt } from '../../../src/domain/common/arrays';
import type { ComprehensionQuestion, CuratedArticle } from '../../../src/domain/reading/article';
import { listWordTokens } from '../../../src/domain/reading/tokenizeText';
import { compareLevels, type Level } from '../../../src/domain/words/level';
import type { WordBank } from '../../../src/domain/words/wordBank';
import type { FieldError } from '../validationError';

const WORD_COUNT_RANGES: Record<Level, [minimum: number, maximum: number]> = {
  A1: [100, 160],
  A2: [160, 250],
  B1: [250, 350],
  B2: [340, 460],
  C1: [440, 570],
  C2: [540, 680],
};
const MINIMUM_IN_LEVEL_RATIO = 0.95;
const MAXIMUM_CUED_ANSWER_COUNT = 2;

/** A capitalized word that is not in the bank counts as a name. */
function* checkVocabulary(
  { title, body, level }: CuratedArticle,
  wordBank: WordBank,
): Generator<FieldError> {
  const tokens = listWordTokens(`${title}\n\n${body}`).map((token) => ({
    text: token.text,
    levels: wordBank.findWordIds(token.lookupKey).map((wordId) => wordBank.getLevel(wordId)),
  }));
  for (const { text, levels } of tokens) {
    if (levels.length === 0 && !/^\p{Lu}/u.test(text))
      yield { field: 'body', message: `"${text}" is not in the word bank` };
  }

  const bankTokens = tokens.filter(({ levels }) => levels.length > 0);
  const harderTokens = bankTokens.filter(({ levels }) =>
    levels.every((wordLevel) => compareLevels(wordLevel, level) > 0),
  );
  if (
    compareLevels(level, 'B2') <= 0 &&
    1 - harderTokens.length / bankTokens.length < MINIMUM_IN_LEVEL_RATIO
  ) {
    yield {
      field: 'body',
      message: `over 5% of the words are above ${level}: ${harderTokens.map(({ text }) => text).join(', ')}`,
    };
  }
}

function isAnswerLongest({ options, answerIndex }: ComprehensionQuestion): boolean {
  return options.every(
    (option, index) =>
      index === answerIndex || option.length < getItemAt(options, answerIndex).length,
  );
}

function* checkAnswerCues(questions: readonly ComprehensionQuestion[]): Generator<FieldError> {
  for (const [index, { options, answerIndex }] of questions.entries()) {
    if (new Set(options).size < options.length)
      yield { field: `questions.${index}.options`, message: 'repeats an option' };
    const earlierCount = questions
      .slice(0, index)
      .filter((question) => question.answerIndex === answerIndex).length;
    if (earlierCount >= MAXIMUM_CUED_ANSWER_COUNT) {
      yield {
        field: `questions.${index}.answerIndex`,
        message: `${answerIndex} is the answer of over ${MAXIMUM_CUED_ANSWER_COUNT} questions`,
      };
    }
  }
  if (questions.filter(isAnswerLongest).length > MAXIMUM_CUED_ANSWER_COUNT) {
    yield {
      field: 'questions',
      message: `the longest option is the answer of over ${MAXIMUM_CUED_ANSWER_COUNT} questions`,
    };
  }
}

export function* checkArticle(article: CuratedArticle, wordBank: WordBank): Generator<FieldError> {
  const [minimum, maximum] = WORD_COUNT_RANGES[article.level];
  const wordCount = listWordTokens(article.body).length;
  if (wordCount < minimum || wordCount > maximum) {
    yield {
      field: 'body',
      message: `has ${wordCount} words, expected ${minimum} to ${maximum} at ${article.level}`,
    };
  }
  yield* checkVocabulary(article, wordBank);
  yield* checkAnswerCues(article.questions);
}
