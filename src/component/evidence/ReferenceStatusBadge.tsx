import type { ReactNode } from 'react';

import {
  REFERENCE_STATUS_LABELS,
  type ReferenceInput,
  type ReferenceStatus,
} from '../../utils/model/reference';
import { countStatuses } from '../../utils/references/countStatuses';
import { formatInteger } from '../../utils/text/formatCount';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import type { Tone } from '../theme/tones';

const STATUS_APPEARANCES: Record<ReferenceStatus, { tone: Tone; icon: IconName }> = {
  unchecked: { tone: 'neutral', icon: 'circle-outline' },
  pass: { tone: 'success', icon: 'check' },
  fail: { tone: 'error', icon: 'close' },
  stale: { tone: 'warning', icon: 'clock-outline' },
};

const STATUS_ORDER = ['fail', 'stale', 'unchecked', 'pass'] as const;

export function ReferenceStatusBadge({ status }: { status: ReferenceStatus }): ReactNode {
  return <Badge label={REFERENCE_STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}

/** One badge for each status that occurs, such as "2 fail". */
export function StatusCountBadges({ references }: { references: readonly ReferenceInput[] }): ReactNode {
  const statusCounts = countStatuses(references);
  return STATUS_ORDER.filter((status) => statusCounts[status] > 0).map((status) => (
    <Badge
      key={status}
      label={`${formatInteger(statusCounts[status])} ${REFERENCE_STATUS_LABELS[status].toLowerCase()}`}
      {...STATUS_APPEARANCES[status]}
    />
  ));
}
