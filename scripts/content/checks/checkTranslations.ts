import {
  type PartOfSpeech,
  TRANSLATION_LANGUAGES,
  type TranslationLanguage,
  type WordEntry,
} from '../../../src/domain/words/word';
import type { FieldError } from '../validationError';

const SCRIPT_BY_LANGUAGE: Record<TranslationLanguage, RegExp> = {
  th: /\p{Script=Thai}/u,
  zh: /\p{Script=Han}/u,
  ja: /[\p{Script=Han}\p{Script_Extensions=Hiragana}\p{Script_Extensions=Katakana}]/u,
  ko: /\p{Script=Hangul}/u,
  es: /\p{Script=Latin}/u,
  fr: /\p{Script=Latin}/u,
};
const KOREAN_PREDICATES: readonly PartOfSpeech[] = ['verb', 'phrasal verb', 'adjective'];

/** Every language writes a few initialisms in Latin letters, as in "Tシャツ" and "DNA". */
function isWrittenInScript(text: string, script: RegExp): boolean {
  const otherLetters = (text.match(/\p{L}/gu) ?? [])
    .filter((letter) => !script.test(letter))
    .join('');
  return script.test(text) && /^[A-Za-z]*$/.test(otherLetters) && !/[a-z]{3}/.test(otherLetters);
}

export function* checkTranslations({ translations, pos }: WordEntry): Generator<FieldError> {
  for (const language of TRANSLATION_LANGUAGES) {
    const translation = translations[language] ?? '';
    if (!isWrittenInScript(translation, SCRIPT_BY_LANGUAGE[language])) {
      yield {
        field: `translations.${language}`,
        message: `"${translation}" is not in the script of this language`,
      };
    }
  }
  if (KOREAN_PREDICATES.includes(pos) && !translations.ko?.endsWith('다')) {
    yield { field: 'translations.ko', message: `must end in 다 for a ${pos}` };
  }
}
