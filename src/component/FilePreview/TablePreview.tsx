import { FlashList } from '@shopify/flash-list';
import sum from 'lodash/sum';
import { useMemo, type ReactNode } from 'react';

import type { TextSpan } from '../../utils/preview/lexMarkdownBlock';
import { useCharacterWidth } from '../theme/useCharacterWidth';
import { HorizontalScroll } from './HorizontalScroll';
import { CELL_TEXT_VARIANT, getColumnWidths, TableRow } from './TableRow';

type TablePreviewProps = { titles: string[]; rows: string[][] };

function createCells(texts: string[], style?: TextSpan['style']): TextSpan[][] {
  return texts.map((text) => [{ text, style }]);
}

function findLongestCell(rows: string[][], columnIndex: number): string {
  return rows
    .map((row) => row[columnIndex] ?? '')
    .reduce((longestCell, cell) => (cell.length > longestCell.length ? cell : longestCell), '');
}

export function TablePreview({ titles, rows }: TablePreviewProps): ReactNode {
  const titleCells = createCells(titles);
  const longestCells = useMemo(
    () => titles.map((_title, index) => findLongestCell(rows, index)),
    [titles, rows],
  );
  const characterWidth = useCharacterWidth(CELL_TEXT_VARIANT);
  const columnWidths = getColumnWidths([titleCells, createCells(longestCells, 'code')], characterWidth);
  return (
    <HorizontalScroll contentWidth={sum(columnWidths)}>
      <TableRow isHeader cells={titleCells} columnWidths={columnWidths} />
      <FlashList
        data={rows}
        renderItem={({ item }) => <TableRow cells={createCells(item, 'code')} columnWidths={columnWidths} />}
      />
    </HorizontalScroll>
  );
}
