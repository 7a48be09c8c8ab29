import type { Purchase, PurchaseStatus } from '../domain/entitlement/entitlement';
import type { Unsubscribe } from './device';

export interface Product {
  /** Formatted by the store in the learner's currency. */
  price: string;
}

export type BillingResult =
  | ({ status: 'purchased' } & Purchase)
  /** `isConfirmed` is false where the store may be answering from an incomplete offline cache. */
  | { status: 'notOwned'; isConfirmed: boolean }
  | { status: Exclude<PurchaseStatus, 'purchased' | 'notOwned'> };

export interface Billing {
  /** Resolves to null when the store is unavailable. */
  getProduct(): Promise<Product | null>;
  buy(): Promise<BillingResult>;
  /** May prompt for the store account, so only the Restore button calls it. */
  restore(): Promise<BillingResult>;
  /** Reads the current ownership without a prompt. */
  checkOwnership(): Promise<BillingResult>;
  /** Tells the store that the entitlement is saved. Google refunds after 3 days without it. */
  confirmDelivery(purchaseId: string): Promise<void>;
  /** Reports approvals, refunds and purchases on other devices. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
