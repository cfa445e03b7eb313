import type { SelectOption } from '../../component/inputs/SelectField';
import { describeLayout } from '../../utils/layout/describeLayout';
import type { Version } from '../../utils/model/version';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';

export function describeVersion({ snapshot, createdAt }: Version): string {
  return `${describeLayout(snapshot)} · ${formatRelativeTime(createdAt)}`;
}

export function createVersionOption(version: Version): SelectOption<string> {
  return { value: version.id, label: version.name, description: describeVersion(version) };
}
