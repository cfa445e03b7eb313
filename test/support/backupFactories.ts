import { listBackupItems } from '../../src/utils/backup/backupItem';
import { parseBackup } from '../../src/utils/backup/parseBackup';
import { serializeBackup } from '../../src/utils/backup/serializeBackup';
import { runTaskSync } from '../../src/utils/tasks/runTask';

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
