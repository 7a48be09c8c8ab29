import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../services/device';

/** Ignores `status`, which Android 13+ reports as denied before the first prompt too. */
export function getPermissionState({
  granted,
  canAskAgain,
}: Pick<PermissionResponse, 'granted' | 'canAskAgain'>): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}
