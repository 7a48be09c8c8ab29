import type { Billing, BillingResult } from '../../src/services/billing';

export const PURCHASE_OUTCOMES = [
  'purchased',
  'failed',
  'cancelled',
  'pending',
  'unavailable',
] as const;
export const TEST_PURCHASE: BillingResult = {
  status: 'purchased',
  purchaseId: 'test-purchase',
  purchasedAt: '2027-01-01T00:00:00.000Z',
};

interface FakeBilling extends Billing {
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  /** What the store account owns. */
  ownership: BillingResult;
  confirmedPurchaseIds: string[];
  /** Simulates an approval or a refund. */
  changeOwnership(ownership: BillingResult): void;
}

export function createFakeBilling(
  purchaseOutcome: FakeBilling['purchaseOutcome'] = 'purchased',
): FakeBilling {
  const listeners = new Set<() => void>();
  const isAvailable = (): boolean => billing.purchaseOutcome !== 'unavailable';
  const checkOwnership = async (): Promise<BillingResult> =>
    isAvailable() ? billing.ownership : { status: 'unavailable' };

  const billing: FakeBilling = {
    purchaseOutcome,
    ownership: { status: 'notOwned', isConfirmed: false },
    confirmedPurchaseIds: [],
    checkOwnership,
    restore: checkOwnership,
    getProduct: async () => (isAvailable() ? { price: '$9.99' } : null),
    async buy() {
      if (billing.purchaseOutcome !== 'purchased') return { status: billing.purchaseOutcome };
      billing.ownership = TEST_PURCHASE;
      return TEST_PURCHASE;
    },
    async confirmDelivery(purchaseId) {
      billing.confirmedPurchaseIds.push(purchaseId);
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changeOwnership(ownership) {
      billing.ownership = ownership;
      listeners.forEach((listener) => listener());
    },
  };
  return billing;
}
