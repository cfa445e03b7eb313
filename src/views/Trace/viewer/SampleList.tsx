import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../component/AppText';
import { Card } from '../../../component/layout/Card';
import { useOverlay } from '../../../component/overlay/OverlayProvider';
import { Touchable } from '../../../component/Touchable';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectCursorIndex } from '../../../redux/trace/traceSelectors';
import { cursorMoved } from '../../../redux/trace/traceSlice';
import type { Field } from '../../../utils/model/field';
import { formatCount } from '../../../utils/text/formatCount';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { findRowIndex } from '../../../utils/trace/sampleRows';
import { SAMPLE_ROW_HEIGHT, SampleRow } from './SampleRow';
import { SampleSheet } from './SampleSheet';

type RowPageProps = { analysis: TraceAnalysis; rows: Uint32Array; filteredField: Field | undefined };

/**
 * The list holds only the page of rows around the cursor. A million rows would be 52 million points tall,
 * beyond the precision of the 32-bit floats that native layout uses.
 */
const ROWS_PER_PAGE = 1_000;

function RowPage({ analysis, rows, filteredField }: RowPageProps): ReactNode {
  const dispatch = useAppDispatch();
  const overlay = useOverlay();
  const cursorIndex = useAppSelector(selectCursorIndex);
  const listRef = useRef<FlatList<number>>(null);
  const scrollOffsetRef = useRef(0);
  const [listSize, setListSize] = useState({ width: 0, height: 0 });
  const [contentHeight, setContentHeight] = useState(0);

  const cursorRowIndex = findRowIndex(rows, cursorIndex);
  const startRowIndex = cursorRowIndex - (cursorRowIndex % ROWS_PER_PAGE);
  const page = useMemo(
    () => [...rows.subarray(startRowIndex, startRowIndex + ROWS_PER_PAGE)],
    [rows, startRowIndex],
  );
  const endRowIndex = startRowIndex + page.length;
  const headerHeight = startRowIndex > 0 ? SAMPLE_ROW_HEIGHT : 0;
  const cursorRowTop = headerHeight + (cursorRowIndex - startRowIndex) * SAMPLE_ROW_HEIGHT;

  // Runs again once a longer page has been laid out, because a scroll offset is clamped to the content.
  useEffect(() => {
    const freeHeight = listSize.height - SAMPLE_ROW_HEIGHT;
    const topOnScreen = cursorRowTop - scrollOffsetRef.current;
    if (contentHeight === 0 || (topOnScreen >= 0 && topOnScreen <= freeHeight)) return;
    listRef.current?.scrollToOffset({ offset: Math.max(0, cursorRowTop - freeHeight / 2), animated: false });
  }, [cursorRowTop, listSize.height, contentHeight]);

  const handleRowPress = useCallback(
    (sampleIndex: number, isSelected: boolean) => {
      if (isSelected)
        void overlay.showSheet(() => <SampleSheet analysis={analysis} sampleIndex={sampleIndex} />);
      else dispatch(cursorMoved(sampleIndex));
    },
    [analysis, dispatch, overlay],
  );

  function renderPageButton(rowIndex: number, label: string): ReactElement | null {
    const sampleIndex = rows[rowIndex];
    if (sampleIndex === undefined) return null;
    return (
      <Touchable
        aria-label={label}
        onPress={() => dispatch(cursorMoved(sampleIndex))}
        style={styles.pageButton}
      >
        <AppText variant="label">{label}</AppText>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={page}
      keyExtractor={(_sampleIndex, index) => `${index}`}
      getItemLayout={(_page, index) => ({
        index,
        length: SAMPLE_ROW_HEIGHT,
        offset: headerHeight + index * SAMPLE_ROW_HEIGHT,
      })}
      renderItem={({ item: sampleIndex }) => (
        <SampleRow
          analysis={analysis}
          sampleIndex={sampleIndex}
          filteredField={filteredField}
          rowWidth={listSize.width}
          isSelected={sampleIndex === cursorIndex}
          onPress={handleRowPress}
        />
      )}
      ListHeaderComponent={renderPageButton(startRowIndex - 1, formatCount(startRowIndex, 'earlier row'))}
      ListFooterComponent={renderPageButton(endRowIndex, formatCount(rows.length - endRowIndex, 'later row'))}
      windowSize={5}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setListSize(layout)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}

export function SampleList({
  rows,
  ...pageProps
}: Omit<RowPageProps, 'rows'> & { rows: Uint32Array | null }): ReactNode {
  return (
    <Card style={styles.card}>
      {!rows && <ActivityIndicator aria-label="Listing samples" />}
      {rows?.length === 0 && (
        <AppText variant="caption" color="textMuted" style={styles.emptyText}>
          No sample matches. Remove the filter or choose another list.
        </AppText>
      )}
      {rows && rows.length > 0 && <RowPage rows={rows} {...pageProps} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', padding: 0, overflow: 'hidden' },
  emptyText: { paddingHorizontal: 32, textAlign: 'center' },
  pageButton: { height: SAMPLE_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
