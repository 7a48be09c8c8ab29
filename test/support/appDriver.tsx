import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { createTestServices } from './createTestServices';
import { flushWrites, getRecords, openTestStores } from './openTestStores';

/** Longer than every animation and the double-tap guard. */
const SETTLE_MS = 400;
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function createAppElement(services) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

export async function renderApp(services = createTestServices()) {
  render(createAppElement(services));
  await advanceTime(0);
  await advanceTime();
  return services;
}

/** Returns services whose storage holds an onboarded learner. `prepare` receives the stores. */
export async function createLearner({
  settings = {},
  isUnlocked = false,
  services: overrides,
  prepare,
} = {}) {
  const services = createTestServices(overrides);
  const stores = await openTestStores(services);
  Object.entries({ studyLevel: 'B1', lang: 'es', ...settings }).forEach(([name, value]) =>
    stores.actions.updateSetting(name, value),
  );
  if (isUnlocked) await stores.actions.buyUnlock();
  await prepare?.(stores);
  await flushWrites(stores);
  return services;
}

export async function launchApp(learner) {
  return renderApp(await createLearner(learner));
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function readStoredRecords(services) {
  return getRecords(await openTestStores(services));
}

export async function returnToForeground(services) {
  await act(async () => services.device.setForeground(true));
  await advanceTime();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

/** Presses each control in turn. Of several with one label, the last is the frontmost. */
export async function pressControls(...labels) {
  for (const label of labels) await pressElement(screen.getAllByLabelText(label).at(-1));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
