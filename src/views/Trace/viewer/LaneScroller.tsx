import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../component/AppText';
import { CARD_PADDING } from '../../../component/layout/Card';
import { useMeasuredWidth } from '../../../component/layout/useMeasuredWidth';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { useAppSelector } from '../../../redux/hooks';
import { selectCursorIndex, selectViewport } from '../../../redux/trace/traceSelectors';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { getSampleCenter, getViewportFraction, isSampleVisible } from '../../../utils/trace/lanes/viewport';
import { LANE_TITLE_HEIGHT, type LaneSlot } from './laneLayout';
import { AnomalyLane, FieldLane } from './LaneViews';
import { useLaneGestures } from './useLaneGestures';

/** Lanes are drawn up to this distance outside the visible area. */
const OVERSCAN_HEIGHT = 100;
const CURSOR_WIDTH = 1.5;

/** Draws the lanes near the visible area, and the cursor. */
export function LaneScroller({ analysis, slots }: { analysis: TraceAnalysis; slots: LaneSlot[] }): ReactNode {
  const styles = useStyles();
  const viewport = useAppSelector(selectViewport);
  const cursorIndex = useAppSelector(selectCursorIndex);
  const [contentWidth, handleContentLayout] = useMeasuredWidth();
  const [visibleHeight, setVisibleHeight] = useState(useWindowDimensions().height / 2);
  const [scrollOffset, setScrollOffset] = useState(0);
  const width = contentWidth - 2 * CARD_PADDING;
  const gesture = useLaneGestures(analysis, slots, width);

  const visibleSlots = slots.filter(
    ({ top, bottom }) =>
      bottom > scrollOffset - OVERSCAN_HEIGHT && top < scrollOffset + visibleHeight + OVERSCAN_HEIGHT,
  );
  const cursorLeft = CARD_PADDING + getViewportFraction(viewport, getSampleCenter(cursorIndex)) * width;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={handleContentLayout} style={{ height: slots.at(-1)?.bottom }}>
          {isSampleVisible(viewport, cursorIndex) && <View style={[styles.cursor, { left: cursorLeft }]} />}
          {visibleSlots.map(({ lane, top, graphHeight }) => (
            <View key={lane?.field.id ?? 'anomalies'} style={[styles.slot, { top }]}>
              {lane ? (
                <FieldLane
                  trace={analysis.trace}
                  lane={lane}
                  viewport={viewport}
                  width={width}
                  height={graphHeight}
                  cursorIndex={cursorIndex}
                />
              ) : (
                <AnomalyLane
                  anomalyIndexes={analysis.anomalyIndexes}
                  viewport={viewport}
                  width={width}
                  height={graphHeight}
                />
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
      {analysis.lanes.length === 0 && (
        <AppText variant="caption" color="textMuted" style={styles.emptyText}>
          Add fields in the Workbench to see their lanes.
        </AppText>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { position: 'absolute', left: CARD_PADDING, right: CARD_PADDING },
  // It lies behind the lanes, so that it cannot cover a one-sample pulse.
  cursor: {
    position: 'absolute',
    top: LANE_TITLE_HEIGHT,
    bottom: 0,
    width: CURSOR_WIDTH,
    marginLeft: -CURSOR_WIDTH / 2,
    backgroundColor: colors.text,
  },
  emptyText: { padding: CARD_PADDING, textAlign: 'center' },
}));
