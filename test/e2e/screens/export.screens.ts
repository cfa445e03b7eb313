import { openExport, selectFormat } from '../support/exportSteps';
import { expect, test } from '../support/fixtures';
import { openProjectTool } from '../support/openProjectTool';

const OTHER_FORMAT_LABELS = [
  'C test',
  'Rust module',
  'Python module',
  'CMSIS-SVD',
  'Annotation list',
  'Field CSV',
  'Reference report',
  'Design handoff',
];

async function saveFormats(app, page, labels) {
  for (const label of labels) {
    await selectFormat(app, label);
    await app.tap('Save to Saved Files');
    await expect(page.getByRole('button', { name: 'Save to Saved Files' })).toHaveAttribute(
      'aria-busy',
      'false',
    );
  }
  await app.tap('View');
}

/** Changes the preview's file system from outside the app. `damage` is `missing` or `unreadable`. */
async function damageStoredFiles(page, damage) {
  await page.evaluate(async (isMissing) => {
    const awaitResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find((database) => database.name.endsWith('files'));
    const database = await awaitResult(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
    for (const key of await awaitResult(store.getAllKeys())) {
      await awaitResult(isMissing ? store.delete(key) : store.put(null, key));
    }
  }, damage === 'missing');
}

test('export', { tag: '@main' }, async ({ app, captureScreen }) => {
  await openExport(app, 'sample', 'DMA control');
  await captureScreen('export-c-header');
  await app.tap(/^Format, /);
  await captureScreen('export-formats');
  await app.tap('Markdown spec', 'radio');
  await captureScreen('export-markdown');
  await selectFormat(app, 'SVG diagram');
  await captureScreen('export-diagram');
});

test('export formats', async ({ app, captureScreen }) => {
  await openExport(app, 'sample', 'DMA control');
  for (const label of OTHER_FORMAT_LABELS) {
    await selectFormat(app, label);
    await captureScreen(`export-${label.toLowerCase().replace(' ', '-')}`);
  }
  await app.tap('Target, Current');
  await captureScreen('export-targets');
});

test('export with errors', { tag: '@main' }, async ({ app, captureScreen }) => {
  await openExport(app, 'sample', 'Timer control');
  await captureScreen('export-refused');
  await selectFormat(app, 'SVG diagram');
  await app.setFaults({ diskFull: true });
  await app.tap('Save to Saved Files');
  await captureScreen('export-disk-full');
});

test('export of a version with errors', async ({ app, captureScreen }) => {
  await app.open('sample');
  await openProjectTool(app, 'Timer control', 'Versions');
  await app.tap('Save version');
  await app.tap('Save');
  await app.tap('Back');
  await app.tap('Export');
  await app.tap('Target, Current');
  await app.tap(/^v1/, 'radio');
  await captureScreen('export-refused-version');
});

test('export with the longest names', async ({ app, page, captureScreen }) => {
  await openExport(app, 'sample=large', /^Longest names/);
  await captureScreen('export-longest-names');
  await saveFormats(app, page, ['Reference report']);
  await captureScreen('saved-files-longest-names');
});

test('saved files', { tag: '@main' }, async ({ app, page, captureScreen }) => {
  await openExport(app, 'sample', 'DMA control');
  await saveFormats(app, page, ['Reference report', 'Field CSV', 'Rust module', 'Markdown spec', 'C header']);
  await captureScreen('saved-files');
  await app.tap(/^dma_ctrl\.md/);
  await captureScreen('saved-file-preview');
});

test('saved file actions', async ({ app, page, captureScreen }) => {
  await openExport(app, 'sample', 'DMA control');
  await saveFormats(app, page, ['C header']);
  await page.getByRole('searchbox', { name: 'Search files' }).fill('uart');
  await captureScreen('saved-files-no-results');
  await app.tap('Clear search');
  await app.tap('Actions for dma_ctrl.h');
  await captureScreen('saved-files-menu');
  await app.tap('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('dma/ctrl.h');
  await page.keyboard.press('Enter');
  await captureScreen('saved-files-rename');
  await app.tap('Cancel');
  await app.tap('Actions for dma_ctrl.h');
  await app.tap('Delete');
  await captureScreen('saved-files-delete');
  await app.tap('Delete');
  await captureScreen('saved-files-empty');
});

test('saved backup', async ({ app, page, captureScreen }) => {
  await app.open('sample');
  await app.tap('Backups');
  await app.tap('Export backup');
  await app.tap('Save to Saved Files');
  await app.tap(/^Open Saved Files/);
  await app.tap(/^maskwork.*\.json/);
  await captureScreen('saved-file-backup');

  await app.tap('Back');
  await damageStoredFiles(page, 'unreadable');
  await app.tap(/^maskwork.*\.json/);
  await captureScreen('saved-file-unreadable');

  await app.tap('Back');
  await damageStoredFiles(page, 'missing');
  await app.tap(/^maskwork.*\.json/);
  await captureScreen('saved-file-missing');

  await app.open('sample');
  await app.tap('Saved Files');
  await expect(page.getByText('Missing')).toBeVisible();
  await captureScreen('saved-files-missing');
});
