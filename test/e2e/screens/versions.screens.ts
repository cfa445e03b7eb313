import { test } from '../support/fixtures';
import { createBlankProject, openProjectTool, openTool } from '../support/openProjectTool';

test('versions', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'DMA control', 'Versions');
  await captureScreen('versions');
  await app.tap('Actions for Rev A');
  await captureScreen('versions-menu');
  await app.tap('Restore');
  await captureScreen('versions-restore');
  await app.tap('Cancel');
  await app.tap('Compare Rev A');
  await captureScreen('versions-comparison');
  await app.tap('From, Rev A');
  await app.tap('First draft', 'radio');
  await page.getByText('Same definition, different value').scrollIntoViewIfNeeded();
  await captureScreen('versions-comparison-fields');
});

test('first version', async ({ app, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'Power control', 'Versions');
  await captureScreen('versions-empty');
  await app.tap('Save version');
  await captureScreen('versions-save');
  await app.tap('Save');
  await app.tap('Compare v1');
  await captureScreen('versions-comparison-equal');

  await app.tap('Back');
  await app.tap('Back');
  await openTool(app, 'Project settings');
  await app.tap('16 bits', 'radio');
  await app.tap(/^Save/);
  await openTool(app, 'Versions');
  await app.tap('Compare v1');
  await captureScreen('versions-comparison-width');
});

test('version deletion', async ({ app, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'DMA control', 'Versions');
  await app.tap('Actions for Rev A');
  await app.tap('Delete');
  await captureScreen('versions-delete');
});

test('versions with the longest names', async ({ app, captureScreen }) => {
  await app.open('sample=large');
  await openProjectTool(app, /^Longest names/, 'Versions');
  await captureScreen('versions-long');
  await app.tap(/^Compare Revision/);
  await captureScreen('versions-long-comparison');
});

test('merge', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Page table entry');
  await app.tap('Edit NX');
  await page.getByLabel('Name').fill('BOD_EN');
  await app.tap(/^Save/);
  await openTool(app, 'Merge from project');
  await captureScreen('merge-projects');
  await page.getByRole('searchbox').fill('uart');
  await captureScreen('merge-no-results');
  await app.tap('Clear search');
  await app.tap('Merge from Power control');
  await captureScreen('merge-fields');
  await app.tap('Select all');
  await app.tap('Rename and keep BOD_EN', 'radio');
  await captureScreen('merge-conflicts');
  await page.getByLabel('New name for BOD_EN').fill('PKEY');
  await captureScreen('merge-name-error');
});

test('merge without another project', async ({ app, page, captureScreen }) => {
  await createBlankProject(app, page);
  await openTool(app, 'Merge from project');
  await captureScreen('merge-empty');
});
