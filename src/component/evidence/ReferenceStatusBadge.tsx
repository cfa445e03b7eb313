import type { ReactNode } from 'react';

import { REFERENCE_STATUS_LABELS, type ReferenceStatus } from '../../utils/model/reference';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import type { Tone } from '../theme/tones';

const STATUS_APPEARANCES: Record<ReferenceStatus, { tone: Tone; icon: IconName }> = {
  unchecked: { tone: 'neutral', icon: 'circle-outline' },
  pass: { tone: 'success', icon: 'check' },
  fail: { tone: 'error', icon: 'close' },
  stale: { tone: 'warning', icon: 'clock-outline' },
};

type ReferenceStatusBadgeProps = { status: ReferenceStatus; referenceCount?: number };

export function ReferenceStatusBadge({ status, referenceCount }: ReferenceStatusBadgeProps): ReactNode {
  const statusLabel = REFERENCE_STATUS_LABELS[status];
  const label = referenceCount === undefined ? statusLabel : `${referenceCount} ${statusLabel.toLowerCase()}`;
  return <Badge label={label} {...STATUS_APPEARANCES[status]} />;
}
