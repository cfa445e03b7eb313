import { combineProjectBundles, generateProjectBundle } from '../../../dev/samples/generateWorkspace';
import { listBackupItems } from '../../../src/utils/backup/backupItem';
import { serializeBackup } from '../../../src/utils/backup/serializeBackup';
import { runTaskSync } from '../../../src/utils/tasks/runTask';
import { expect, test } from '../support/fixtures';
import { openProjectTool, openTool } from '../support/openProjectTool';

function createBackupFile() {
  const bundle = generateProjectBundle({
    fieldCount: 4,
    referenceCount: 1_000,
    versionCount: 1_000,
    reviewCount: 1,
  });
  bundle.reviews[0].referenceIds = bundle.references.map(({ id }) => id);
  const items = listBackupItems(combineProjectBundles([bundle]));
  return { name: 'large.json', text: runTaskSync(serializeBackup(items, '2027-01-09T14:30:00.000Z')) };
}

test('1,000 linked references and 1,000 versions', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.tap('Backups');
  await app.pickFile(createBackupFile(), () => app.tap('Import backup'));
  await app.tap('Import 1 item');
  await app.tap('Done');

  await app.open();
  await openProjectTool(app, 'DMA0 control', 'Reviews');
  await app.tap(/^Design review 1/);
  await page.getByText('Choose references').scrollIntoViewIfNeeded();
  await captureScreen('reviews-editor-many-links');
  await app.tap('Back');
  await app.tap('Back');

  await openTool(app, 'Versions');
  await app.tap('Compare Revision 1000');
  await app.tap('From, Revision 1000');
  await captureScreen('versions-picker-many');
  expect(await page.getByRole('radio').count()).toBeLessThan(200);
});
