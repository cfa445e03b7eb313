import { Buffer } from 'node:buffer';

import { buildBackupText, buildImportSource } from '../../../test/support/backupFactories';
import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildTemplate,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { runTaskSync } from '../tasks/runTask';
import { listBackupItems } from './backupItem';
import { formatBackupFileName, measureBackupItems } from './serializeBackup';
import { getBackupSizeBytes } from './splitBackup';

function reimportBundle(bundle) {
  return buildImportSource(buildWorkspace({ bundles: [bundle] })).items[0].content.bundle;
}

test('the measured size counts UTF-8 bytes, plus one unused separator for each list', () => {
  const workspace = buildWorkspace({
    bundles: [buildProjectBundle({ name: '温度 °C 🌡' }), buildProjectBundle({ id: 'project-2' })],
    templates: [buildTemplate()],
  });
  const sizedItems = runTaskSync(measureBackupItems(listBackupItems(workspace)));
  expect(getBackupSizeBytes(sizedItems) - Buffer.byteLength(buildBackupText(workspace))).toBe(4);
});

test('a review link to a missing reference is left out, so that the backup imports', () => {
  const bundle = buildProjectBundle({
    references: [buildReference()],
    reviews: [buildReview({ referenceIds: ['reference-9', 'reference-1'] })],
  });
  expect(reimportBundle(bundle).reviews[0].referenceIds).toEqual(['reference-1']);
});

test('a replacement character in a description survives a backup', () => {
  const bundle = buildProjectBundle({ description: '85 \\\uFFFDC' });
  expect(reimportBundle(bundle).project.description).toBe('85 \\\uFFFDC');
});

test.each([
  [0, 1, 'maskwork-2027-01-09-1430.json'],
  [1, 3, 'maskwork-2027-01-09-1430-2-of-3.json'],
])('file index %i of %i is named %s', (fileIndex, fileCount, expectedName) => {
  const exportedAt = new Date(2027, 0, 9, 14, 30).toISOString();
  expect(formatBackupFileName(exportedAt, fileIndex, fileCount)).toBe(expectedName);
});
