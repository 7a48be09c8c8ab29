import { test } from './screenshotTest';

const HOLD = { delay: 600 };

test('speaking attempt', async ({ driver, page }) => {
  await driver.openScenario({ learner: 'free', mode: 'speak', speech: 'mistake' });
  await driver.pressControls('Learn new');
  await driver.captureScreen('speaking-permission');
  await driver.pressControls('Allow microphone', 'Listen');
  await driver.captureScreen('speaking-playing');
  await driver.findControl('Record').hover();
  await page.mouse.down();
  await page.getByTestId('waveform-sample').nth(20).waitFor();
  await driver.captureScreen('speaking-recording');
  await page.mouse.up();
  await driver.captureScreen('speaking-result');
});

test('perfect attempt', async ({ driver }) => {
  await driver.openScenario({ learner: 'free', mode: 'speak', microphone: 'granted' });
  await driver.pressControls('Learn new', 'Listen');
  await driver.findControl('Record').click({ delay: 80 });
  await driver.captureScreen('speaking-too-short');
  await driver.findControl('Record').click(HOLD);
  await driver.captureScreen('speaking-perfect');
});

test('speaking failures', async ({ driver }) => {
  for (const speech of ['denied', 'offline', 'silence', 'interrupted']) {
    await driver.openScenario({ learner: 'free', mode: 'speak', microphone: 'granted', speech });
    await driver.pressControls('Learn new');
    await driver.findControl('Record').click(HOLD);
    await driver.captureScreen(`speaking-${speech}`);
  }
});
