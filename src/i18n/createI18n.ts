import { type I18n, setupI18n } from '@lingui/core';

import type { InterfaceLocale } from '../domain/settings/settings';
import { messages as en } from './locales/en/messages';
import { messages as es } from './locales/es/messages';
import { messages as fr } from './locales/fr/messages';
import { messages as ja } from './locales/ja/messages';
import { messages as ko } from './locales/ko/messages';
import { messages as th } from './locales/th/messages';
import { messages as zh } from './locales/zh/messages';

export function createI18n(locale: InterfaceLocale): I18n {
  return setupI18n({ locale, messages: { en, es, fr, ja, ko, th, zh } });
}
