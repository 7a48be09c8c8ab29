import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';

import type { InterfaceLocale } from '../../src/domain/settings/settings';
import { PROJECT_DIRECTORY } from '../../test/e2e/browserConfig';

/** Returns a function from an English message to a pattern for labels that start with its translation. */
export async function createLabelMatcher(
  locale: InterfaceLocale,
): Promise<(englishMessage: string) => RegExp> {
  const filename = path.join(PROJECT_DIRECTORY, `src/i18n/locales/${locale}/messages.po`);
  const entries = Object.values(
    await formatter().parse(readFileSync(filename, 'utf8'), {
      locale,
      sourceLocale: 'en',
      filename,
    }),
  );
  return (englishMessage) => {
    const translation =
      entries.find(({ message }) => message === englishMessage)?.translation ?? englishMessage;
    const pattern = translation.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\{.*\}/, '.+');
    return new RegExp(`^${pattern}(?:$|, | · )`);
  };
}
