import { fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import {
  advanceTime,
  launchApp,
  pressControls,
  readStoredRecords,
  restartApp,
  typeText,
} from '../support/appDriver';
import { createTestCard } from '../support/cardFixtures';
import { answerCards, answerCorrectly, firstSessionWords } from '../support/quizDriver';

const [firstWord] = firstSessionWords;

test.each(['wt', 'dw', 'blank', 'arrange', 'listen'])(
  'a completed %s session is stored across a restart',
  async (quizMode) => {
    const services = await launchApp({ settings: { quizMode } });
    await pressControls('Learn new');
    await answerCards(services, 10);
    await restartApp(services);
    expect(screen.getByLabelText('Daily goal: 10 of 10 new words')).toBeOnTheScreen();
  },
);

test('acceptance 2: a missed card at 3 days is due in 10 minutes with one more lapse', async () => {
  const card = createTestCard({ intervalDays: 3, lapses: 1 });
  const services = await launchApp({
    prepare: ({ records }) => records.commitChanges({ cards: [card] }),
  });
  await pressControls('Review due');
  const expectedDueAt = addMinutes(new Date(), 10).toISOString();
  await pressControls('I don’t know');
  const { cards } = await readStoredRecords(services);
  expect(cards.get(card.wordId)).toMatchObject({ dueAt: expectedDueAt, lapses: 2 });
});

test('acceptance 10: an offline Fill Blank session shows its summary and stores its reviews', async () => {
  const services = await launchApp();
  services.billing.purchaseOutcome = 'unavailable';
  await pressControls('Fill blank', 'Learn new');
  await answerCards(services, 10);
  expect(screen.getByLabelText('10 of 10 correct')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).cards.size).toBe(10);
});

test('the feedback panel teaches the missed word', async () => {
  await launchApp();
  await pressControls('Learn new', 'I don’t know');
  expect(
    screen.getByText(`${firstWord.headword} · ${firstWord.translations.es}`),
  ).toBeOnTheScreen();
});

test('each answer plays the haptic of its result', async () => {
  const services = await launchApp();
  await pressControls('Learn new', 'I don’t know', 'Continue');
  await answerCorrectly(services);
  expect(services.device.haptics).toEqual([false, true]);
});

test('a double tap on Continue does not answer the next card', async () => {
  await launchApp();
  await pressControls('Learn new', 'I don’t know');
  fireEvent.press(screen.getByLabelText('Continue'));
  await pressControls('I don’t know');
  expect(screen.queryByText('Not quite')).toBeNull();
});

test('leaving midway keeps the answers given', async () => {
  const services = await launchApp();
  await pressControls('Learn new');
  await answerCards(services, 2);
  await pressControls('Close');
  expect((await readStoredRecords(services)).cards.size).toBe(2);
});

test('the summary starts a practice of the missed words', async () => {
  const services = await launchApp();
  await pressControls('Learn new', 'I don’t know', 'Continue');
  await answerCards(services, 9);
  await pressControls('Practice 1 missed word');
  expect(screen.getByTestId('headword')).toHaveTextContent(firstWord.headword);
});

test('“I can’t listen now” continues with the same word in a text mode', async () => {
  await launchApp({ settings: { quizMode: 'listen' } });
  await pressControls('Learn new', 'I can’t listen now');
  expect(screen.getByTestId('headword')).toHaveTextContent(firstWord.headword);
});

test('a session prefetches the audio of its ten words', async () => {
  const services = await launchApp();
  services.audioClient.behavior = 'ok';
  await pressControls('Learn new');
  expect(services.audioCache.clips.size).toBe(10);
});

test('Undo lets a mistaken tap be answered again without a lapse', async () => {
  const services = await launchApp();
  await pressControls('Learn new', 'I don’t know', 'Undo');
  await answerCorrectly(services);
  expect((await readStoredRecords(services)).cards.get(firstWord.id)).toMatchObject({
    lapses: 0,
    intervalDays: 1,
  });
});

test('“I already know this” masters a new card', async () => {
  const services = await launchApp();
  await pressControls('Learn new', 'I already know this');
  expect((await readStoredRecords(services)).cards.get(firstWord.id).state).toBe('mastered');
});

test('“I already know this” does not count toward the daily goal', async () => {
  await launchApp();
  await pressControls('Learn new', 'I already know this', 'Close');
  expect(screen.getByLabelText('Daily goal: 0 of 10 new words')).toBeOnTheScreen();
});

describe('with typed answers', () => {
  async function submitTypedAnswer(text) {
    await launchApp({ settings: { quizMode: 'blank', typedAnswers: true } });
    await pressControls('Learn new');
    await typeText(/^Your answer/, text);
    await pressControls('Check');
    await advanceTime();
  }

  test('the headword is accepted in any case', async () => {
    await submitTypedAnswer(` ${firstWord.headword.toUpperCase()} `);
    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  test('a mistake shows the character diff', async () => {
    await submitTypedAnswer(firstWord.headword.slice(1));
    expect(screen.getByTestId('diff-miss')).toHaveTextContent(firstWord.headword[0]);
  });
});

test('Listening without any voice says so', async () => {
  const services = await launchApp({ settings: { quizMode: 'listen' } });
  services.deviceVoice.isAvailable = false;
  await pressControls('Learn new');
  expect(screen.getByText(/No English voice is available/)).toBeOnTheScreen();
});
