export type Unsubscribe = () => void;

/** `askable`: the system will show its prompt. `blocked`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface Clock {
  getNow(): Date;
}

export interface Device {
  appVersion: string;
  /** Identifies this installation in the synced daily stats. */
  getDeviceId(): string;
  createId(): string;
  /** The preferred languages as BCP 47 tags, best first. */
  getLanguageTags(): string[];
  openSystemSettings(): void;
  playAnswerHaptic(isCorrect: boolean): void;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
