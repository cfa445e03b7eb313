import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, safeAreaInsets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
  'large-text': {
    viewport: { width: 360, height: 780 },
    safeAreaInsets: { top: 24, bottom: 24 },
    fontScale: 1.5,
  },
};

export default defineConfig({
  globalSetup: './support/servePreview.ts',
  outputDir: '../../build/e2e',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.e2e.ts', use: DEVICES.phone },
    { name: 'latency', testMatch: '*.latency.ts', use: DEVICES.phone },
    ...Object.entries(DEVICES).map(([deviceName, device]) => ({
      name: `screens-${deviceName}`,
      testMatch: '*.screens.ts',
      grep: deviceName === 'phone' ? undefined : /@main/,
      use: { ...device, deviceName, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    })),
  ],
});
