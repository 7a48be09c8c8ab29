import { expect, test as baseTest } from '@playwright/test';

/** Fails a test whose page logs a console error or throws. */
export const test = baseTest.extend({
  allowedError: [null, { option: true }],
  page: async ({ page, allowedError }, provideFixture) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provideFixture(page);
    expect(errors.filter((error) => !allowedError?.test(error))).toEqual([]);
  },
});

export function findControl(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

export async function pressControls(page, ...labels) {
  for (const label of labels) await findControl(page, label).click();
}
