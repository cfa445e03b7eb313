import { expect, test } from '../support/fixtures';

test('empty library', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open();
  await captureScreen('library-empty');
  await app.tap('Favorites', 'tab');
  await captureScreen('library-favorites-empty');
});

test('library tabs', { tag: '@main' }, async ({ app, captureScreen }) => {
  await app.open('sample');
  await captureScreen('library-projects');
  await app.tap('Favorites', 'tab');
  await captureScreen('library-favorites');
  await app.tap('Templates', 'tab');
  await captureScreen('library-templates');
  await app.tap('GPIO');
  await captureScreen('library-recipe-preview');
});

test('project commands', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Actions for DMA control');
  await captureScreen('library-menu');
  await app.tap('Rename');
  await captureScreen('library-rename');
  await app.tap('Cancel');
  await app.tap('Actions for DMA control');
  await app.tap('Select several');
  await app.tap('Thermal status', 'checkbox');
  await captureScreen('library-selection');
  await app.tap('Delete selected projects');
  await captureScreen('library-delete');
  await app.tap('Delete');
  await page.getByRole('searchbox').fill('watchdog');
  await captureScreen('library-no-results');
});

test('1,000 projects', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample=large');
  await expect(page.getByText('64 flags')).toBeVisible({ timeout: 60_000 });
  await captureScreen('library-large');
});

test('draft after a restart', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('DMA control');
  await app.tap('Add field');
  await page.getByRole('textbox', { name: 'Name' }).fill('WATERMARK');
  await app.setAppStatus('background');
  await captureScreen('field-new');
  await page.reload();
  await expect(page.getByText('Unsaved field')).toBeVisible();
  await captureScreen('library-draft');
});

test('settings draft after a restart', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Actions for DMA control');
  await app.tap('Project settings');
  await page.getByRole('textbox', { name: 'Group' }).fill('DMA2');
  await app.setAppStatus('background');
  await captureScreen('settings-changed');
  await page.reload();
  await expect(page.getByText('Unsaved settings')).toBeVisible();
  await captureScreen('library-settings-draft');
  await app.tap('Continue editing');
  await expect(page.getByRole('textbox', { name: 'Group' })).toHaveValue('DMA2');
});

test('new project', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await app.open();
  await app.tap('Create project');
  await app.tap('Create project');
  await captureScreen('new-project-blank');
  await page.getByRole('textbox', { name: 'Name' }).fill('Port A pin config');
  await app.tap('Recipe', 'radio');
  await captureScreen('new-project-recipe');
});

test('user templates', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await page.getByRole('searchbox').fill('prio');
  await captureScreen('library-field-match');
  await app.tap('Templates', 'tab');
  await app.tap('Actions for House GPIO');
  await captureScreen('library-template-menu');
  await app.tap('Close');
  await app.tap('House GPIO');
  await captureScreen('library-template-preview');
  await app.tap('Create project');
  await captureScreen('new-project-template');
});

test('new project without templates', async ({ app, captureScreen }) => {
  await app.open();
  await app.tap('Create project');
  await app.tap('My templates', 'radio');
  await captureScreen('new-project-no-templates');
});
