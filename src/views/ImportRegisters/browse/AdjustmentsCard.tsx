import type { ReactNode } from 'react';

import { Icon } from '../../../component/Icon';
import { RowGroup } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { countChanges, describeAdjustments } from '../../../utils/importers/registerListing';
import { AdjustmentIcon } from '../preview/AdjustmentRow';
import type { ReviewProps } from '../preview/ReviewList';

export function AdjustmentsCard({
  registers,
  otherAdjustments,
  onPress,
}: ReviewProps & { onPress: () => void }): ReactNode {
  const adjustments = registers.flatMap((register) => register.adjustments).concat(otherAdjustments);
  if (adjustments.length === 0) return null;

  const title = describeAdjustments(adjustments);
  const hasChanges = countChanges(adjustments) > 0;
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={
          hasChanges ? 'See what will be changed or skipped.' : 'No bits are changed. See the details.'
        }
        accessibilityLabel={`Review ${title}`}
        leading={<AdjustmentIcon isNote={!hasChanges} />}
        trailing={<Icon name="chevron-right" size={20} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
