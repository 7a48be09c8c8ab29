import { openTestStores } from '../../test/support/openTestStores';
import { createSessionStore } from './sessionStore';

test('a double tap records one answer', async () => {
  const stores = await openTestStores();
  const { submitResponse } = createSessionStore(
    stores,
    { kind: 'practice', wordIds: ['garden-noun', 'beach-noun'] },
    'dw',
  ).getState();
  submitResponse({ kind: 'choice', optionIndex: 0 });
  submitResponse({ kind: 'choice', optionIndex: 1 });
  expect((await stores.records.storageReader.readTable('answers')).size).toBe(1);
});
