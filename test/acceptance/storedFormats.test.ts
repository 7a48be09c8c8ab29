import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import backupVersion1 from '../fixtures/backup-v1.json';
import storageVersion1 from '../fixtures/storage-v1.json';
import syncVersion1 from '../fixtures/sync-v1.json';
import { openTestStores } from '../support/openTestStores';
import { openSyncedDevices } from '../support/syncedDevices';

// The fixtures hold the same learner in each released format. Add a fixture; never edit one.
const SYNCED_RECORDS = {
  settings: [
    { id: 'examPlan', value: { target: 'B2', examDate: '2027-06-01' } },
    { id: 'lang', value: 'th' },
  ],
  articles: [{ title: 'บันทึก', body: 'A text that the learner pasted.', isDeleted: false }],
  cards: [
    {
      wordId: 'garden-noun',
      state: 'learning',
      easeFactor: 2.3,
      lapses: 1,
      dueAt: '2027-01-09T17:10:00.000Z',
    },
  ],
  dailyStats: [
    {
      date: '2027-01-09',
      answers: 1,
      newWords: 1,
      reviews: 0,
      speakingAttempts: 1,
      speakingScoreSum: 91,
    },
  ],
  testResults: [
    {
      kind: 'placement',
      level: 'B1',
      durationSec: 140,
      levelScores: [{ level: 'B1', correct: 20, total: 25 }],
    },
  ],
  articleQuizResults: [{ correct: 4, total: 5 }],
  attempts: [{ target: 'We eat rice.', recognized: 'we eat lice', score: 91 }],
};
const BACKED_UP_RECORDS = {
  ...SYNCED_RECORDS,
  answers: [{ wordId: 'garden-noun', mode: 'blank', correct: false }],
};
const STORED_RECORDS = {
  ...BACKED_UP_RECORDS,
  entitlements: [{ unlocked: true }],
  resets: [{ updatedAt: '2027-01-09T17:00:00.000Z' }],
};

async function expectRecords({ records }, expectedRecords) {
  for (const [type, expected] of Object.entries(expectedRecords)) {
    expect([...(await records.storageReader.readTable(type)).values()]).toMatchObject(expected);
  }
}

test('app storage of version 1 opens, with its unfinished journal', async () => {
  const stores = await openTestStores({
    keyValueStore: createMemoryKeyValueStore(Object.entries(storageVersion1)),
  });
  await expectRecords(stores, STORED_RECORDS);
});

test('a backup file of version 1 imports', async () => {
  const stores = await openTestStores();
  stores.services.backupFiles.file = { text: JSON.stringify(backupVersion1) };
  await stores.actions.importBackup();
  await expectRecords(stores, BACKED_UP_RECORDS);
});

test('a sync payload of version 1 merges', async () => {
  const { cloud, devices } = await openSyncedDevices(1);
  Object.entries(syncVersion1).forEach(([key, value]) => cloud.values.set(key, value));
  await devices[0].sync.requestSync();
  await expectRecords(devices[0], SYNCED_RECORDS);
});
