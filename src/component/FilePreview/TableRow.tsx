import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TextSpan } from '../../utils/preview/lexMarkdownBlock';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/tokens';
import { SpanText } from './SpanText';

type TableRowProps = { cells: TextSpan[][]; columnWidths: number[]; isHeader?: boolean };

export const CELL_TEXT_VARIANT = 'caption';

/** Longer cells wrap. */
const MAX_COLUMN_LENGTH = 48;
const CELL_PADDING = SPACING.md;
/** Capitals of the proportional font are wider than monospace characters. */
const PROPORTIONAL_WIDTH_FACTOR = 1.2;

function estimateCellLength(spans: TextSpan[] = []): number {
  return sumBy(spans, ({ text, style }) => text.length * (style === 'code' ? 1 : PROPORTIONAL_WIDTH_FACTOR));
}

/** The first of `rows` holds the titles. */
export function getColumnWidths(rows: TextSpan[][][], characterWidth: number): number[] {
  return (rows[0] ?? []).map((_title, index) => {
    const length = Math.max(...rows.map((cells) => estimateCellLength(cells[index])));
    return Math.ceil((Math.min(length, MAX_COLUMN_LENGTH) + 1) * characterWidth) + CELL_PADDING;
  });
}

export function TableRow({ cells, columnWidths, isHeader = false }: TableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, isHeader && styles.header]}>
      {columnWidths.map((width, index) => (
        <SpanText
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          spans={cells[index] ?? []}
          variant={isHeader ? 'label' : CELL_TEXT_VARIANT}
          style={[styles.cell, { width }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  header: { backgroundColor: colors.surfaceRaised },
  cell: { paddingLeft: CELL_PADDING, paddingVertical: SPACING.sm },
}));
