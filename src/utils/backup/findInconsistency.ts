import { getMaxValue } from '../bits/fieldMath';
import type { Field } from '../model/field';
import { MAX_RECORD_SIZE_BYTES } from '../model/limits';
import type { ProjectBundle } from '../model/projectBundle';
import { formatByteSize } from '../text/byteSize';
import { isJsonWithinSize, isWithinRecordLimit } from '../workspace/recordSize';
import { getItemLayout, type BackupItem } from './backupItem';
import { describeRecord } from './describeIssue';

// Rules that span several properties or records, which the schemas cannot check. Each function returns a clause
// for the error message, or `null`.

type LayoutWithValue = { width: number; currentValue: string; fields: readonly Field[] };
type ChildRecord = { id: string; projectId?: string };

/** A template's fields have no `projectId`, so for them `projectId` is `undefined`. */
function findListInconsistency(
  noun: string,
  records: readonly ChildRecord[],
  projectId: string | undefined,
): string | null {
  const seenIds = new Set<string>();
  for (const record of records) {
    if (seenIds.has(record.id)) {
      return `${describeRecord(noun, record, seenIds.size)} has the same id as another ${noun}`;
    }
    if (record.projectId !== projectId) {
      return `${describeRecord(noun, record, seenIds.size)} belongs to another project`;
    }
    seenIds.add(record.id);
  }
  return null;
}

function findLayoutInconsistency(
  { width, currentValue, fields }: LayoutWithValue,
  projectId?: string,
): string | null {
  if (BigInt(currentValue) > getMaxValue(width))
    return `the value ${currentValue} is wider than ${width} bits`;
  return findListInconsistency('field', fields, projectId);
}

function findSnapshotInconsistency({ project, versions }: ProjectBundle): string | null {
  for (const { name, snapshot } of versions) {
    const inconsistency = findLayoutInconsistency(snapshot, project.id);
    if (inconsistency) return `${inconsistency} in version “${name}”`;
  }
  return null;
}

function findDanglingLink({ references, reviews }: ProjectBundle): string | null {
  const referenceIds = new Set(references.map(({ id }) => id));
  const review = reviews.find((candidate) => candidate.referenceIds.some((id) => !referenceIds.has(id)));
  return review ? `review “${review.title}” links to a reference that is missing` : null;
}

/** A reference's raw value may be wider than the register: it is kept, and fails, after a width change. */
function findBundleInconsistency(bundle: ProjectBundle): string | null {
  const { project, fields, references, versions, reviews } = bundle;
  return (
    findLayoutInconsistency({ ...project, fields }, project.id) ??
    findListInconsistency('reference', references, project.id) ??
    findListInconsistency('version', versions, project.id) ??
    findListInconsistency('review', reviews, project.id) ??
    findSnapshotInconsistency(bundle) ??
    findDanglingLink(bundle)
  );
}

/** The limits of the schemas already keep project and reference records small. */
function findOversizedRecord(item: BackupItem): string | null {
  if (!isWithinRecordLimit(getItemLayout(item).fields)) return 'the layout';
  if (item.kind === 'template') return null;

  const version = item.bundle.versions.find(({ snapshot }) => !isWithinRecordLimit(snapshot.fields));
  if (version) return `version “${version.name}”`;
  const review = item.bundle.reviews.find((candidate) => !isJsonWithinSize(candidate, MAX_RECORD_SIZE_BYTES));
  return review ? `review “${review.title}”` : null;
}

export function findInconsistency(item: BackupItem): string | null {
  const oversizedRecord = findOversizedRecord(item);
  if (oversizedRecord)
    return `${oversizedRecord} is over the limit of ${formatByteSize(MAX_RECORD_SIZE_BYTES)}`;
  return item.kind === 'project'
    ? findBundleInconsistency(item.bundle)
    : findLayoutInconsistency(item.template);
}
