import { listBackupItems } from '../../src/utils/backup/backupItem';
import { parseBackup } from '../../src/utils/backup/parseBackup';
import { serializeBackup } from '../../src/utils/backup/serializeBackup';
import { runTaskSync } from '../../src/utils/tasks/runTask';
import { buildProjectBundle, buildTemplate, buildVersion, buildWorkspace } from './recordFactories';
import { restartTestStore } from './testStore';

/** Returns the text of a backup that holds every project and template of `workspace`. */
export function buildBackupText(workspace) {
  return runTaskSync(serializeBackup(listBackupItems(workspace), '2027-01-09T14:30:00.000Z'));
}

export function parseBackupText(text) {
  return runTaskSync(parseBackup('bench-board.json', text));
}

/** Returns the argument of `runImportJob` for a backup of `workspace`. */
export function buildImportSource(workspace) {
  return parseBackupText(buildBackupText(workspace)).source;
}

/** Three projects and the template "House GPIO". */
export function buildBackupWorkspace() {
  return buildWorkspace({
    bundles: [
      buildProjectBundle({
        id: 'dma',
        name: 'DMA control',
        fields: ['MODE[6:4]'],
        versions: [buildVersion()],
      }),
      buildProjectBundle({ id: 'dma-status', name: 'DMA status', width: 16 }),
      buildProjectBundle({ id: 'radio', name: 'Radio header', width: 64 }),
    ],
    templates: [buildTemplate()],
  });
}

/** Makes every storage operation fail after `operationCount` more. Reset `beforeOperation` to repair it. */
export function failStorageAfter(storage, operationCount) {
  let remainingCount = operationCount;
  storage.beforeOperation = () => {
    if (remainingCount-- <= 0) throw new Error('SQLITE_FULL');
  };
}

/** Returns the sorted names of the projects and templates that the next launch would load. */
export async function getStoredNames(services) {
  const { projects, templates } = (await restartTestStore(services)).store.getState().workspace;
  return Object.values({ ...projects, ...templates })
    .map(({ name }) => name)
    .sort();
}
