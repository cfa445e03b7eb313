import sumBy from 'lodash/sumBy';

import { expect, test } from './support/fixtures';
import { measureScriptTime } from './support/measureScriptTime';

/** Selects each reported part of a tap by the type of the DOM event that a script handled. */
const EVENT_TYPE_PATTERNS = {
  'Whole tap': /^/,
  'Press handler, store and render': /^click$/,
  'Pointer events (Gesture Handler)': /^(pointer(enter|down|up|leave)|lostpointercapture)$/,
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

for (const cpuSlowdown of [1, 4]) {
  test(`a tap on each of 64 flags among 1,000 projects, CPU slowed ${cpuSlowdown}×`, async ({
    app,
    page,
    cdpSession,
  }) => {
    await app.open('sample=large');
    await app.tap('64 flags');
    await page.getByRole('button', { name: 'Edit FIELD_0' }).waitFor();
    await cdpSession.send('Emulation.setCPUThrottlingRate', { rate: cpuSlowdown });

    // Raw touches keep Playwright's own scripts, which check each target, out of the trace.
    const cells = await page
      .getByRole('switch')
      .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
    const samples = await measureScriptTime(
      page,
      cells.map(
        ({ x, y, width, height }) =>
          () =>
            page.touchscreen.tap(x + width / 2, y + height / 2),
      ),
    );

    // The project starts at 0x9E3779B97F4A7C15, and every bit has been inverted.
    await expect(page.getByText(String(0x61c8864680b583ean))).toBeVisible();
    printPercentiles(samples);
  });
}
