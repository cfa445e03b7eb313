import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useStore } from 'react-redux';

import { CARD_PADDING } from '../../../component/layout/Card';
import { MIN_TOUCH_SIZE } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../redux/hooks';
import { selectCursorIndex, selectViewport } from '../../../redux/trace/traceSelectors';
import { cursorMoved, viewportPanned, viewportZoomed } from '../../../redux/trace/traceSlice';
import type { RootState } from '../../../redux/types';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { snapToEdge, snapToMarker } from '../../../utils/trace/lanes/snapCursor';
import {
  getSampleAtFraction,
  getSampleCenter,
  getViewportFraction,
} from '../../../utils/trace/lanes/viewport';
import type { LaneSlot } from './laneLayout';

const SNAP_DISTANCE = 14;

/**
 * A tap sets the cursor and a pinch zooms. A sideways drag pans, except that it moves the cursor when it
 * starts on the cursor or when the whole trace is visible. `width` is that of a lane.
 */
export function useLaneGestures(
  { trace, anomalyIndexes }: TraceAnalysis,
  slots: LaneSlot[],
  width: number,
): ReturnType<typeof useCompetingGestures> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const isCursorDragRef = useRef(false);

  const getFraction = (x: number): number => (x - CARD_PADDING) / width;
  const getSampleAt = (x: number): number =>
    getSampleAtFraction(selectViewport(store.getState()), getFraction(x), trace.sampleCount);

  const tap = useTapGesture({
    maxDistance: 8,
    onActivate: ({ x, y }) => {
      const viewport = selectViewport(store.getState());
      const lane = slots.find(({ bottom }) => y < bottom)?.lane;
      const radius = (SNAP_DISTANCE / width) * viewport.span;
      const sampleIndex = lane
        ? snapToEdge(lane, viewport, getSampleAt(x), radius)
        : snapToMarker(anomalyIndexes, getSampleAt(x), radius);
      dispatch(cursorMoved(sampleIndex));
    },
  });

  const drag = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-8, 8],
    failOffsetY: [-12, 12],
    onBegin: ({ x }) => {
      const viewport = selectViewport(store.getState());
      const cursorFraction = getViewportFraction(
        viewport,
        getSampleCenter(selectCursorIndex(store.getState())),
      );
      const isOnCursor = Math.abs(getFraction(x) - cursorFraction) * width <= MIN_TOUCH_SIZE / 2;
      isCursorDragRef.current = isOnCursor || viewport.span >= trace.sampleCount;
    },
    onUpdate: ({ x, changeX }) => {
      dispatch(isCursorDragRef.current ? cursorMoved(getSampleAt(x)) : viewportPanned(-changeX / width));
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      if (scaleChange > 0)
        dispatch(viewportZoomed({ scale: scaleChange, anchorFraction: getFraction(focalX) }));
    },
  });

  return useCompetingGestures(pinch, drag, tap);
}
