import { screen } from '@testing-library/react-native';

import { pressControls, renderApp, restartApp } from '../support/appDriver';
import { createTestServices } from '../support/createTestServices';

test('the phone’s language is preselected', async () => {
  const services = createTestServices();
  services.device.languageTags = ['en-TH', 'th-TH'];
  await renderApp(services);
  expect(screen.getByRole('radio', { name: 'ไทย' })).toBeChecked();
});

test('choosing a level leads to Study at that level', async () => {
  await renderApp();
  await pressControls('Français', 'Choose a level myself', 'A2 · Elementary', 'Study at A2');
  expect(screen.getByRole('checkbox', { name: 'A2' })).toBeChecked();
});

test('onboarding does not return after a restart', async () => {
  const services = await renderApp();
  await pressControls('Choose a level myself', 'Study at A1');
  await restartApp(services);
  expect(screen.getByLabelText('Learn new')).toBeOnTheScreen();
});
