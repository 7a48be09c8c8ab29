import { setPlatform } from '../../test/support/setPlatform';
import { createStoreBilling } from './storeBilling';

const createTransactions = (state) => [{ purchaseId: 'token', purchaseTimeMs: 0, state }];
const rejectCall = () => Promise.reject(new Error('native error'));

test('a completed purchase has its id and time', async () => {
  const billing = createStoreBilling({
    purchaseProduct: async () => ({
      outcome: 'completed',
      transactions: createTransactions('purchased'),
    }),
  });
  expect(await billing.buy()).toEqual({
    status: 'purchased',
    purchaseId: 'token',
    purchasedAt: '1970-01-01T00:00:00.000Z',
  });
});

test.each([
  ['completed', 'pending', 'pending'],
  ['completed', 'unverified', 'failed'],
  ['alreadyOwned', 'purchased', 'purchased'],
  ['cancelled', 'purchased', 'cancelled'],
])('the outcome %s with a %s transaction is %s', async (outcome, state, expectedStatus) => {
  const transactions = createTransactions(state);
  const billing = createStoreBilling({
    purchaseProduct: async () => ({ outcome, transactions }),
    queryTransactions: async () => transactions,
  });
  expect((await billing.buy()).status).toBe(expectedStatus);
});

test('a purchase that throws has failed', async () => {
  expect(await createStoreBilling({ purchaseProduct: rejectCall }).buy()).toEqual({
    status: 'failed',
  });
});

test.each([
  ['android', [], true],
  ['ios', [], false],
  ['ios', createTransactions('revoked'), true],
])(
  'on %s, the transactions %j give isConfirmed=%s',
  async (operatingSystem, transactions, isConfirmed) => {
    setPlatform(operatingSystem);
    expect(
      await createStoreBilling({ queryTransactions: async () => transactions }).checkOwnership(),
    ).toEqual({ status: 'notOwned', isConfirmed });
  },
);

test('a failed query is not a refund', async () => {
  expect(await createStoreBilling({ queryTransactions: rejectCall }).checkOwnership()).toEqual({
    status: 'unavailable',
  });
});

test('restore reads the entitlements even if the account sync throws', async () => {
  const billing = createStoreBilling({
    synchronizeAccount: rejectCall,
    queryTransactions: async () => createTransactions('purchased'),
  });
  expect((await billing.restore()).status).toBe('purchased');
});

test('confirming a delivery finishes its transaction', async () => {
  const finishTransaction = jest.fn().mockResolvedValue();
  await createStoreBilling({ finishTransaction }).confirmDelivery('token');
  expect(finishTransaction).toHaveBeenCalledWith('token');
});
