import { test } from '../support/fixtures';

test('workbench', { tag: '@main' }, async ({ app, page, touch, captureScreen }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await captureScreen('workbench');
  await app.tap('Back');
  await app.tap('Thermal status');
  await touch.drag(
    page.getByRole('switch', { name: 'Bit 3,' }),
    page.getByRole('switch', { name: 'Bit 2,' }),
  );
  await captureScreen('workbench-selection');
});

test('keypad', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Page table entry');
  await captureScreen('workbench-64-bit');
  await app.tap(/^Edit hex value/);
  await captureScreen('workbench-keypad');
});

test('keypad errors', async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Thermal status');
  await app.tap(/^Edit hex value/);
  await app.setClipboardText('0b11');
  await app.tap('Paste');
  await captureScreen('workbench-keypad-ambiguous');
  await app.tap('DEC', 'radio');
  for (const digit of '65536') await app.tap(digit);
  await captureScreen('workbench-keypad-overflow');
});

test('workbench sheets', async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await app.tap('Select MODE');
  await captureScreen('workbench-field-selected');
  await app.tap(/^PRIORITY value/);
  await captureScreen('workbench-field-value');
  await app.tap('Close');
  await app.tap('More');
  await captureScreen('workbench-more');
  await app.tap('Select bits');
  await captureScreen('workbench-select-bits');
  await app.tap('Close');
  await app.tap('More');
  await app.tap('Save as template');
  await captureScreen('workbench-save-template');
});

test('overlap and unassigned selection', async ({ app, page, touch, captureScreen }) => {
  await app.open('sample');
  await app.tap('Timer control');
  await touch.drag(
    page.getByRole('switch', { name: 'Bit 3,' }),
    page.getByRole('switch', { name: 'Bit 2,' }),
  );
  await captureScreen('workbench-overlap');
});

test('scaled value and zoom', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Thermal status');
  await app.tap('Zoom in');
  await captureScreen('workbench-zoomed');
  await app.tap(/^TEMP value/);
  await page.getByRole('textbox', { name: 'Scaled value' }).fill('21.7');
  await captureScreen('workbench-scaled-value');
});

test('blank project and template', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.tap('Create project');
  await page.getByRole('textbox', { name: 'Name' }).fill('UART status');
  await app.tap('Create project');
  await captureScreen('workbench-blank');
  await app.tap('Back');
  await app.tap('Templates', 'tab');
  await app.tap('DMA');
  await app.tap('Duplicate to edit');
  await captureScreen('workbench-template');
});

test('settings', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Actions for DMA control');
  await app.tap('Project settings');
  await captureScreen('settings');
  await app.tap('16 bits', 'radio');
  await captureScreen('settings-width-blocked');
});

for (const [query, stateName] of [
  ['Longest names', 'longest-names'],
  ['64 flags', '64-flags'],
  ['Widest field', 'widest-field'],
]) {
  test(`worst data: ${query}`, { tag: '@main' }, async ({ app, page, captureScreen }) => {
    await app.open('sample=large');
    await page.getByRole('searchbox').fill(query);
    await app.tap(new RegExp(`^${query}`));
    await captureScreen(`workbench-${stateName}`);
    await app.tap(/^Edit [A-Z_]/);
    await captureScreen(`field-${stateName}`);
  });
}
