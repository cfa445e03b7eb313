import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { InlineError } from '../../component/inputs/InlineError';
import { useMeasuredWidth } from '../../component/layout/useMeasuredWidth';
import { getFieldColor } from '../../component/theme/colors';
import { useTheme } from '../../component/theme/ThemeProvider';
import { SPACING } from '../../component/theme/tokens';
import { useCharacterWidth } from '../../component/theme/useCharacterWidth';
import { getFieldWidth } from '../../utils/bits/bitRange';
import { getMaxValue } from '../../utils/bits/fieldMath';
import { findChoice, formatFieldValue } from '../../utils/layout/decodeField';
import type { Field } from '../../utils/model/field';
import { formatScaledValue } from '../../utils/numberFormat/scaledValue';
import {
  describeMissingValue,
  type ReferenceComparison,
  type ReferenceRow,
} from '../../utils/references/compareReference';
import { formatCount } from '../../utils/text/formatCount';

const COLUMN_TITLES = ['Field', 'Expected', 'Actual'];

function describeValue(field: Field | null, fieldValue: bigint): string {
  // An expected value that the field can no longer hold has no scaled value.
  if (!field || fieldValue > getMaxValue(getFieldWidth(field))) return fieldValue.toString();
  const scaledValue = formatScaledValue(field, fieldValue);
  return [
    formatFieldValue(field, fieldValue),
    findChoice(field, fieldValue)?.label,
    scaledValue && `(${scaledValue})`,
  ]
    .filter(Boolean)
    .join(' ');
}

type FormattedRow = { row: ReferenceRow; expectedText: string; actualText: string };

function formatRow(row: ReferenceRow): FormattedRow {
  return {
    row,
    expectedText: describeValue(row.field, row.expected),
    actualText: row.actual === null ? describeMissingValue(row) : describeValue(row.field, row.actual),
  };
}

function TableRow({
  row,
  expectedText,
  actualText,
  isStacked,
}: FormattedRow & { isStacked: boolean }): ReactNode {
  const theme = useTheme();
  const isMatch = row.outcome === 'match';
  return (
    <View
      accessible
      role="group"
      aria-label={`${row.fieldName}: expected ${expectedText}, actual ${actualText}`}
      style={!isStacked && styles.row}
    >
      <AppText
        variant="monoSmallStrong"
        color="textMuted"
        style={[!isStacked && styles.cell, row.field && { color: getFieldColor(theme, row.field) }]}
      >
        {row.fieldName}
      </AppText>
      <AppText variant="monoSmall" style={!isStacked && styles.cell}>
        {isStacked ? `Expected ${expectedText}` : expectedText}
      </AppText>
      <AppText
        variant={isMatch ? 'monoSmall' : 'monoSmallStrong'}
        color={isMatch ? 'text' : 'error'}
        style={!isStacked && styles.cell}
      >
        {isStacked ? `Actual   ${actualText}` : actualText}
      </AppText>
    </View>
  );
}

type ReferenceTableProps = { comparison: ReferenceComparison; maxRowCount?: number };

/** Shows expected beside actual values, or why the raw value cannot be decoded. */
export function ReferenceTable({ comparison, maxRowCount = Infinity }: ReferenceTableProps): ReactNode {
  const { rows, overflowMessage } = comparison;
  const [tableWidth, handleLayout] = useMeasuredWidth();
  const characterWidth = useCharacterWidth('monoSmall');
  if (overflowMessage) {
    return <InlineError message={`${overflowMessage} Edit the reference or widen the register.`} />;
  }

  const formattedRows = rows.slice(0, maxRowCount).map(formatRow);
  // The cells are stacked if a column would split a name or a number.
  const columnWidth = (tableWidth + SPACING.sm) / COLUMN_TITLES.length - SPACING.sm;
  const isStacked = formattedRows
    .flatMap(({ row, expectedText, actualText }) =>
      `${row.fieldName} ${expectedText} ${actualText}`.split(' '),
    )
    .some((word) => word.length * characterWidth > columnWidth);
  return (
    <View onLayout={handleLayout} style={styles.table}>
      {!isStacked && (
        <View aria-hidden style={styles.row}>
          {COLUMN_TITLES.map((title) => (
            <AppText key={title} variant="small" color="textMuted" style={styles.cell}>
              {title}
            </AppText>
          ))}
        </View>
      )}
      {formattedRows.map((formattedRow) => (
        <TableRow key={formattedRow.row.fieldName} {...formattedRow} isStacked={isStacked} />
      ))}
      {rows.length > maxRowCount && (
        <AppText variant="small" color="textMuted">
          Tap to see {formatCount(rows.length - maxRowCount, 'more field')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
});
