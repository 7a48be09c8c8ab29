import { type MeaningLanguage, TRANSLATION_LANGUAGES } from '../words/word';
import { INTERFACE_LOCALES, type InterfaceLocale, type Settings } from './settings';

/** Returns the first of the device's BCP 47 `languageTags` that is in `supportedLanguages`. */
function findSupportedLanguage<Language extends string>(
  languageTags: readonly string[],
  supportedLanguages: readonly Language[],
): Language | undefined {
  return languageTags.flatMap((tag) =>
    supportedLanguages.filter((language) => language === tag.split('-')[0]),
  )[0];
}

export function suggestMeaningLanguage(languageTags: readonly string[]): MeaningLanguage {
  return findSupportedLanguage(languageTags, TRANSLATION_LANGUAGES) ?? 'en_only';
}

export function resolveInterfaceLocale(
  interfaceLanguage: Settings['interfaceLanguage'],
  languageTags: readonly string[],
): InterfaceLocale {
  if (interfaceLanguage !== 'system') return interfaceLanguage;
  return findSupportedLanguage(languageTags, INTERFACE_LOCALES) ?? 'en';
}
