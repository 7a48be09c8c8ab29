import { screen } from '@testing-library/react-native';

import { loadArticleLibrary } from '../../src/content/loadArticleLibrary';
import {
  advanceTime,
  launchApp,
  pressControls,
  pressElement,
  readStoredRecords,
  typeText,
} from '../support/appDriver';
import { fullWordBank } from '../support/fullWordBank';

const BODY =
  'Mariko gave up her job. She opened a small shop near the beach and planted a garden behind it. The first month was difficult, but her neighbours liked the bread and told their friends. Now she wakes before the sun, makes coffee, and writes the menu on a board by the door. It is a very happy life now';
const curatedArticle = loadArticleLibrary(fullWordBank).listArticles()[0];

async function openEditor(body, learner) {
  const services = await launchApp(learner);
  await pressControls('Read', 'Paste article');
  await typeText('Title', 'My text');
  await typeText('Text', body);
  return services;
}

async function pasteArticle(body = BODY, learner = {}) {
  const services = await openEditor(body, learner);
  await pressControls('Save');
  return services;
}

function tapWord(text) {
  return pressElement(screen.getByText(text));
}

test('acceptance 8: tapping a word of a pasted article opens its definition', async () => {
  await pasteArticle();
  await tapWord('garden');
  expect(screen.getByText(fullWordBank.getWord('garden-noun').definition)).toBeOnTheScreen();
});

test('acceptance 8: a deleted article disappears from “My articles”', async () => {
  await pasteArticle();
  await pressControls('Back', /^My text/, 'Edit article', 'Delete article', 'Delete');
  expect(screen.getByText('My articles')).toBeOnTheScreen();
  expect(screen.queryByText('My text')).toBeNull();
});

describe('in the editor', () => {
  test('whitespace does not count toward the minimum length', async () => {
    await openEditor('a '.repeat(49));
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('a 1 MB paste is truncated with a warning', async () => {
    await openEditor('word '.repeat(200_000));
    expect(screen.getByText('5,000 / 5,000')).toBeOnTheScreen();
    expect(screen.getByText(/too long/)).toBeOnTheScreen();
  });

  test('cancelling the discard dialog keeps the text', async () => {
    await openEditor(BODY);
    await pressControls('Close', 'Cancel');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue(BODY);
  });

  test('the text is stored exactly as pasted', async () => {
    const body = `\uFEFF<b>e\uFB03cient</b> govern-\r\nment\u00A0${BODY} `;
    const services = await pasteArticle(body);
    expect([...(await readStoredRecords(services)).articles.values()]).toMatchObject([{ body }]);
  });

  test('an edit is shown in the reader', async () => {
    await pasteArticle();
    await pressControls('Edit article');
    await typeText('Text', BODY.replace('bread', 'cheese'));
    await pressControls('Save');
    expect(screen.getByText('cheese')).toBeOnTheScreen();
  });
});

describe('in the word sheet', () => {
  test('a phrase is offered before the tapped word', async () => {
    await pasteArticle();
    await tapWord('gave');
    expect(screen.getByRole('heading', { name: 'give up' })).toBeOnTheScreen();
  });

  test('a word outside the bank is spoken without a request to the server', async () => {
    const { deviceVoice, audioClient } = await pasteArticle();
    await tapWord('Mariko');
    await pressControls('Listen');
    expect(deviceVoice.utterances).toMatchObject([{ text: 'Mariko' }]);
    expect(audioClient.requestedKeys).toEqual([]);
  });

  test('“Add to review” adds a free word', async () => {
    const services = await pasteArticle();
    await tapWord('garden');
    await pressControls('Add to review');
    expect([...(await readStoredRecords(services)).cards.keys()]).toEqual(['garden-noun']);
  });

  test('“Add to review” on a locked word opens Unlock', async () => {
    await pasteArticle();
    await tapWord('menu');
    await pressControls('Add to review');
    expect(screen.getByText('Unlock every step')).toBeOnTheScreen();
  });
});

describe('during playback of a pasted article', () => {
  let services;

  beforeEach(async () => {
    services = await pasteArticle();
    await pressControls('Play');
  });

  test('the spoken word is highlighted', () => {
    expect(screen.getByTestId('highlighted-word')).toHaveTextContent('gave');
  });

  test('nothing is sent to the server', () => {
    expect(services.audioClient.requestedKeys).toEqual([]);
  });

  test('Play after Pause resumes at the current sentence', async () => {
    await advanceTime(2000);
    await pressControls('Pause', 'Play');
    expect(services.deviceVoice.utterances.at(-1).text).toMatch(/^She opened/);
  });

  test('a new speed applies at once', async () => {
    await pressControls('Speed: 1.0×');
    expect(services.deviceVoice.utterances.at(-1).rate).toBe(0.75);
  });

  test('leaving the screen stops it', async () => {
    await pressControls('Edit article');
    await advanceTime(5000);
    expect(services.deviceVoice.utterances).toHaveLength(1);
  });
});

test('a curated quiz saves its result to the list', async () => {
  await launchApp({ settings: { studyLevel: 'A1' } });
  await pressControls('Read');
  await tapWord(curatedArticle.title);
  await pressControls('Take quiz');
  for (const { options, answerIndex } of curatedArticle.questions)
    await pressControls(options[answerIndex], 'Continue');
  await pressControls('Done');
  expect(screen.getByText(/quiz 5\/5/)).toBeOnTheScreen();
});

test('a B1 article opens Unlock while locked', async () => {
  await launchApp();
  await pressControls('Read', /, Locked$/);
  expect(screen.getByText('Unlock every step')).toBeOnTheScreen();
});

test('a pasted article’s quiz opens Unlock while locked', async () => {
  await pasteArticle();
  await pressControls('Take quiz');
  expect(screen.getByText('Unlock every step')).toBeOnTheScreen();
});

test('a text with too few words explains its shorter quiz', async () => {
  await pasteArticle('It is in the garden. '.repeat(5), { isUnlocked: true });
  await pressControls('Take quiz');
  expect(screen.getByText('This text has enough words for only 1 question.')).toBeOnTheScreen();
});
