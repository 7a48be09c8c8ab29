import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '../../components/core/Button';
import { GradientHeader } from '../../components/core/GradientHeader';
import { HeroBanner } from '../../components/core/HeroBanner';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { BenefitList } from '../../components/unlock/BenefitList';
import { PurchaseNotice } from '../../components/unlock/PurchaseNotice';
import { useAppStores } from '../../hooks/useAppStores';
import { useProduct, usePurchase } from '../../hooks/usePurchase';
import { useIsUnlocked } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routeTypes';

function PurchaseButtons(): ReactElement {
  const { t } = useLingui();
  const { product, reloadProduct } = useProduct();
  const { activeOperation, lastStatus, runOperation } = usePurchase();
  const status = lastStatus ?? (product === null ? 'unavailable' : null);
  const price = product?.price;
  return (
    <>
      {status && <PurchaseNotice status={status} />}
      {product === null ? (
        <Button icon="refresh" label={t`Retry`} onPress={reloadProduct} />
      ) : (
        <Button
          label={price === undefined ? t`Getting the price…` : t`Unlock for ${price}`}
          isBusy={price === undefined || activeOperation === 'buyUnlock'}
          onPress={() => void runOperation('buyUnlock')}
        />
      )}
      <Button
        variant="plain"
        label={t`Restore purchase`}
        isBusy={activeOperation === 'restorePurchase'}
        onPress={() => void runOperation('restorePurchase')}
      />
    </>
  );
}

export function UnlockScreen({ navigation }: RootScreenProps<'Unlock'>): ReactElement {
  const { t } = useLingui();
  const { wordBank } = useAppStores();
  const isUnlocked = useIsUnlocked();
  return (
    <ScrollScreen
      header={
        <GradientHeader onBack={navigation.goBack}>
          <HeroBanner
            isRaised
            title={isUnlocked ? t`Every step is open` : t`Unlock every step`}
            subtitle={
              isUnlocked
                ? t`Everything is unlocked. Thank you!`
                : t`Pay once. No subscription, no ads, no account.`
            }
          />
        </GradientHeader>
      }
      footer={
        isUnlocked ? (
          <Button label={t`Continue`} onPress={navigation.goBack} />
        ) : (
          <PurchaseButtons />
        )
      }
    >
      <BenefitList wordCount={wordBank.listWordIds({}).length} />
    </ScrollScreen>
  );
}
