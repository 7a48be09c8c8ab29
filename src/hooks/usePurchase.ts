import { useEffect, useState } from 'react';

import type { PurchaseStatus } from '../domain/entitlement/entitlement';
import type { Product } from '../services/billing';
import { useAppStores } from './useAppStores';

type PurchaseOperation = 'buyUnlock' | 'restorePurchase';

interface PurchaseFlow {
  activeOperation: PurchaseOperation | null;
  lastStatus: PurchaseStatus | null;
  runOperation: (operation: PurchaseOperation) => Promise<void>;
}

export function usePurchase(): PurchaseFlow {
  const { actions } = useAppStores();
  const [activeOperation, setActiveOperation] = useState<PurchaseOperation | null>(null);
  const [lastStatus, setLastStatus] = useState<PurchaseStatus | null>(null);

  async function runOperation(operation: PurchaseOperation): Promise<void> {
    if (activeOperation) return;
    setActiveOperation(operation);
    setLastStatus(null);
    setLastStatus(await actions[operation]());
    setActiveOperation(null);
  }

  return { activeOperation, lastStatus, runOperation };
}

/** `product` is undefined while it loads, and null if the store is unavailable. */
export function useProduct(): { product: Product | null | undefined; reloadProduct: () => void } {
  const { billing } = useAppStores().services;
  const [product, setProduct] = useState<Product | null>();
  useEffect(() => {
    if (product === undefined) void billing.getProduct().then(setProduct);
  }, [billing, product]);
  return { product, reloadProduct: () => setProduct(undefined) };
}
