import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../model/limits';
import { formatInteger } from '../text/formatCount';
import { truncateText } from '../text/truncateText';

const NOUNS_BY_LIST_KEY = new Map<unknown, string>([
  ['fields', 'field'],
  ['choices', 'choice'],
  ['references', 'reference'],
  ['baselineMappings', 'baseline field'],
  ['mismatches', 'mismatch'],
  ['versions', 'version'],
  ['reviews', 'review'],
  ['checklist', 'checklist item'],
]);

const LabelSchema = v.pipe(v.string(), v.nonEmpty());
const NamedRecordSchema = v.object({ name: LabelSchema });
const TitledRecordSchema = v.object({ title: LabelSchema });
const BundleSchema = v.object({ project: v.unknown() });

function findRecordName(record: unknown): string | null {
  if (v.is(NamedRecordSchema, record)) return record.name;
  if (v.is(TitledRecordSchema, record)) return record.title;
  return v.is(BundleSchema, record) ? findRecordName(record.project) : null;
}

/** Names a record that may be invalid: `field “MODE”`, or `field 3` if it has no name. */
export function describeRecord(noun: string, record: unknown, index: number): string {
  const name = findRecordName(record);
  return name === null ? `${noun} ${index + 1}` : `${noun} “${truncateText(name, MAX_NAME_LENGTH)}”`;
}

function describeViolation({ type, input, requirement }: v.BaseIssue<unknown>): string {
  if (input === undefined) return 'is missing';
  if (type !== 'max_length' && type !== 'max_entries') return 'has an invalid value';
  const unit = typeof input === 'string' ? 'characters' : 'entries';
  return `is over the limit of ${formatInteger(Number(requirement))} ${unit}`;
}

/** Describes a schema violation: `“lsb” of field “MODE” of version “v1” has an invalid value`. */
export function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = issue.path ?? [];
  const subjects: string[] = [];
  let propertyName: string | null = null;
  for (const { key, value } of path) {
    const noun = NOUNS_BY_LIST_KEY.get(propertyName);
    if (typeof key === 'string') propertyName = truncateText(key, MAX_NAME_LENGTH);
    else if (noun) {
      subjects.unshift(describeRecord(noun, value, Number(key)));
      propertyName = null;
    }
  }
  if (propertyName !== null) subjects.unshift(`“${propertyName}”`);
  return `${subjects.join(' of ') || 'the entry'} ${describeViolation(issue)}`;
}
