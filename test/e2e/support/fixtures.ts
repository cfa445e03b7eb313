import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { auditPage } from './auditPage';
import { createAppDriver } from './createAppDriver';
import { createTouch } from './createTouch';
import { emulateFontScale } from './emulateFontScale';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../../build/screenshots');

/** react-native-web logs this for every listener of Android's back button. */
const IGNORED_CONSOLE_ERROR = 'BackHandler is not supported on web';

export { expect };

export const test = baseTest.extend({
  deviceName: ['phone', { option: true }],
  safeAreaInsets: [{}, { option: true }],
  fontScale: [1, { option: true }],

  cdpSession: async ({ page, context }, use) => use(await context.newCDPSession(page)),

  touch: ({ page, cdpSession }, use) => use(createTouch(page, cdpSession)),

  /** Audits the current state. A violation fails the test without stopping it. */
  auditScreen: ({ page }, use) =>
    use(async (stateName = 'current state') => {
      expect.soft(await auditPage(page), `Audit of ${stateName}`).toEqual([]);
    }),

  /** Fails the test on a console error, and audits the state in which the test ends. */
  app: async ({ page, cdpSession, safeAreaInsets, fontScale, auditScreen }, use, testInfo) => {
    const consoleErrors = [];
    page.on('pageerror', (error) => consoleErrors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().includes(IGNORED_CONSOLE_ERROR)) {
        consoleErrors.push(message.text());
      }
    });
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    if (fontScale !== 1) await emulateFontScale(page, fontScale);

    await use(createAppDriver(page));

    if (testInfo.project.name === 'e2e' && testInfo.errors.length === 0) await auditScreen('the final state');
    expect(consoleErrors, 'Console errors').toEqual([]);
  },

  /** Audits the current state and writes it to `<device>/<stateName>.<theme>.png`, in both themes. */
  captureScreen: ({ page, deviceName, auditScreen }, use) =>
    use(async (stateName) => {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await auditScreen(`${stateName}, ${colorScheme}`);
        const fileName = `${stateName}.${colorScheme}.png`;
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, deviceName, fileName) });
      }
    }),
});
