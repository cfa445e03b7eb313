import { expect, test } from './support/fixtures';

const CPU_SLOWDOWN = 4;
const TAP_COUNT = 64;
const TAP_MARK = 'tap';
const SCRIPT_EVENT_NAMES = ['FunctionCall', 'RunMicrotasks'];

/** Returns the script CPU time in milliseconds from each tap's mark to the next. Nested events count once. */
function sumScriptDurations(traceEvents) {
  const { pid, tid } = traceEvents.find((event) => event.name === TAP_MARK);
  const mainThreadEvents = traceEvents.filter((event) => event.pid === pid && event.tid === tid);

  const durationsMs = [];
  let countedEndTime = 0;
  for (const { name, ts, dur, tdur = 0 } of mainThreadEvents.sort((first, second) => first.ts - second.ts)) {
    if (name === TAP_MARK) durationsMs.push(0);
    if (!SCRIPT_EVENT_NAMES.includes(name) || ts < countedEndTime || durationsMs.length === 0) continue;
    countedEndTime = ts + dur;
    durationsMs[durationsMs.length - 1] += tdur / 1_000;
  }
  return durationsMs;
}

function formatPercentile(durationsMs, percentile) {
  const sortedDurations = [...durationsMs].sort((first, second) => first - second);
  return `${sortedDurations[Math.ceil((sortedDurations.length * percentile) / 100) - 1].toFixed(1)} ms`;
}

test('script time of a tap on a bit, with 64 fields and 1,000 projects', async ({
  app,
  page,
  browser,
  cdpSession,
}) => {
  await app.open('sample=large');
  await app.tap('64 flags');
  await page.getByRole('switch').first().waitFor();
  await cdpSession.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

  // Raw touches keep Playwright's own scripts, which check each target, out of the trace.
  const cells = await page
    .getByRole('switch')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().toJSON()));
  await browser.startTracing(page, { categories: ['devtools.timeline', 'v8.execute', 'blink.user_timing'] });
  for (const { x, y, width, height } of cells) {
    await page.evaluate((markName) => void performance.mark(markName), TAP_MARK);
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  }
  const durationsMs = sumScriptDurations(JSON.parse(await browser.stopTracing()).traceEvents);

  expect(durationsMs).toHaveLength(TAP_COUNT);
  // The project starts at 0x9E3779B97F4A7C15, and every bit has been inverted.
  await expect(page.getByText(String(0x61c8864680b583ean))).toBeVisible();
  console.log(
    `Tap to paint, CPU slowed ${CPU_SLOWDOWN}×: median ${formatPercentile(durationsMs, 50)}, 95th percentile ${formatPercentile(durationsMs, 95)}`,
  );
});
