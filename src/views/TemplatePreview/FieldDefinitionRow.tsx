import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { FieldRow } from '../../component/fields/FieldRow';
import { SPACING } from '../../component/theme/tokens';
import { formatBitRange } from '../../utils/bits/bitRange';
import { formatFieldValue } from '../../utils/layout/decodeField';
import type { Field } from '../../utils/model/field';
import { describeNumberFormat } from '../../utils/numberFormat/describeNumberFormat';

const MAX_SHOWN_CHOICE_COUNT = 12;

export function FieldDefinitionRow({ field }: { field: Field }): ReactNode {
  const { access, resetValue, description, choices, numberFormat } = field;
  const hiddenChoiceCount = choices.length - MAX_SHOWN_CHOICE_COUNT;
  return (
    <FieldRow
      field={field}
      subtitle={`${formatBitRange(field)} ${access} · reset ${resetValue ?? 'unknown'}`}
    >
      {description !== '' && <AppText variant="caption">{description}</AppText>}
      {(choices.length > 0 || numberFormat !== null) && (
        <View style={styles.badges}>
          {numberFormat && <Badge field={field} label={describeNumberFormat(numberFormat)} />}
          {choices.slice(0, MAX_SHOWN_CHOICE_COUNT).map(({ value, label }, index) => (
            <Badge key={index} field={field} label={`${formatFieldValue(field, BigInt(value))} = ${label}`} />
          ))}
          {hiddenChoiceCount > 0 && <Badge label={`${hiddenChoiceCount} more`} />}
        </View>
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 6 },
});
