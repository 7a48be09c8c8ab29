export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Asks for a directory. Resolves to false if the learner cancels; rejects if the write fails. */
  saveFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null if the learner cancels. */
  pickFile(): Promise<PickedFile | null>;
}
