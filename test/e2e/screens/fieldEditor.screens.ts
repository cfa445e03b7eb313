import { expect, test } from '../support/fixtures';

test('field editor', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await app.tap('Edit MODE');
  await page.getByRole('textbox', { name: 'Reset value' }).fill('0x9');
  await captureScreen('field-edit');
  await page.getByRole('radio', { name: 'Gold' }).scrollIntoViewIfNeeded();
  expect((await page.getByRole('radio', { name: 'Gold' }).boundingBox()).width).toBeGreaterThanOrEqual(44);
  await captureScreen('field-colors');
  await app.tap(/^Access/);
  await expect(page.getByRole('button', { name: /^Read only/ })).toBeInViewport({ ratio: 1 });
  await captureScreen('field-access');
});

test('field editor errors', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await app.tap('Add field');
  await page.getByRole('textbox', { name: 'Name' }).fill('mode');
  await app.tap('Increase MSB');
  await captureScreen('field-errors');
  await app.tap('Close');
  await captureScreen('field-discard');
});

test('choice errors', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await app.tap('Edit MODE');
  await page.getByRole('textbox', { name: 'Choice 2 hex value' }).fill('0b11');
  await app.tap('Add choice');
  await app.tap('Save');
  await page.getByText('Number format').scrollIntoViewIfNeeded();
  await captureScreen('field-choice-errors');
});

test('number format', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Thermal status');
  await app.tap('Edit TEMP');
  await app.tap('Number format');
  await page.getByText('Value = raw').scrollIntoViewIfNeeded();
  await captureScreen('field-number-format');
  await app.tap('Delete field');
  await captureScreen('field-deleted');
});

test('diagnostics', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Timer control');
  await app.tap(/^Diagnostics/);
  await captureScreen('diagnostics');
  await app.tap(/^Overlap/);
  await captureScreen('diagnostics-overlap');
});

test('diagnostics without issues', async ({ app, captureScreen }) => {
  await app.open('sample');
  await app.tap('Power control');
  await app.tap('Diagnostics');
  await captureScreen('diagnostics-clean');
});

test('field editor with long numbers', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Page table entry');
  await app.tap('Edit FRAME');
  await page.getByRole('textbox', { name: 'Reset value' }).fill('0xFFFFFFFFFF');
  await captureScreen('field-long-reset');
  await app.tap('Number format');
  await page.getByRole('textbox', { name: 'Fraction bits' }).fill('12');
  await page.getByRole('textbox', { name: 'Unit' }).fill('V');
  await captureScreen('field-long-scale');
  await app.tap(/^Save/);
  await app.tap(/^FRAME value/);
  await captureScreen('field-long-value');
});

test('256 choices', async ({ app, page, captureScreen }) => {
  await app.open('sample=large');
  await app.tap(/^Longest names/);
  await app.tap(/^SOURCE\w* value/);
  await captureScreen('workbench-256-choices');
  await app.tap('Close');
  await app.tap(/^Edit SOURCE/);
  await page.getByText('Show all 256 choices').scrollIntoViewIfNeeded();
  await captureScreen('field-256-choices');
});
