import { test } from './screenshotTest';

test('settings', async ({ driver }) => {
  await driver.openScenario({ learner: 'active' });
  await driver.pressControls('Profile', 'Settings');
  await driver.captureScreen('settings');
  await driver.pressControls('Show meanings in');
  await driver.captureScreen('settings-language');
  await driver.pressControls('Close', 'Daily reminder');
  await driver.findControl('Time').scrollIntoViewIfNeeded();
  await driver.captureScreen('settings-reminder');
  await driver.pressControls('Save a backup');
  await driver.captureScreen('settings-backup');
  await driver.pressControls('OK', 'Reset progress');
  await driver.captureScreen('settings-reset');
  await driver.pressControls('Cancel', 'About and privacy');
  await driver.captureScreen('settings-about');
  await driver.scrollToEnd();
  await driver.captureScreen('settings-about-end');
});

test('settings failures', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'free', notifications: 'blocked', sync: 'refused' });
  await driver.pressControls('Profile', 'Settings', 'Restore purchase');
  await driver.scrollToEnd();
  await driver.captureScreen('settings-failures');
  const fileChooser = page.waitForEvent('filechooser');
  await driver.pressControls('Import a backup');
  await (
    await fileChooser
  ).setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') });
  await driver.captureScreen('settings-backup-refused');
});

test('unlock', async ({ driver }) => {
  for (const purchase of ['unavailable', 'failed', 'pending', 'purchased'] as const) {
    await driver.openScenario({ learner: 'free', purchase });
    await driver.pressControls('Profile', 'Unlock everything');
    if (purchase === 'purchased') await driver.captureScreen('unlock');
    if (purchase !== 'unavailable') await driver.pressControls('Unlock for {price}');
    await driver.captureScreen(`unlock-${purchase}`);
  }
});
