import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { IconButton } from '../../component/IconButton';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLayout, selectRegisterValue } from '../../redux/layout/layoutSelectors';
import { editBitRange } from '../../redux/layout/valueThunks';
import type { BitRange } from '../../utils/bits/bitRange';
import { extractFieldValue, getFieldMask, type RangeOperation } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { formatFieldValue } from '../../utils/layout/decodeField';
import { formatFieldLabel } from '../../utils/layout/formatFieldLabel';
import type { Field } from '../../utils/model/field';
import { useAppNavigation } from '../navigation/routes';

/** `field` is set when the selection was made by tapping a track, which tells overlapping fields apart. */
export type Selection = { bitRange: BitRange; field?: Field };

type SelectionPanelProps = { ownerId: string; selection: Selection; onClose: () => void };

const OPERATIONS: { operation: RangeOperation; label: string }[] = [
  { operation: 'set', label: 'Set 1' },
  { operation: 'clear', label: 'Set 0' },
  { operation: 'invert', label: 'Invert' },
];

function describeSelection({ bitRange: { lsb, msb }, field }: Selection): string {
  if (field) return formatFieldLabel(field);
  return lsb === msb ? `Bit ${lsb}` : `Bits ${msb}:${lsb}`;
}

export function SelectionPanel({ ownerId, selection, onClose }: SelectionPanelProps): ReactNode {
  const { bitRange } = selection;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { width, fields } = useAppSelector((state) => selectLayout(state, ownerId));
  const field =
    selection.field ?? fields.find(({ lsb, msb }) => lsb === bitRange.lsb && msb === bitRange.msb);
  const selectedValue = useAppSelector((state) =>
    extractFieldValue(selectRegisterValue(state, ownerId), bitRange),
  );

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <AppText variant="bodyStrong" style={styles.title}>
            {describeSelection({ bitRange, field })}
          </AppText>
          <AppText variant="monoSmall" color="textMuted" style={styles.title}>
            {`mask ${formatHex(getFieldMask(bitRange), width)} · value\u00A0${formatFieldValue(bitRange, selectedValue)}`}
          </AppText>
        </View>
        <IconButton
          icon="close"
          size={22}
          accessibilityLabel="Clear selection"
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      {Boolean(field?.description) && (
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {field?.description}
        </AppText>
      )}
      <View style={styles.actions}>
        {OPERATIONS.map(({ operation, label }) => (
          <Button
            key={operation}
            label={label}
            variant="secondary"
            size="compact"
            onPress={() => dispatch(editBitRange(ownerId, bitRange, operation))}
          />
        ))}
        <Button
          label={field ? 'Edit field' : 'Create field'}
          size="compact"
          isExpanded
          onPress={() => navigation.navigate('FieldEditor', { ownerId, fieldId: field?.id, bitRange })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  closeButton: { marginVertical: -10, marginRight: -10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
