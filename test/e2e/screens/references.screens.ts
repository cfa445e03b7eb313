import { test } from '../support/fixtures';
import { openProjectTool } from '../support/openProjectTool';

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

test('references with the longest names', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample=large');
  await openProjectTool(app, /^Longest names/, 'References');
  await captureScreen('references-long');
  await app.tap(/^Capture.*Fail$/);
  await app.tap('Edit');
  await captureScreen('references-long-editor');
});
