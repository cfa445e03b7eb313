import { openExport, selectFormat } from '../support/exportSteps';
import { expect, test } from '../support/fixtures';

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

/** Empties the preview's file system from outside the app, so that only the records remain. */
async function deleteStoredFiles(page) {
  await page.evaluate(async () => {
    const awaitResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const { name } = (await indexedDB.databases()).find((database) => database.name.endsWith('files'));
    const database = await awaitResult(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    await awaitResult(database.transaction(storeName, 'readwrite').objectStore(storeName).clear());
  });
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
  await deleteStoredFiles(page);
  await app.tap(/^maskwork.*\.json/);
  await captureScreen('saved-file-missing');

  await app.open('sample');
  await app.tap('Saved Files');
  await expect(page.getByText('Missing')).toBeVisible();
  await captureScreen('saved-files-missing');
});
