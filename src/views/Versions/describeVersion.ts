import { describeLayout } from '../../utils/layout/describeLayout';
import type { Version } from '../../utils/model/version';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';

export function describeVersion({ snapshot, createdAt }: Version): string {
  return `${describeLayout(snapshot)} · ${formatRelativeTime(createdAt)}`;
}
