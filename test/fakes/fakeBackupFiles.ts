import type { BackupFiles } from '../../src/services/backupFiles';

interface FakeBackupFiles extends BackupFiles {
  /** The last saved file, which is also the one that the picker returns. */
  file: { text: string; byteCount?: number } | null;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const backupFiles: FakeBackupFiles = {
    file: null,
    async saveFile(_fileName, text) {
      backupFiles.file = { text };
      return true;
    },
    async pickFile() {
      const { file } = backupFiles;
      return (
        file && { byteCount: file.byteCount ?? file.text.length, readText: async () => file.text }
      );
    },
  };
  return backupFiles;
}
