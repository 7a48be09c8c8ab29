import { act, fireEvent, screen } from '@testing-library/react-native';

import { scoreSpeech } from '../../src/domain/speaking/scoreSpeech';
import {
  advanceTime,
  launchApp,
  pressControls,
  readStoredRecords,
  returnToForeground,
} from '../support/appDriver';
import { openTestStores } from '../support/openTestStores';
import { firstSessionWords, holdMicrophone, repeatSentence } from '../support/quizDriver';

const [firstWord] = firstSessionWords;
const sentence = firstWord.examples[1];

async function startSpeaking(permission = 'granted') {
  const services = await launchApp({ settings: { quizMode: 'speak' } });
  services.speechRecognizer.permission = permission;
  await pressControls('Learn new');
  return services;
}

async function openStoredAttempt(target, recognized) {
  const { score } = scoreSpeech(target, recognized);
  await launchApp({
    prepare: ({ actions }) => actions.recordSpeakingAttempt({ target, recognized, score }),
  });
  await pressControls('Progress', 'Speaking Progress', /Score: \d+ of 100$/);
}

test('acceptance 5: an exact reading scores 100 in green, with Next and Retry on the card', async () => {
  await repeatSentence(await startSpeaking());
  expect(screen.getByLabelText('Score: 100 of 100')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^diff-/).map(({ props }) => props.testID)).toEqual(['diff-match']);
  expect(screen.getAllByLabelText(/^(Next|Retry)$/)).toHaveLength(2);
});

test('acceptance 6: “it costs five dollars” scores 100 against “It costs $5”', async () => {
  await openStoredAttempt('It costs $5', 'it costs five dollars');
  expect(screen.getByLabelText('Score: 100 of 100')).toBeOnTheScreen();
});

test('acceptance 7: a denied microphone shows the enable prompt', async () => {
  await startSpeaking('blocked');
  expect(screen.getByText('Enable microphone')).toBeOnTheScreen();
});

test('a usual confusion shows its tip even on a pass', async () => {
  await openStoredAttempt('We eat rice with fish.', 'we eat lice with fish');
  expect(screen.getByText(/^For \/r\//)).toBeOnTheScreen();
});

test('the enable prompt opens the system settings', async () => {
  const { device } = await startSpeaking('blocked');
  await pressControls('Open Settings');
  expect(device.settingsOpenCount).toBe(1);
});

test('a permission granted in the system settings is noticed on return', async () => {
  const services = await startSpeaking('blocked');
  services.speechRecognizer.permission = 'granted';
  await returnToForeground(services);
  expect(screen.getByLabelText('Record')).toBeOnTheScreen();
});

test('allowing the microphone on first use shows the recorder', async () => {
  await startSpeaking('askable');
  await pressControls('Allow microphone');
  expect(screen.getByLabelText('Record')).toBeOnTheScreen();
});

test('Skip records nothing', async () => {
  const services = await startSpeaking('blocked');
  await pressControls('Skip');
  expect((await readStoredRecords(services)).dailyStats.size).toBe(0);
});

test.each([
  ['offline', 'Speaking needs a connection'],
  ['unavailable', 'Speaking needs a connection'],
  ['denied', 'Enable microphone'],
  ['silence', /didn’t hear anything/],
  ['interrupted', /was interrupted/],
])('the error %s shows its message', async (error, expectedMessage) => {
  await holdMicrophone(await startSpeaking(), { error });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('silence records no attempt', async () => {
  const services = await startSpeaking();
  await holdMicrophone(services, { error: 'silence' });
  expect((await readStoredRecords(services)).dailyStats.size).toBe(0);
});

test('a tap too short to record asks the learner to keep holding', async () => {
  await holdMicrophone(await startSpeaking(), { text: sentence }, 100);
  expect(screen.getByText(/Keep holding/)).toBeOnTheScreen();
});

test('the waveform shows the levels while recording', async () => {
  await startSpeaking();
  fireEvent(screen.getByLabelText('Record'), 'pressIn');
  await advanceTime(600);
  expect(screen.getAllByTestId('waveform-sample', { includeHiddenElements: true })).toHaveLength(
    10,
  );
});

test('leaving the app interrupts the recording', async () => {
  const { device } = await startSpeaking();
  fireEvent(screen.getByLabelText('Record'), 'pressIn');
  await act(async () => device.setForeground(false));
  expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
});

test('a screen-reader user starts and stops with two activations', async () => {
  const services = await startSpeaking();
  services.speechRecognizer.getResult = () => ({ text: sentence });
  for (const label of ['Record', 'Stop recording']) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction');
    await advanceTime();
  }
  expect(screen.getByLabelText('Score: 100 of 100')).toBeOnTheScreen();
});

test('Next grades the card once, by its best score', async () => {
  const services = await startSpeaking();
  await holdMicrophone(services, { text: sentence });
  await pressControls('Retry');
  await holdMicrophone(services, { text: 'no' });
  await pressControls('Next');
  const { records } = await openTestStores(services);
  expect([...(await records.storageReader.readTable('answers')).values()]).toMatchObject([
    { wordId: firstWord.id, correct: true },
  ]);
});
