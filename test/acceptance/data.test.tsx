import { render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { createFakeDevice } from '../fakes/fakeDevice';
import { createMemoryCloud } from '../fakes/memorySyncStore';
import {
  advanceTime,
  createAppElement,
  createLearner,
  launchApp,
  pressControls,
  pressElement,
  readStoredRecords,
  renderApp,
  returnToForeground,
} from '../support/appDriver';
import { createTestServices } from '../support/createTestServices';

const ONE_WORD_LEARNED = 'Daily goal: 1 of 10 new words';

test('two Apps that share a SyncStore show the same progress', async () => {
  const cloud = createMemoryCloud();
  const phoneServices = await createLearner({ services: { syncStore: cloud.connectDevice() } });
  const tabletServices = createTestServices({
    syncStore: cloud.connectDevice(),
    device: createFakeDevice('tablet'),
  });
  render(
    <>
      <View testID="phone">{createAppElement(phoneServices)}</View>
      <View testID="tablet">{createAppElement(tabletServices)}</View>
    </>,
  );
  await advanceTime(0);
  await advanceTime();
  for (const label of ['Learn new', 'I don’t know', 'Close']) {
    await pressElement(within(screen.getByTestId('phone')).getByLabelText(label));
  }
  expect(within(screen.getByTestId('tablet')).getByLabelText(ONE_WORD_LEARNED)).toBeOnTheScreen();
});

test('sync does not push while the feedback panel is open', async () => {
  const cloud = createMemoryCloud();
  const services = await launchApp({ services: { syncStore: cloud.connectDevice() } });
  await pressControls('Learn new', 'I don’t know');
  await returnToForeground(services);
  expect([...cloud.values.keys()]).toEqual(['settings.all']);
});

test.each([
  ['unreachable', /^Not synced, iCloud can’t be reached/],
  ['refused', /^Not synced, Sign in to iCloud/],
  ['overQuota', /^Not synced, .* is full/],
])('a sync that is %s shows its cause in Settings', async (pullFailure, expectedLabel) => {
  await launchApp({
    services: { syncStore: Object.assign(createMemoryCloud().connectDevice(), { pullFailure }) },
  });
  await pressControls('Profile', 'Settings');
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('after a backup and a reset', () => {
  beforeEach(async () => {
    await launchApp({ prepare: ({ actions }) => actions.recordAnswer('garden-noun', 'wt', true) });
    await pressControls('Profile', 'Settings', /^Save a backup/, 'OK', 'Reset progress', 'Reset');
  });

  test('the progress is gone', () => {
    expect(screen.getByLabelText('Daily goal: 0 of 10 new words')).toBeOnTheScreen();
  });

  test('importing the backup restores it', async () => {
    await pressControls('Profile', 'Settings', /^Import a backup/, 'OK', 'Back', 'Study');
    expect(screen.getByLabelText(ONE_WORD_LEARNED)).toBeOnTheScreen();
  });
});

test('a file that is not a backup is refused with its cause', async () => {
  const { backupFiles } = await launchApp();
  backupFiles.file = { text: 'word,meaning' };
  await pressControls('Profile', 'Settings', /^Import a backup/);
  expect(screen.getByText(/not a Wordstair backup/)).toBeOnTheScreen();
});

describe('after an answer on a full disk', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    services.keyValueStore.capacity = 0;
    await pressControls('Learn new', 'I don’t know');
  });

  test('the learner is told', () => {
    expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
  });

  test('the write is retried without a tap', async () => {
    services.keyValueStore.capacity = Infinity;
    await advanceTime(5000);
    expect((await readStoredRecords(services)).cards.size).toBe(1);
  });
});

test('with a corrupt shard, the app opens and tells the learner', async () => {
  const services = await createLearner();
  services.keyValueStore.values.set('cards/1/000', '{"version":1,"ro');
  await renderApp(services);
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('storage that fails to open can be retried', async () => {
  const services = await createLearner();
  jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(services);
  await pressControls('Retry');
  expect(screen.getByLabelText('Learn new')).toBeOnTheScreen();
});
