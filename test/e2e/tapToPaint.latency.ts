import path from 'node:path';

import { build } from 'esbuild';
import sumBy from 'lodash/sumBy';

import { expect, test } from './support/fixtures';
import { measureScriptTime } from './support/measureScriptTime';

/** Selects each reported part of a tap by the type of the DOM event that a script handled. */
const EVENT_TYPE_PATTERNS = {
  'Whole tap': /^/,
  'Press handler, store and render': /^click$/,
  'Pointer events': /^(pointer(enter|down|up|leave)|lostpointercapture)$/,
};

function formatPercentile(durationsMs, percentile) {
  const sortedDurations = [...durationsMs].sort((first, second) => first - second);
  return `${sortedDurations[Math.ceil((sortedDurations.length * percentile) / 100) - 1].toFixed(1)} ms`;
}

function printPercentiles(samples) {
  for (const [partName, pattern] of Object.entries(EVENT_TYPE_PATTERNS)) {
    const durationsMs = samples.map((scripts) =>
      sumBy(scripts, ({ eventType, durationMs }) => (pattern.test(eventType) ? durationMs : 0)),
    );
    console.log(
      `${partName}: median ${formatPercentile(durationsMs, 50)}, 95th percentile ${formatPercentile(durationsMs, 95)}`,
    );
  }
}

async function openBaselinePage(page) {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'support/baselinePage.tsx')],
    bundle: true,
    minify: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    define: { global: 'globalThis' },
  });
  await page.setContent('<meta name="viewport" content="width=device-width"><div id="root"></div>');
  await page.addScriptTag({ content: outputFiles[0].text });
  await page.getByRole('switch').last().waitFor();
}

/** Raw touches keep Playwright's own scripts, which check each target, out of the trace. */
async function measureSwitchTaps(page, cdpSession, cpuSlowdown) {
  await cdpSession.send('Emulation.setCPUThrottlingRate', { rate: cpuSlowdown });
  const frames = await page
    .getByRole('switch')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
  const createTap = (frame) => () =>
    page.touchscreen.tap(frame.x + frame.width / 2, frame.y + frame.height / 2);
  return measureScriptTime(page, frames.map(createTap));
}

for (const cpuSlowdown of [1, 4]) {
  test(`64 flags among 1,000 projects, CPU slowed ${cpuSlowdown}×`, async ({ app, page, cdpSession }) => {
    await app.open('sample=large');
    await app.tap('64 flags');
    await page.getByRole('button', { name: 'Edit FIELD_0' }).waitFor();

    const samples = await measureSwitchTaps(page, cdpSession, cpuSlowdown);

    // The project starts at 0x9E3779B97F4A7C15, and every bit has been inverted.
    await expect(page.getByText(String(0x61c8864680b583ean))).toBeVisible();
    printPercentiles(samples);
  });

  test(`baseline of 64 bare switches, CPU slowed ${cpuSlowdown}×`, async ({ page, cdpSession }) => {
    await openBaselinePage(page);

    const samples = await measureSwitchTaps(page, cdpSession, cpuSlowdown);

    await expect(page.getByRole('switch', { checked: true })).toHaveCount(64);
    printPercentiles(samples);
  });
}
