import { lightFormat } from 'date-fns/lightFormat';

import { createRecordLists, type RecordMaps } from '../domain/records/records';
import {
  type BackupOutcome,
  MAXIMUM_BACKUP_BYTES,
  parseBackup,
  selectRestoredRecords,
  serializeBackup,
} from '../domain/sync/backup';
import type { Services } from '../services/services';
import type { RecordStore } from './recordStore';

/** Each action resolves to null if the learner cancels the file picker. */
export interface BackupActions {
  exportBackup(): Promise<BackupOutcome | null>;
  importBackup(): Promise<BackupOutcome | null>;
}

export function createBackupActions(
  records: RecordStore,
  { backupFiles, clock }: Pick<Services, 'backupFiles' | 'clock'>,
): BackupActions {
  async function readAllRecords(): Promise<RecordMaps> {
    const answers = await records.storageReader.readTable('answers');
    const attempts = await records.storageReader.readTable('attempts');
    return { ...records.state.getState(), answers, attempts };
  }

  async function writeBackupFile(): Promise<BackupOutcome | null> {
    const now = clock.getNow();
    const allRecords = await readAllRecords();
    const text = serializeBackup(
      createRecordLists((type) => [...allRecords[type].values()]),
      now,
    );
    const isSaved = await backupFiles.saveFile(
      `wordstair-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.json`,
      text,
    );
    return isSaved ? 'exported' : null;
  }

  async function mergeBackupFile(): Promise<BackupOutcome | null> {
    const file = await backupFiles.pickFile();
    if (!file) return null;
    if (file.byteCount > MAXIMUM_BACKUP_BYTES) return 'tooLarge';
    const backup = parseBackup(await file.readText());
    if (typeof backup === 'string') return backup;
    const isSaved = await records.commitChanges(
      selectRestoredRecords(records.state.getState(), backup, clock.getNow()),
    );
    return isSaved ? 'imported' : 'writeFailed';
  }

  return {
    exportBackup: () => writeBackupFile().catch(() => 'writeFailed'),
    importBackup: () => mergeBackupFile().catch(() => 'readFailed'),
  };
}
