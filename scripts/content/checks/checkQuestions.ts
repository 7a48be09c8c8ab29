import { buildQuestion } from '../../../src/domain/quiz/buildQuestion';
import { DISTRACTOR_COUNT, type QuizMode } from '../../../src/domain/quiz/question';
import {
  MEANING_LANGUAGES,
  type MeaningLanguage,
  type WordEntry,
} from '../../../src/domain/words/word';
import type { WordBank } from '../../../src/domain/words/wordBank';
import type { FieldError } from '../validationError';

/** Only the options of Word→Translation depend on the language. */
const VARIANTS: readonly { mode: QuizMode; language: MeaningLanguage }[] = [
  ...MEANING_LANGUAGES.map((language) => ({ mode: 'wt' as const, language })),
  { mode: 'dw', language: 'en_only' },
  { mode: 'listen', language: 'en_only' },
];

/** Builds the app's own questions for `entry`, and checks that each has four different options. */
export function* checkQuestions(entry: WordEntry, wordBank: WordBank): Generator<FieldError> {
  const context = {
    wordBank,
    isFreeOnly: entry.freeTier,
    usesTypedAnswers: false,
    random: (): number => 0,
  };
  for (const { mode, language } of VARIANTS) {
    const question = buildQuestion(wordBank.getWord(entry.id), mode, { ...context, language });
    if (question.kind === 'choice' && new Set(question.options).size <= DISTRACTOR_COUNT) {
      yield {
        field: 'pos',
        message: `has fewer than ${DISTRACTOR_COUNT} eligible distractors for mode=${mode} language=${language}`,
      };
    }
  }
}
