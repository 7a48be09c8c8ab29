import { type ReactElement, useEffect, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { createDevServices } from './createDevServices';
import { readScenario } from './scenario';

const NOTCHED_PHONE_MINIMUM_HEIGHT = 800;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services>();
  const phoneInsets =
    useWindowDimensions().height >= NOTCHED_PHONE_MINIMUM_HEIGHT
      ? NOTCHED_PHONE_INSETS
      : SMALL_PHONE_INSETS;

  useEffect(() => {
    void readScenario().then(createDevServices).then(setServices);
  }, []);

  if (!services) return null;
  const app = <App services={services} />;
  return (
    <SafeAreaProvider>
      {Platform.OS === 'web' ? (
        <SafeAreaInsetsContext value={phoneInsets}>{app}</SafeAreaInsetsContext>
      ) : (
        app
      )}
    </SafeAreaProvider>
  );
}
