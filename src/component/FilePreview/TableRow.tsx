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
// Average widths in the proportional font, relative to a monospace character.
const WIDE_CHARACTER_RATIO = 1.2;
const NARROW_CHARACTER_RATIO = 0.9;

function estimateCellLength(spans: TextSpan[] = []): number {
  return sumBy(spans, ({ text, style }) => {
    if (style === 'code') return text.length;
    const wideCount = text.replace(/[a-z .,:]/g, '').length;
    return wideCount * WIDE_CHARACTER_RATIO + (text.length - wideCount) * NARROW_CHARACTER_RATIO;
  });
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
