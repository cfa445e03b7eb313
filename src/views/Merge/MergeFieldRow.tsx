import isEqual from 'lodash/isEqual';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { CheckboxRow } from '../../component/inputs/Checkbox';
import { SegmentedControl } from '../../component/inputs/SegmentedControl';
import { TextField } from '../../component/inputs/TextField';
import { CARD_PADDING } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { formatBitRange } from '../../utils/bits/bitRange';
import type { MergeItem } from '../../utils/merge/planMerge';
import type { Field } from '../../utils/model/field';
import { MAX_FIELD_NAME_LENGTH } from '../../utils/model/limits';

type MergeFieldRowProps = {
  field: Field;
  /** `undefined` while the field is not selected. */
  item: MergeItem | undefined;
  hasTargetConflict: boolean;
  newName: string | null;
  suggestedName: string;
  onSelect: (fieldId: string, newName: string | null) => void;
  onDeselect: (fieldId: string) => void;
};

function describeOutcome({
  item,
  hasTargetConflict,
}: MergeFieldRowProps): ComponentProps<typeof Badge> | null {
  if (item?.mergedField) return { tone: 'success', icon: 'plus', label: 'Add' };
  if (item?.nameError === null) return { tone: 'warning', icon: 'alert-outline', label: 'Skipped' };
  return item || hasTargetConflict ? { icon: 'alert-outline', label: 'Conflict' } : null;
}

function ConflictResolution({
  field,
  item,
  newName,
  suggestedName,
  onSelect,
}: MergeFieldRowProps): ReactNode {
  if (!item || item.conflicts.length === 0) return null;
  return (
    <View style={styles.resolution}>
      <AppText variant="caption" color="warning">
        {item.conflicts.map((conflict) => conflict.message).join('\n')}
      </AppText>
      {item.isRenamable && (
        <SegmentedControl
          accessibilityLabel={`Conflict of ${field.name}`}
          segments={[
            { value: 'skip', label: 'Skip', accessibilityLabel: `Skip ${field.name}` },
            {
              value: 'rename',
              label: 'Rename and keep',
              isWide: true,
              accessibilityLabel: `Rename and keep ${field.name}`,
            },
          ]}
          value={newName === null ? 'skip' : 'rename'}
          onChange={(resolution) =>
            onSelect(field.id, resolution === 'skip' ? null : (newName ?? suggestedName))
          }
        />
      )}
      {item.isRenamable && newName !== null && (
        <TextField
          label={`New name for ${field.name}`}
          isCode
          autoCapitalize="characters"
          value={newName}
          onChangeText={(text) => onSelect(field.id, text)}
          maxLength={MAX_FIELD_NAME_LENGTH}
          error={item.nameError}
        />
      )}
    </View>
  );
}

// Each plan creates new items, so the props are compared by value.
export const MergeFieldRow = memo(function MergeFieldRow(props: MergeFieldRowProps): ReactNode {
  const { field, item, onSelect, onDeselect } = props;
  const subtitle = `${formatBitRange(field)} ${field.access}`;
  const outcome = describeOutcome(props);

  return (
    <View>
      <CheckboxRow
        isCode
        title={field.name}
        subtitle={subtitle}
        accessibilityHint={outcome ? `${subtitle}, ${outcome.label}` : subtitle}
        trailing={outcome && <Badge {...outcome} />}
        isChecked={item !== undefined}
        onChange={(isChecked) => (isChecked ? onSelect(field.id, null) : onDeselect(field.id))}
      />
      <ConflictResolution {...props} />
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  resolution: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md },
});
