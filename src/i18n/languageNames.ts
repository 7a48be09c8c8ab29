import type { InterfaceLocale } from '../domain/settings/settings';

/** Each language names itself, whatever the interface language. */
export const LANGUAGE_NAMES: Record<InterfaceLocale, string> = {
  en: 'English',
  th: 'ไทย',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
  es: 'Español',
  fr: 'Français',
};
