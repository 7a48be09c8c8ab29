import { useEffect, useState } from 'react';

import { resolveInterfaceLocale } from '../domain/settings/deviceLanguage';
import type { InterfaceLocale } from '../domain/settings/settings';
import { useAppStores } from './useAppStores';
import { useSetting } from './useRecords';

export function useInterfaceLocale(): InterfaceLocale {
  const { device } = useAppStores().services;
  const [languageTags, setLanguageTags] = useState(() => device.getLanguageTags());
  // Android changes the system language without restarting the app.
  useEffect(
    () => device.subscribeToForeground(() => setLanguageTags(device.getLanguageTags())),
    [device],
  );
  return resolveInterfaceLocale(useSetting('interfaceLanguage'), languageTags);
}
