import { Platform } from 'react-native';

import type { StoreBillingModule, StoreTransaction } from '../../modules/store-billing';
import type { Billing, BillingResult } from '../services/billing';

const UNLOCK_PRODUCT_ID = 'app.wordstair.unlock';

function interpretTransactions(transactions: readonly StoreTransaction[]): BillingResult {
  const findTransaction = (state: StoreTransaction['state']): StoreTransaction | undefined =>
    transactions.find((transaction) => transaction.state === state);
  const purchase = findTransaction('purchased');
  if (purchase) {
    return {
      status: 'purchased',
      purchaseId: purchase.purchaseId,
      purchasedAt: new Date(purchase.purchaseTimeMs).toISOString(),
    };
  }
  if (findTransaction('pending')) return { status: 'pending' };
  if (findTransaction('unverified')) return { status: 'failed' };
  // Google Play drops a refunded purchase from its list. An empty StoreKit list proves nothing.
  return {
    status: 'notOwned',
    isConfirmed: Platform.OS === 'android' || findTransaction('revoked') !== undefined,
  };
}

export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  function checkOwnership(): Promise<BillingResult> {
    return nativeModule
      .queryTransactions(UNLOCK_PRODUCT_ID)
      .then(interpretTransactions, () => ({ status: 'unavailable' }));
  }

  async function purchaseUnlock(): Promise<BillingResult> {
    const { outcome, transactions } = await nativeModule.purchaseProduct(UNLOCK_PRODUCT_ID);
    if (outcome === 'completed') return interpretTransactions(transactions);
    return outcome === 'alreadyOwned' ? checkOwnership() : { status: outcome };
  }

  return {
    checkOwnership,
    buy: () => purchaseUnlock().catch(() => ({ status: 'failed' })),

    async getProduct() {
      const price = await nativeModule.getPrice(UNLOCK_PRODUCT_ID).catch(() => null);
      return price === null ? null : { price };
    },

    async restore() {
      // StoreKit rejects when offline too, and its local entitlements are still worth reading.
      const isSynchronized = await nativeModule.synchronizeAccount().then(
        () => true,
        () => false,
      );
      const result = await checkOwnership();
      return result.status === 'notOwned' && !isSynchronized ? { status: 'unavailable' } : result;
    },

    // The ownership check on each foreground repeats a confirmation that failed.
    confirmDelivery: (purchaseId) =>
      nativeModule.finishTransaction(purchaseId).catch(() => undefined),

    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onTransactionsChanged', listener);
      return () => subscription.remove();
    },
  };
}
