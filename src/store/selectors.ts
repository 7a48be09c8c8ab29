import type { RecordMaps } from '../domain/records/records';

export function selectIsUnlocked({ entitlements }: RecordMaps): boolean {
  return entitlements.get('unlock')?.unlocked ?? false;
}

/** Onboarding ends with the choice of a level, on this device or on a synced one. */
export function selectIsOnboarded({ settings }: RecordMaps): boolean {
  return settings.has('studyLevel');
}
