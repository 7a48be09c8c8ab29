import { Directory, File } from 'expo-file-system';

import type { BackupFiles } from '../services/backupFiles';

export const backupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    // The directory picker rejects when the learner cancels it.
    const directory = await Directory.pickDirectoryAsync().catch(() => null);
    // `File.create` throws on an Android content URI; `createFile` does not.
    directory?.createFile(fileName, 'application/json').write(text);
    return directory !== null;
  },

  async pickFile() {
    // Providers report JSON under several media types, so the content is validated instead.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
