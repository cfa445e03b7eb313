import { generateNoiseLog, generateSensorLog } from '../../dev/samples/sampleTraces';
import { expect, test } from './support/fixtures';
import { openTraceScreen, pickLog } from './support/openTrace';

const FAULTY_LOG = generateSensorLog(100_000, 73_412);
const FAULT_ROW_NAME = 'Line 73412, 0x1F0B, OVF 1';

function getLane(page, fieldName) {
  return page.getByRole('img', { name: new RegExp(`^${fieldName}\\b`) });
}

async function getVisibleLines(page) {
  const text = await page.getByLabel(/^Showing lines/).textContent();
  const [firstLine, lastLine] = text.split('–').map(Number);
  return { firstLine, lineCount: lastLine - firstLine + 1 };
}

test('a tap near a one-sample pulse in 100,000 lines finds its line and applies it', async ({
  app,
  page,
}) => {
  await openTraceScreen(app, 'Thermal status');
  await pickLog(app, FAULTY_LOG);

  const lane = getLane(page, 'OVF');
  const [, pulseX] = /H(\d+)V0/.exec(await lane.locator('path').getAttribute('d'));
  await lane.tap({ position: { x: Number(pulseX) + 9, y: 26 } });
  await expect(page.getByText('line 73412 · 734.110')).toBeVisible();
  await expect(page.getByRole('button', { name: FAULT_ROW_NAME })).toBeInViewport();

  await app.tap('Apply to canvas');
  await app.tap('Back');
  await expect(page.getByRole('switch', { name: 'Bit 1, OVF' })).toBeChecked();

  await app.tap('More');
  await app.tap('Trace');
  await expect(page.getByRole('button', { name: FAULT_ROW_NAME })).toBeInViewport();
});

test('a filter finds the one faulty sample in 100,000 lines and exports it', async ({ app, page }) => {
  await openTraceScreen(app, 'Thermal status');
  await pickLog(app, FAULTY_LOG);
  await app.tap('Filter');
  await app.tap('Field, TEMP');
  await app.tap('OVF', 'radio');
  await app.tap('Equal to', 'radio');
  await app.tap('Choose value');
  await app.tap('Set', 'radio');
  const rows = page.getByRole('button', { name: /^Line / });
  await expect(rows).toHaveCount(1);
  await expect(rows).toHaveAccessibleName(FAULT_ROW_NAME);

  await app.tap('Export CSV');
  await app.tap('1 listed', 'radio');
  const { text } = await app.receiveFile(() => app.tap('Share'));
  expect(text.split('\r\n')[1]).toBe('73412,73412,734.110,0x1F0B,496,31,2,DONE,1,1,');
});

test('a pinch zooms, and a drag then pans', async ({ app, page, touch }) => {
  await openTraceScreen(app, 'Thermal status');
  await pickLog(app, FAULTY_LOG);

  await touch.pinch(getLane(page, 'TEMP'), 3);
  await expect.poll(async () => (await getVisibleLines(page)).lineCount).toBeLessThan(60_000);
  const { firstLine } = await getVisibleLines(page);
  expect(firstLine).toBeGreaterThan(15_000);

  await touch.dragBy(getLane(page, 'TEMP'), { x: -100 });
  await expect.poll(async () => (await getVisibleLines(page)).firstLine).toBeGreaterThan(firstLine + 5_000);
});

test('the list follows a cursor drag to the last of 1,000,000 samples with few rows mounted', async ({
  app,
  page,
  touch,
}) => {
  await openTraceScreen(app, 'Thermal status');
  await pickLog(app, '0x1D84\n0x1D89\n'.repeat(500_000));
  await page.getByRole('button', { name: /^Line 1,/ }).waitFor({ timeout: 90_000 });
  await touch.dragBy(getLane(page, 'STATE'), { x: 175 });

  await expect(page.getByRole('button', { name: /^Line 1000000,/ })).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Line / }).count()).toBeLessThan(60);
});

test('a vertical drag scrolls through 64 lanes, of which few are mounted', async ({ app, page, touch }) => {
  await openTraceScreen(app, '64 flags', 'sample=large');
  await pickLog(app, generateNoiseLog(1_000, 64));
  const lanes = page.getByRole('img', { name: /^FIELD_/ });
  const lastLaneName = await lanes.last().getAttribute('aria-label');

  await touch.dragBy(lanes.nth(4), { y: -250 });
  await expect(lanes.last()).not.toHaveAttribute('aria-label', lastLaneName);
  expect(await lanes.count()).toBeLessThan(16);
});
