import { memo, useMemo, type ReactNode } from 'react';

import { Badge } from '../../../component/Badge';
import { CheckboxRow } from '../../../component/inputs/Checkbox';
import { formatAddress } from '../../../utils/bits/formatValue';
import { countChanges, previewEntry, type RegisterEntry } from '../../../utils/importers/registerListing';
import { formatCount } from '../../../utils/text/formatCount';
import { LayoutSummary } from '../preview/LayoutSummary';
import { PreviewButton } from '../preview/PreviewButton';
import { describeRegister } from '../preview/RegisterSheet';

type RegisterRowProps = {
  entry: RegisterEntry;
  /** The heading above the row shows it, so the row leaves it out of the name. */
  groupName: string;
  isSelected: boolean;
  onToggle: (entries: RegisterEntry[]) => void;
};

export const RegisterRow = memo(function RegisterRow({
  entry,
  groupName,
  isSelected,
  onToggle,
}: RegisterRowProps): ReactNode {
  const { register, adjustments } = useMemo(() => previewEntry(entry), [entry]);
  const { name } = register;
  const changeCount = countChanges(adjustments);
  const adjustmentLabel = changeCount > 0 && formatCount(changeCount, 'adjustment');
  return (
    <CheckboxRow
      isCode
      title={name.startsWith(`${groupName}_`) ? name.slice(groupName.length + 1) : name}
      titleDetail={register.address && formatAddress(register.address)}
      accessibilityLabel={adjustmentLabel ? `${name}, ${adjustmentLabel}` : name}
      accessibilityHint={describeRegister(register)}
      isChecked={isSelected}
      onChange={() => onToggle([entry])}
      action={<PreviewButton register={register} adjustments={adjustments} />}
    >
      <LayoutSummary
        layout={register}
        badge={adjustmentLabel && <Badge tone="warning" label={adjustmentLabel} />}
      />
    </CheckboxRow>
  );
});
