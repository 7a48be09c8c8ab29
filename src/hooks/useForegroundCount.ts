import { useEffect, useState } from 'react';

import { useAppStores } from './useAppStores';

/** Counts returns to the foreground. An effect that depends on it runs again after each. */
export function useForegroundCount(): number {
  const { device } = useAppStores().services;
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(
    () =>
      device.subscribeToForeground((isForeground) => {
        if (isForeground) setForegroundCount((count) => count + 1);
      }),
    [device],
  );
  return foregroundCount;
}
