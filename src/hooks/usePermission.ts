import { useEffect, useState } from 'react';

import type { PermissionState } from '../services/device';
import { useForegroundCount } from './useForegroundCount';

interface PermissionSource {
  getPermission(): Promise<PermissionState>;
}

/** Reads a permission now and on each return from the system settings. It is undefined until known. */
export function usePermission(
  source: PermissionSource,
): [PermissionState | undefined, (permission: PermissionState) => void] {
  const [permission, setPermission] = useState<PermissionState>();
  const foregroundCount = useForegroundCount();
  useEffect(() => {
    void source.getPermission().then(setPermission);
  }, [source, foregroundCount]);
  return [permission, setPermission];
}
