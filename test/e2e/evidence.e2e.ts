import { expect, test } from './support/fixtures';
import { openProjectTool, openTool } from './support/openProjectTool';

test('a reference catches a deleted field, and a restore repairs it', async ({ app, page }) => {
  await app.open('sample');
  await openProjectTool(app, 'Power control', 'Versions');
  await app.tap('Save version');
  await app.tap('Save');
  await app.tap('Back');
  await openTool(app, 'References');
  await app.tap('Add reference');
  await page.getByLabel('Name').fill('Deep sleep');
  await app.tap('Save reference');
  await app.tap('Back');

  await app.tap('Edit VCORE');
  await app.tap('Delete field');
  await app.tap('References, 1 stale');
  await app.tap('Recheck all');
  await expect(page.getByText('field removed')).toBeVisible();

  await app.tap('Back');
  await openTool(app, 'Versions');
  await app.tap('Compare v1');
  await app.tap('Restore v1');
  await app.tap('Restore version');
  await expect(page.getByRole('button', { name: /^Compare Before restore/ })).toBeVisible();
  await app.tap('Back');
  await openTool(app, 'References');
  await app.tap('Recheck all');
  await expect(page.getByRole('button', { name: 'Deep sleep, Pass' })).toBeVisible();
});

test('one Undo reverts a merge', async ({ app, page }) => {
  const mergedFields = page.getByRole('button', { name: /^Edit (BOD_EN|RETAIN)$/ });
  await app.open('sample');
  await openProjectTool(app, 'Page table entry', 'Merge from project');
  await app.tap('Merge from Power control');
  await app.tap('Select all');
  await app.tap('Merge 2 fields · 2 skipped');
  await expect(mergedFields).toHaveCount(2);
  await app.tap('Undo');
  await expect(mergedFields).toHaveCount(0);
});

test('a checklist is typed from the keyboard and survives a restart', async ({ app, page }) => {
  await app.open('sample');
  await openProjectTool(app, 'Power control', 'Reviews');
  await app.tap('New review');
  await app.tap('Create');
  await app.tap('Add item');
  await expect(page.getByLabel('Checklist item 1')).toBeFocused();
  await page.keyboard.type('Resets\nAccess');
  await expect(page.getByText('Saved · Power control')).toBeVisible();

  await app.open('sample');
  await openProjectTool(app, 'Power control', 'Reviews');
  await app.tap(/^Design review/);
  await app.tap('Access', 'checkbox');
  await expect(page.getByText('1 of 2 done').last()).toBeVisible();
});
