import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { IconTile } from '../../components/core/IconTile';
import { ListRow, type ListRowProps } from '../../components/core/ListRow';
import { RowGroup } from '../../components/core/RowGroup';
import { BackupDialog } from '../../components/settings/BackupDialog';
import { SyncStatusRow } from '../../components/settings/SyncStatusRow';
import type { BackupOutcome } from '../../domain/sync/backup';
import { useAppStores } from '../../hooks/useAppStores';
import { useColors } from '../../theme';

type BackupOperation = 'exportBackup' | 'importBackup';

export function DataSettings(): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { actions, sync } = useAppStores();
  const syncState = useStore(sync.state);
  const [activeOperation, setActiveOperation] = useState<BackupOperation | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);

  async function runOperation(operation: BackupOperation): Promise<void> {
    if (activeOperation) return;
    setActiveOperation(operation);
    setOutcome(await actions[operation]());
    setActiveOperation(null);
  }

  function getOperationProps(
    operation: BackupOperation,
  ): Pick<ListRowProps, 'trailing' | 'onPress'> {
    return {
      trailing:
        operation === activeOperation ? <ActivityIndicator color={colors.primary} /> : undefined,
      onPress: () => void runOperation(operation),
    };
  }

  return (
    <>
      <RowGroup>
        <SyncStatusRow state={syncState} onSync={() => void sync.requestSync()} />
        <ListRow
          {...getOperationProps('exportBackup')}
          title={t`Save a backup`}
          subtitle={t`One file with your progress and articles`}
          leading={<IconTile icon="download" color="A1" />}
        />
        <ListRow
          {...getOperationProps('importBackup')}
          title={t`Import a backup`}
          subtitle={t`Adds to what is on this phone`}
          leading={<IconTile icon="folder-open" color="A2" />}
        />
      </RowGroup>
      {outcome && <BackupDialog outcome={outcome} onClose={() => setOutcome(null)} />}
    </>
  );
}
