import {
  createEntitlement,
  type Purchase,
  type PurchaseStatus,
} from '../domain/entitlement/entitlement';
import type { BillingResult } from '../services/billing';
import type { Services } from '../services/services';
import type { RecordStore } from './recordStore';
import { selectIsUnlocked } from './selectors';

export interface PurchaseActions {
  buyUnlock(): Promise<PurchaseStatus>;
  restorePurchase(): Promise<PurchaseStatus>;
  /** Applies an approval, refund or purchase that happened outside the app. */
  refreshEntitlement(): Promise<void>;
}

export function createPurchaseActions(
  records: RecordStore,
  { billing, clock }: Pick<Services, 'billing' | 'clock'>,
): PurchaseActions {
  const isUnlocked = (): boolean => selectIsUnlocked(records.state.getState());

  function saveEntitlement(purchase: Purchase | null): Promise<boolean> {
    return records.commitChanges({ entitlements: [createEntitlement(purchase, clock.getNow())] });
  }

  async function applyResult(result: BillingResult): Promise<PurchaseStatus> {
    if (result.status === 'purchased') {
      const isSaved = await saveEntitlement(result);
      if (isSaved) await billing.confirmDelivery(result.purchaseId);
    } else if (result.status === 'notOwned' && result.isConfirmed && isUnlocked()) {
      await saveEntitlement(null);
    }
    return result.status;
  }

  return {
    buyUnlock: async () => applyResult(await billing.buy()),

    async restorePurchase() {
      const status = await applyResult(await billing.restore());
      // The stored entitlement holds when the store gives no definite answer.
      return isUnlocked() ? 'purchased' : status;
    },

    async refreshEntitlement() {
      const wasUnlocked = isUnlocked();
      const result = await billing.checkOwnership();
      // An answer from before a purchase that has completed meanwhile is stale.
      if (isUnlocked() === wasUnlocked) await applyResult(result);
    },
  };
}
