import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ArticleLibrary } from '../domain/reading/articleLibrary';
import type { WordBank } from '../domain/words/wordBank';
import { createPlayback, type Playback } from '../services/playback';
import type { Services } from '../services/services';
import { type ArticleActions, createArticleActions } from './articleActions';
import { type BackupActions, createBackupActions } from './backupActions';
import { createPurchaseActions, type PurchaseActions } from './purchaseActions';
import { openRecordStore, type RecordStore } from './recordStore';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createStudyActions, type StudyActions } from './studyActions';
import { createSyncController, type SyncController } from './syncController';
import { createWordActions, type WordActions } from './wordActions';

interface AppContent {
  wordBank: WordBank;
  library: ArticleLibrary;
}

export interface AppStores extends AppContent {
  services: Services;
  records: RecordStore;
  /** The time that counts and due dates on screen refer to. */
  time: StoreApi<{ now: Date }>;
  sync: SyncController;
  playback: Playback;
  actions: StudyActions &
    WordActions &
    SettingsActions &
    ArticleActions &
    PurchaseActions &
    BackupActions;
}

export async function openAppStores(services: Services, content: AppContent): Promise<AppStores> {
  const records = await openRecordStore(services.keyValueStore);
  return {
    ...content,
    services,
    records,
    time: createStore(() => ({ now: services.clock.getNow() })),
    sync: createSyncController(records, services.syncStore),
    playback: createPlayback(services),
    actions: {
      ...createStudyActions(records, services),
      ...createWordActions(records, services.clock),
      ...createSettingsActions(records, services.clock),
      ...createArticleActions(records, content.wordBank, services),
      ...createPurchaseActions(records, services),
      ...createBackupActions(records, services),
    },
  };
}
