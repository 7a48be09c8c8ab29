import { screen } from '@testing-library/react-native';

import { createI18n } from '../../src/i18n/createI18n';
import { LEVEL_NAMES } from '../../src/i18n/labels';
import { createFakeDevice } from '../fakes/fakeDevice';
import { launchApp, pressControls, readStoredRecords } from '../support/appDriver';
import { fullWordBank } from '../support/fullWordBank';
import { getOptionLabels } from '../support/quizDriver';

const freeWords = fullWordBank.listWordIds({ isFreeOnly: true }).map(fullWordBank.getWord);

async function startSessionInLanguage(languageName) {
  await launchApp();
  await pressControls(
    'Profile',
    'Settings',
    /^Show meanings in/,
    languageName,
    'Back',
    'Study',
    'Learn new',
  );
}

test('acceptance 4: with Japanese selected, the options are Japanese', async () => {
  await startSessionInLanguage('日本語');
  const translations = freeWords.map((word) => word.translations.ja);
  expect(getOptionLabels().filter((label) => translations.includes(label))).toHaveLength(4);
});

test('acceptance 4: with English only selected, the options are definitions', async () => {
  await startSessionInLanguage('English only');
  const definitions = freeWords.map((word) => word.definition);
  expect(getOptionLabels().filter((label) => definitions.includes(label))).toHaveLength(4);
});

test.each(['th', 'zh', 'ja', 'ko', 'es', 'fr'])(
  'the interface follows a phone set to %s',
  async (locale) => {
    await launchApp({
      services: { device: Object.assign(createFakeDevice(), { languageTags: [`${locale}-XX`] }) },
    });
    expect(screen.queryByText('B1 · Intermediate')).toBeNull();
    expect(screen.getByText(`B1 · ${createI18n(locale)._(LEVEL_NAMES.B1)}`)).toBeOnTheScreen();
  },
);

describe('after choosing French as the app language', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await pressControls('Profile', 'Settings', /^App language/, 'Français');
  });

  test('the open screen is in French', () => {
    expect(screen.getByRole('heading', { name: 'Langue' })).toBeOnTheScreen();
  });

  test('the translation language is unchanged', async () => {
    expect((await readStoredRecords(services)).settings.get('lang').value).toBe('es');
  });
});
