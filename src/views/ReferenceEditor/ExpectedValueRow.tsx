import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Badge } from '../../component/Badge';
import { FieldColorBar } from '../../component/fields/FieldRow';
import { InlineError } from '../../component/inputs/InlineError';
import { NumberField } from '../../component/inputs/NumberField';
import { CARD_PADDING } from '../../component/layout/Card';
import { SPACING } from '../../component/theme/tokens';
import { formatBitRange, getFieldWidth } from '../../utils/bits/bitRange';
import { getParseError } from '../../utils/errors/parseResult';
import { formatFieldValue, getValueLabel } from '../../utils/layout/decodeField';
import { isReserved, type Field } from '../../utils/model/field';
import { parseExpectedValue } from '../../utils/references/referenceForm';

// Past either limit, and with enlarged text, the input goes below the name instead of beside it.
const MAX_INLINE_FIELD_WIDTH = 16;
const MAX_INLINE_NAME_LENGTH = 20;

type ExpectedValueRowProps = {
  field: Field;
  text: string;
  /** `null` while the raw value is invalid. */
  actual: bigint | null;
  onChangeText: (fieldName: string, text: string) => void;
};

export const ExpectedValueRow = memo(function ExpectedValueRow({
  field,
  text,
  actual,
  onChangeText,
}: ExpectedValueRowProps): ReactNode {
  const parsed = parseExpectedValue(text, field);
  const expected = parsed?.status === 'valid' ? parsed.value : null;
  const error = parsed && getParseError(parsed);
  const valueLabel = expected === null ? null : getValueLabel(field, expected);
  const { fontScale } = useWindowDimensions();
  const isInline =
    fontScale <= 1 &&
    getFieldWidth(field) <= MAX_INLINE_FIELD_WIDTH &&
    field.name.length <= MAX_INLINE_NAME_LENGTH;
  return (
    <View style={styles.row}>
      <FieldColorBar field={field} />
      <View style={styles.content}>
        <View style={isInline ? styles.inline : styles.stacked}>
          <View style={isInline && styles.inlineTitles}>
            <AppText variant="monoStrong">{field.name}</AppText>
            <View style={styles.details}>
              <AppText variant="monoSmall" color="textMuted">
                {formatBitRange(field)}
                {isReserved(field) && ' reserved'}
              </AppText>
              {valueLabel !== null && <Badge field={field} label={valueLabel} />}
            </View>
          </View>
          <View style={isInline && styles.inlineInput}>
            <NumberField
              label={`Expected ${field.name}`}
              isLabelHidden
              radix={/^\s*0x/i.test(text) ? 16 : 10}
              placeholder="Any"
              value={text}
              isInvalid={Boolean(error)}
              selectTextOnFocus
              onChangeText={(newText) => onChangeText(field.name, newText)}
            />
          </View>
        </View>
        <InlineError message={error} />
        {expected !== null && actual !== null && expected !== actual && (
          <AppText variant="caption" color="warning">
            The layout decodes {formatFieldValue(field, actual)}, so this will fail.
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  content: { flex: 1, gap: 6 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { gap: 6 },
  inlineTitles: { flex: 1 },
  inlineInput: { width: 112 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: 22,
  },
});
