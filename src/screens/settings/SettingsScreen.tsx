import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { Dialog } from '../../components/core/Dialog';
import { GradientHeader } from '../../components/core/GradientHeader';
import { IconTile } from '../../components/core/IconTile';
import { ListRow } from '../../components/core/ListRow';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { PurchaseNotice } from '../../components/unlock/PurchaseNotice';
import { useAppStores } from '../../hooks/useAppStores';
import { usePurchase } from '../../hooks/usePurchase';
import { HOME_STATE, type RootScreenProps } from '../../navigation/routeTypes';
import { DataSettings } from './DataSettings';
import { LanguageSettings } from './LanguageSettings';
import { ReminderSettings } from './ReminderSettings';
import { SpeechSettings } from './SpeechSettings';
import { StudySettings } from './StudySettings';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useLingui();
  const { actions, sync } = useAppStores();
  const purchase = usePurchase();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function resetProgress(): void {
    setIsConfirmingReset(false);
    actions.resetProgress();
    void sync.requestSync();
    navigation.reset(HOME_STATE);
  }

  return (
    <ScrollScreen
      isHeaderPinned
      header={<GradientHeader title={t`Settings`} onBack={navigation.goBack} />}
    >
      <SectionHeading title={t`Language`} />
      <LanguageSettings />
      <SectionHeading title={t`Study`} />
      <StudySettings />
      <SpeechSettings />
      <ReminderSettings />
      <SectionHeading title={t`Your data`} />
      <DataSettings />
      <RowGroup>
        <ListRow
          title={t`Restore purchase`}
          subtitle={purchase.activeOperation ? t`Checking…` : undefined}
          leading={<IconTile icon="bag-check" color="B2" />}
          onPress={() => void purchase.runOperation('restorePurchase')}
        />
      </RowGroup>
      {purchase.lastStatus && <PurchaseNotice status={purchase.lastStatus} />}
      <RowGroup>
        <ListRow
          title={t`About and privacy`}
          leading={<IconTile icon="shield-checkmark" color="A1" />}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          title={t`Reset progress`}
          titleColor="error"
          leading={<IconTile icon="trash" color="error" />}
          onPress={() => setIsConfirmingReset(true)}
        />
      </RowGroup>
      {isConfirmingReset && (
        <Dialog
          icon="trash"
          title={t`Reset your progress?`}
          message={t`This deletes your reviews, streak and results on all your devices. Your articles, settings and purchase stay.`}
          destructiveAction={{ label: t`Reset`, onPress: resetProgress }}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </ScrollScreen>
  );
}
