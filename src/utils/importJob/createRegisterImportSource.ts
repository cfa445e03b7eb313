import { UserFacingError } from '../errors/UserFacingError';
import { describeLayout } from '../layout/describeLayout';
import type { Register } from '../model/register';
import type { Task } from '../tasks/runTask';
import { formatCount } from '../text/formatCount';
import {
  formatItemKey,
  hashText,
  MAX_IMPORT_ITEM_COUNT,
  type ImportItem,
  type ImportSource,
} from './importSource';

/** Field ids are omitted, because each parse generates new ones. */
function hashRegister(register: Register): string {
  const fields = register.fields.map((field) => ({ ...field, id: undefined }));
  return hashText(JSON.stringify({ ...register, fields }));
}

/**
 * A second import of `fileName` may select other registers, so neither `sourceHash` nor a key depends on the
 * selection: the index in a key counts only registers with the same content.
 * @throws UserFacingError if `registers.length` exceeds `MAX_IMPORT_ITEM_COUNT`.
 */
export function* createRegisterImportSource(
  fileName: string,
  registers: readonly Register[],
): Task<ImportSource> {
  if (registers.length > MAX_IMPORT_ITEM_COUNT) {
    throw new UserFacingError(
      `registers.length must be at most ${MAX_IMPORT_ITEM_COUNT}, received ${registers.length}`,
      `Import at most ${formatCount(MAX_IMPORT_ITEM_COUNT, 'register')} at a time.`,
    );
  }

  const occurrenceCounts = new Map<string, number>();
  const items: ImportItem[] = [];
  for (const register of registers) {
    const contentHash = hashRegister(register);
    const occurrenceIndex = occurrenceCounts.get(contentHash) ?? 0;
    occurrenceCounts.set(contentHash, occurrenceIndex + 1);
    items.push({
      key: formatItemKey(occurrenceIndex, contentHash),
      name: register.name,
      summary: describeLayout(register),
      content: { kind: 'register', register },
    });
    yield items.length / registers.length;
  }
  return { fileName, sourceHash: hashText(fileName), items };
}
