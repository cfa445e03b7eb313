import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { Icon } from '../../../component/Icon';
import { RowGroup } from '../../../component/layout/Card';
import { ListRow } from '../../../component/layout/ListRow';
import { formatCount } from '../../../utils/text/formatCount';
import type { ReviewProps } from '../preview/ReviewList';

export function AdjustmentsCard({
  registers,
  otherAdjustments,
  onPress,
}: ReviewProps & { onPress: () => void }): ReactNode {
  const adjustmentCount = sumBy(registers, ({ adjustments }) => adjustments.length) + otherAdjustments.length;
  if (adjustmentCount === 0) return null;

  const title = formatCount(adjustmentCount, 'adjustment');
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle="See what will be changed or skipped."
        accessibilityLabel={`Review ${title}`}
        leading={<Icon name="information-outline" color="warning" />}
        trailing={<Icon name="chevron-right" size={20} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
