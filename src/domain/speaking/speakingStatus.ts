const BLOCKED_STATUSES = ['askable', 'denied', 'offline', 'unavailable'] as const;

/** The states of a speaking card in which the learner cannot record. */
export type BlockedStatus = (typeof BLOCKED_STATUSES)[number];
/** The states of a speaking card that show the microphone button. */
export type RecorderStatus =
  'ready' | 'recording' | 'processing' | 'silence' | 'interrupted' | 'tooShort';
export type SpeakingStatus = BlockedStatus | RecorderStatus;

export function isBlockedStatus(status: SpeakingStatus): status is BlockedStatus {
  return BLOCKED_STATUSES.some((blockedStatus) => blockedStatus === status);
}
