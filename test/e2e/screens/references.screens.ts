import { test } from '../support/fixtures';
import { createBlankProject, openProjectTool, openTool } from '../support/openProjectTool';

test('references', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'DMA control', 'References');
  await captureScreen('references');
  await app.tap(/^Changed mappings/, 'tab');
  await captureScreen('references-mappings');
  await app.tap('Inputs', 'tab');
  await app.tap('Update expected values of Transfer complete');
  await captureScreen('references-update');
  await app.tap('Cancel');
  await app.tap('Transfer complete, Fail');
  await captureScreen('references-sheet');
  await app.tap('Edit');
  await captureScreen('references-editor');
  await page.getByLabel('Name').fill('');
  await page.getByLabel('Expected COUNT').fill('5000');
  await app.tap('Save reference');
  await captureScreen('references-editor-errors');
});

test('first reference', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'Power control', 'References');
  await app.tap('Changed mappings', 'tab');
  await captureScreen('references-mappings-no-baseline');
  await app.tap('Inputs', 'tab');
  await captureScreen('references-empty');
  await app.tap('Add reference');
  await captureScreen('references-editor-new');
  await page.getByLabel('Name').fill('Deep sleep');
  await app.tap('Save reference');
  await app.tap('Recheck all');
  await captureScreen('references-rechecked');
  await app.tap('Changed mappings', 'tab');
  await captureScreen('references-mappings-unchanged');
});

test('reference deletion', async ({ app, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'DMA control', 'References');
  await app.tap('Transfer complete, Fail');
  await app.tap(/^Delete/);
  await captureScreen('references-delete');
});

test('references with the longest names', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample=large');
  await openProjectTool(app, /^Longest names/, 'References');
  await captureScreen('references-long');
  await app.tap(/^Capture.*Fail$/);
  await app.tap('Edit');
  await captureScreen('references-long-editor');
});

test('references after the register is narrowed', async ({ app, page, captureScreen }) => {
  await createBlankProject(app, page);
  await openTool(app, 'References');
  await app.tap('Add reference');
  await captureScreen('references-editor-no-fields');

  await app.tap('Add field');
  await page.getByRole('textbox', { name: 'Name' }).fill('EN');
  await app.tap(/^Save/);
  await page.getByRole('textbox', { name: 'Raw value' }).fill('0x180000001');
  await page.getByRole('textbox', { name: 'Name' }).fill('Boot capture');
  await captureScreen('references-editor-too-wide');
  await page.getByRole('textbox', { name: 'Raw value' }).fill('0x80000001');
  await app.tap('Save reference');

  await app.tap('Back');
  await openTool(app, 'Project settings');
  await app.tap('8 bits', 'radio');
  await app.tap(/^Save/);
  await openTool(app, 'References');
  await app.tap('Recheck all');
  await captureScreen('references-too-wide');
  await app.tap('Boot capture, Fail');
  await captureScreen('references-too-wide-sheet');
});
