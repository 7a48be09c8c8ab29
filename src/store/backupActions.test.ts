import { getRecords, openTestStores } from '../../test/support/openTestStores';
import { openSyncedDevices, syncSequentially } from '../../test/support/syncedDevices';

let phone, tablet, clock, articleId;

beforeEach(async () => {
  ({
    clock,
    devices: [phone, tablet],
  } = await openSyncedDevices(2));
  await phone.actions.buyUnlock();
  phone.actions.recordAnswer('garden-noun', 'wt', true);
  articleId = phone.actions.saveArticle({ title: 'ไทย "quoted"', body: 'Original' });
  await phone.actions.exportBackup();
  clock.advanceBy(1000);
});

async function importOnNewDevice(file) {
  const stores = await openTestStores();
  stores.services.backupFiles.file = file;
  return { outcome: await stores.actions.importBackup(), stores };
}

test('a backup does not carry the entitlement', async () => {
  const { stores } = await importOnNewDevice(phone.services.backupFiles.file);
  expect(getRecords(stores).entitlements.size).toBe(0);
});

test('progress imported after a reset survives a sync', async () => {
  phone.actions.resetProgress();
  await syncSequentially([phone, tablet]);
  await phone.actions.importBackup();
  await syncSequentially([phone, tablet]);
  expect(getRecords(tablet).cards.has('garden-noun')).toBe(true);
});

test('an old backup does not undo a later review', async () => {
  phone.actions.recordAnswer('garden-noun', 'wt', false);
  const { cards, dailyStats } = getRecords(phone);
  await phone.actions.importBackup();
  expect(getRecords(phone)).toMatchObject({ cards, dailyStats });
});

test('an old backup does not undo a later edit', async () => {
  phone.actions.saveArticle({ title: 'Title', body: 'Edited' }, articleId);
  await phone.actions.importBackup();
  expect(getRecords(phone).articles.get(articleId).body).toBe('Edited');
});

test('a backup restores a deleted article', async () => {
  phone.actions.deleteArticle(articleId);
  await phone.actions.importBackup();
  expect(getRecords(phone).articles.get(articleId).body).toBe('Original');
});

test('importing a backup duplicates no answer', async () => {
  await phone.actions.importBackup();
  expect((await phone.records.storageReader.readTable('answers')).size).toBe(1);
});

test('a backup that an editor saved with a byte order mark and CRLF is accepted', async () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(phone.services.backupFiles.file.text), null, 2).replaceAll('\n', '\r\n')}`;
  expect((await importOnNewDevice({ text })).outcome).toBe('imported');
});

test.each([
  ['an empty file', 'notBackup', () => ({ text: '' })],
  ['other JSON', 'notBackup', () => ({ text: '{"version":1}' })],
  ['a truncated file', 'damaged', (text) => ({ text: text.slice(0, -20) })],
  ['an invalid record', 'damaged', (text) => ({ text: text.replace(',2.5,', ',"easy",') })],
  [
    'a newer version',
    'newerVersion',
    (text) => ({ text: text.replace('"version":1', '"version":2') }),
  ],
  ['a file over 100 MB', 'tooLarge', (text) => ({ text, byteCount: 100_000_001 })],
])('%s is refused as %s and changes nothing', async (_description, expectedOutcome, createFile) => {
  const { outcome, stores } = await importOnNewDevice(
    createFile(phone.services.backupFiles.file.text),
  );
  expect({ outcome, storedValueCount: stores.services.keyValueStore.values.size }).toEqual({
    outcome: expectedOutcome,
    storedValueCount: 0,
  });
});

test('an import survives an earlier reset that has not synced yet', async () => {
  tablet.actions.resetProgress();
  clock.advanceBy(1000);
  await phone.actions.importBackup();
  await syncSequentially([tablet, phone]);
  expect(getRecords(phone).cards.has('garden-noun')).toBe(true);
});

test('counts from before and after a reset on one day add up after an import', async () => {
  phone.actions.resetProgress();
  phone.actions.recordAnswer('beach-noun', 'wt', true);
  await phone.actions.importBackup();
  expect([...getRecords(phone).dailyStats.values()]).toMatchObject([
    { newWords: 1 },
    { newWords: 1 },
  ]);
});

test('an old backup on another device does not undo “I already know this”', async () => {
  phone.actions.markWordsKnown(['garden-noun']);
  clock.advanceBy(1000);
  tablet.services.backupFiles.file = phone.services.backupFiles.file;
  await tablet.actions.importBackup();
  await syncSequentially([tablet, phone]);
  expect(getRecords(phone).cards.get('garden-noun').state).toBe('mastered');
});
