import { generateNoiseLog, generateSensorLog } from '../../dev/samples/sampleTraces';
import { expect, test } from './support/fixtures';
import { openTool } from './support/openProjectTool';
import { openTraceScreen, pickLog } from './support/openTrace';

const FAULTY_LOG = generateSensorLog(100_000, 73_412);
const FAULT_ROW_NAME = 'Line 73412, 0x1F0B, OVF 1';
const READ_TIMEOUT_MS = 120_000;

/** Resolves once the log has been read, decoded and listed, which takes longer than a tap may wait. */
async function openLog({ app, page }, text, projectName = 'Thermal status', query = 'sample') {
  await openTraceScreen(app, projectName, query);
  await pickLog(app, text);
  await page.getByRole('button', { name: /^Line 1,/ }).waitFor({ timeout: READ_TIMEOUT_MS });
}

function getLane(page, fieldName) {
  return page.getByRole('img', { name: new RegExp(`^${fieldName}\\b`) });
}

async function getVisibleLines(page) {
  const text = await page.getByLabel(/^Showing lines/).textContent();
  const [firstLine, lastLine] = text.split('–').map(Number);
  return { firstLine, lineCount: lastLine - firstLine + 1 };
}

test('a tap near a one-sample pulse in 100,000 lines finds its line', async ({ app, page }) => {
  await openLog({ app, page }, FAULTY_LOG);

  const lane = getLane(page, 'OVF');
  const pulsePattern = /H(\d+)V0/;
  await expect(lane.locator('path')).toHaveAttribute('d', pulsePattern);
  const [, pulseX] = pulsePattern.exec(await lane.locator('path').getAttribute('d'));
  await lane.tap({ position: { x: Number(pulseX) + 9, y: 26 } });
  await expect(page.getByText('line 73412 · 734.110')).toBeVisible();
  await expect(page.getByRole('button', { name: FAULT_ROW_NAME })).toBeInViewport();
});

test('the list scrolls to the cursor when the screen is opened again', async ({ app, page, touch }) => {
  await openLog({ app, page }, '0x1D84\n0x1D89\n'.repeat(250));
  const lastRow = page.getByRole('button', { name: /^Line 500,/ });
  await touch.dragBy(getLane(page, 'STATE'), { x: 175 });
  await lastRow.waitFor();

  await app.tap('Back');
  await openTool(app, 'Trace');

  await expect(lastRow).toBeInViewport();
});

test('a filter finds the one faulty sample in 100,000 lines and exports it', async ({ app, page }) => {
  await openLog({ app, page }, FAULTY_LOG);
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
  await openLog({ app, page }, FAULTY_LOG);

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
  await openLog({ app, page }, '0x1D84\n0x1D89\n'.repeat(500_000));
  await touch.dragBy(getLane(page, 'STATE'), { x: 175 });

  await expect(page.getByRole('button', { name: /^Line 1000000,/ })).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Line / }).count()).toBeLessThan(60);
});

test('a vertical drag scrolls through 64 lanes, of which few are mounted', async ({ app, page, touch }) => {
  await openLog({ app, page }, generateNoiseLog(1_000, 64), '64 flags', 'sample=large');

  await touch.dragBy(getLane(page, 'FIELD_59'), { y: -250 });

  await expect(getLane(page, 'FIELD_63')).toHaveCount(0);
  expect(await page.getByRole('img', { name: /^FIELD_/ }).count()).toBeLessThan(16);
});
