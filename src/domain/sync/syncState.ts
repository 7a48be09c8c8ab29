export type SyncFailure = 'unreachable' | 'refused' | 'overQuota' | 'newerVersion';

export type SyncOutcome =
  | { status: 'synced'; omittedArticleCount: number }
  | { status: 'failed'; cause: SyncFailure }
  | { status: 'paused' };

export type SyncState = SyncOutcome | { status: 'unsupported' } | { status: 'syncing' };
