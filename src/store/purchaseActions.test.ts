import { createFakeBilling, TEST_PURCHASE } from '../../test/fakes/fakeBilling';
import { getRecords, openTestStores } from '../../test/support/openTestStores';
import { selectIsUnlocked } from './selectors';

test.each(['failed', 'cancelled', 'pending', 'unavailable'])(
  'a %s purchase leaves the app locked',
  async (outcome) => {
    const stores = await openTestStores({ billing: createFakeBilling(outcome) });
    await stores.actions.buyUnlock();
    expect(selectIsUnlocked(getRecords(stores))).toBe(false);
  },
);

test.each([
  [Infinity, ['test-purchase']],
  [0, []],
])(
  'with a storage capacity of %d, the confirmed deliveries are %j',
  async (capacity, expectedIds) => {
    const { actions, services } = await openTestStores();
    services.keyValueStore.capacity = capacity;
    await actions.buyUnlock();
    expect(services.billing.confirmedPurchaseIds).toEqual(expectedIds);
  },
);

test('restore unlocks a reinstalled app', async () => {
  const stores = await openTestStores();
  stores.services.billing.ownership = TEST_PURCHASE;
  await stores.actions.restorePurchase();
  expect(selectIsUnlocked(getRecords(stores))).toBe(true);
});

test('restore accepts the stored entitlement while the store is unavailable', async () => {
  const { actions, services } = await openTestStores();
  await actions.buyUnlock();
  services.billing.purchaseOutcome = 'unavailable';
  expect(await actions.restorePurchase()).toBe('purchased');
});

test.each([
  ['a refund locks the app', { status: 'notOwned', isConfirmed: true }, false],
  ['an unconfirmed empty list keeps the unlock', { status: 'notOwned', isConfirmed: false }, true],
  ['a store error keeps the unlock', { status: 'unavailable' }, true],
])('%s', async (_description, ownership, isUnlocked) => {
  const stores = await openTestStores();
  await stores.actions.buyUnlock();
  stores.services.billing.ownership = ownership;
  await stores.actions.refreshEntitlement();
  expect(selectIsUnlocked(getRecords(stores))).toBe(isUnlocked);
});
