import { shallow } from 'zustand/vanilla/shallow';

import { findNextRefreshTime } from '../domain/review/dueTime';
import type { Unsubscribe } from '../services/device';
import type { AppStores } from './appStores';

const SYNC_DEBOUNCE_MS = 20_000;
const WRITE_RETRY_DELAY_MS = 5000;

/** Updates the displayed time at midnight, when a card becomes due, and on the foreground. */
function startTimeUpdates({
  time,
  records,
  services: { clock, device },
}: AppStores): Unsubscribe[] {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshTime(): void {
    const now = clock.getNow();
    time.setState({ now });
    clearTimeout(timer);
    timer = setTimeout(
      refreshTime,
      findNextRefreshTime(records.state.getState().cards, now).getTime() - now.getTime(),
    );
  }

  refreshTime();
  return [
    records.state.subscribe((state, previous) => {
      if (state.cards !== previous.cards || state.dailyStats !== previous.dailyStats) refreshTime();
    }),
    device.subscribeToForeground(refreshTime),
    () => clearTimeout(timer),
  ];
}

/** Syncs at launch, on entering or leaving the foreground, on a remote change, and after edits. */
function startSync({ sync, records, services: { device, syncStore } }: AppStores): Unsubscribe[] {
  if (!syncStore) return [];
  const requestSync = (): void => void sync.requestSync();
  let timer: ReturnType<typeof setTimeout> | undefined;

  requestSync();
  return [
    device.subscribeToForeground(requestSync),
    syncStore.subscribeToChanges((failure) => {
      if (failure) sync.state.setState({ status: 'failed', cause: failure }, true);
      else requestSync();
    }),
    records.state.subscribe((state, previous) => {
      if (shallow(state, previous)) return;
      clearTimeout(timer);
      timer = setTimeout(requestSync, SYNC_DEBOUNCE_MS);
    }),
    () => clearTimeout(timer),
  ];
}

function startWriteRetries({ records }: AppStores): Unsubscribe[] {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    clearTimeout(timer);
    if (records.status.getState().hasUnsavedChanges)
      timer = setTimeout(records.retryUnsavedChanges, WRITE_RETRY_DELAY_MS);
  }

  scheduleRetry();
  return [records.status.subscribe(scheduleRetry), () => clearTimeout(timer)];
}

function startEntitlementUpdates({
  actions,
  services: { billing, device },
}: AppStores): Unsubscribe[] {
  const refreshEntitlement = (): void => void actions.refreshEntitlement();
  refreshEntitlement();
  return [
    billing.subscribeToChanges(refreshEntitlement),
    device.subscribeToForeground((isForeground) => {
      if (isForeground) refreshEntitlement();
    }),
  ];
}

/** Starts the work that runs for as long as the app does. */
export function startBackgroundTasks(stores: AppStores): Unsubscribe {
  const subscriptions = [
    ...startTimeUpdates(stores),
    ...startSync(stores),
    ...startWriteRetries(stores),
    ...startEntitlementUpdates(stores),
    // A player that the system paused would otherwise resume on the next foreground.
    stores.services.device.subscribeToForeground((isForeground) => {
      if (!isForeground) stores.playback.stopAll();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
