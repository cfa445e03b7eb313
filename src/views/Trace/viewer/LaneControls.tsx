import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../component/IconButton';
import { useMeasuredWidth } from '../../../component/layout/useMeasuredWidth';
import { MIN_TOUCH_SIZE } from '../../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectCursorIndex, selectListMode, selectViewport } from '../../../redux/trace/traceSelectors';
import { cursorMoved, viewportPanned, viewportZoomed } from '../../../redux/trace/traceSlice';
import { MIN_VIEWPORT_SPAN } from '../../../utils/trace/lanes/viewport';
import { findNextRow, findPreviousRow, type ListMode } from '../../../utils/trace/sampleRows';

const ZOOM_STEP = 4;
const PAN_STEP_FRACTION = 0.75;
const BUTTON_COUNT = 7;

const ROW_NOUNS: Record<ListMode, string> = { changes: 'change', all: 'sample', anomalies: 'anomaly' };

export function LaneControls({
  sampleCount,
  rows,
}: {
  sampleCount: number;
  rows: Uint32Array | null;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { start, span } = useAppSelector(selectViewport);
  const cursorIndex = useAppSelector(selectCursorIndex);
  const rowNoun = ROW_NOUNS[useAppSelector(selectListMode)];
  const [width, handleLayout] = useMeasuredWidth();
  const previousIndex = rows ? findPreviousRow(rows, cursorIndex) : undefined;
  const nextIndex = rows ? findNextRow(rows, cursorIndex) : undefined;

  return (
    <View onLayout={handleLayout} style={styles.row}>
      <IconButton
        icon="magnify-minus-outline"
        accessibilityLabel="Zoom out"
        isDisabled={span >= sampleCount}
        onPress={() => dispatch(viewportZoomed({ scale: 1 / ZOOM_STEP }))}
      />
      <IconButton
        icon="magnify-plus-outline"
        accessibilityLabel="Zoom in"
        isDisabled={span <= MIN_VIEWPORT_SPAN}
        onPress={() => dispatch(viewportZoomed({ scale: ZOOM_STEP }))}
      />
      {width >= BUTTON_COUNT * MIN_TOUCH_SIZE && (
        <IconButton
          icon="arrow-expand-horizontal"
          size={22}
          accessibilityLabel="Show whole trace"
          isDisabled={span >= sampleCount}
          onPress={() => dispatch(viewportZoomed({ scale: 1 / sampleCount }))}
        />
      )}
      <IconButton
        icon="chevron-double-left"
        accessibilityLabel="Pan left"
        isDisabled={start <= 0}
        onPress={() => dispatch(viewportPanned(-PAN_STEP_FRACTION))}
      />
      <IconButton
        icon="chevron-double-right"
        accessibilityLabel="Pan right"
        isDisabled={start >= sampleCount - span}
        onPress={() => dispatch(viewportPanned(PAN_STEP_FRACTION))}
      />
      <IconButton
        icon="skip-previous"
        accessibilityLabel={`Previous ${rowNoun}`}
        isDisabled={previousIndex === undefined}
        onPress={() => dispatch(cursorMoved(previousIndex ?? cursorIndex))}
        style={styles.firstCursorButton}
      />
      <IconButton
        icon="skip-next"
        accessibilityLabel={`Next ${rowNoun}`}
        isDisabled={nextIndex === undefined}
        onPress={() => dispatch(cursorMoved(nextIndex ?? cursorIndex))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  firstCursorButton: { marginLeft: 'auto' },
});
