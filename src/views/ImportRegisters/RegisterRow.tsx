import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { IconButton } from '../../component/IconButton';
import { CheckboxRow } from '../../component/inputs/Checkbox';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { SPACING } from '../../component/theme/tokens';
import { formatAddress } from '../../utils/bits/formatValue';
import type { NormalizedRegister } from '../../utils/importers/normalizeRegister';
import { previewEntry, type RegisterEntry } from '../../utils/importers/registerListing';
import { describeLayout } from '../../utils/layout/describeLayout';
import type { Layout } from '../../utils/model/register';
import { formatCount } from '../../utils/text/formatCount';
import { RegisterSheet } from './RegisterSheet';

export function LayoutSummary({ layout, badge }: { layout: Layout; badge?: ReactNode }): ReactNode {
  return (
    <View style={styles.summary}>
      <LayoutStrip layout={layout} />
      <View style={styles.details}>
        <AppText variant="caption" color="textMuted">
          {describeLayout(layout)}
        </AppText>
        {badge}
      </View>
    </View>
  );
}

export function PreviewButton(normalizedRegister: NormalizedRegister): ReactNode {
  const overlay = useOverlay();
  return (
    <IconButton
      icon="eye-outline"
      size={20}
      color="textMuted"
      accessibilityLabel={`Preview ${normalizedRegister.register.name}`}
      onPress={() => void overlay.showSheet(() => <RegisterSheet {...normalizedRegister} />)}
    />
  );
}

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
  const adjustmentLabel = adjustments.length > 0 && formatCount(adjustments.length, 'adjustment');
  return (
    <CheckboxRow
      isCode
      title={name.startsWith(`${groupName}_`) ? name.slice(groupName.length + 1) : name}
      titleDetail={register.address && formatAddress(register.address)}
      accessibilityLabel={adjustmentLabel ? `${name}, ${adjustmentLabel}` : name}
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

const styles = StyleSheet.create({
  summary: { gap: 6, paddingTop: 6 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: 22,
  },
});
