import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  getSampleCenter,
  getViewportPosition,
  isSampleVisible,
  panViewport,
  revealSample,
  zoomViewport,
  type Viewport,
} from '../../utils/trace/lanes/viewport';
import type { FormatAnswers } from '../../utils/trace/reader/formatOptions';
import type { FilterCondition, ListMode } from '../../utils/trace/sampleRows';
import type { Trace } from '../../utils/trace/trace';
import { projectsDeleted } from '../workspaceActions';

/** `trace` holds typed arrays, which is safe because this slice is never serialized. */
export type LoadedTrace = {
  projectId: string;
  sourceName: string;
  answers: FormatAnswers;
  /** The register width at which `trace` was read. */
  width: number;
  trace: Trace;
};

export type TraceFilter = { fieldId: string; condition: FilterCondition | null };

/** The most recent trace. It outlives its screen, so the user can edit the layout and return to it. */
export type TraceState = {
  loadedTrace: LoadedTrace | null;
  cursorIndex: number;
  viewport: Viewport;
  listMode: ListMode;
  filter: TraceFilter | null;
};

export const INITIAL_TRACE_STATE: TraceState = {
  loadedTrace: null,
  cursorIndex: 0,
  viewport: { start: 0, span: 0 },
  listMode: 'changes',
  filter: null,
};

function getSampleCount({ loadedTrace }: TraceState): number {
  return loadedTrace?.trace.sampleCount ?? 0;
}

function getDefaultZoomAnchor({ viewport, cursorIndex }: TraceState): number {
  return isSampleVisible(viewport, cursorIndex)
    ? getSampleCenter(cursorIndex)
    : getViewportPosition(viewport, 0.5);
}

const traceSlice = createSlice({
  name: 'trace',
  initialState: INITIAL_TRACE_STATE,
  reducers: {
    traceLoaded: (_state, { payload }: PayloadAction<LoadedTrace>) => ({
      ...INITIAL_TRACE_STATE,
      loadedTrace: payload,
      viewport: { start: 0, span: payload.trace.sampleCount },
    }),
    traceClosed: () => INITIAL_TRACE_STATE,
    cursorMoved(state, { payload: sampleIndex }: PayloadAction<number>) {
      state.cursorIndex = sampleIndex;
      state.viewport = revealSample(state.viewport, sampleIndex, getSampleCount(state));
    },
    viewportPanned(state, { payload: fraction }: PayloadAction<number>) {
      state.viewport = panViewport(state.viewport, fraction, getSampleCount(state));
    },
    /** `anchorFraction` is the point of the lanes, from 0 to 1, that stays fixed. It defaults to the cursor. */
    viewportZoomed(state, { payload }: PayloadAction<{ scale: number; anchorFraction?: number }>) {
      const { scale, anchorFraction } = payload;
      const anchor =
        anchorFraction === undefined
          ? getDefaultZoomAnchor(state)
          : getViewportPosition(state.viewport, anchorFraction);
      state.viewport = zoomViewport(state.viewport, scale, anchor, getSampleCount(state));
    },
    listModeChanged(state, { payload }: PayloadAction<ListMode>) {
      state.listMode = payload;
    },
    filterChanged(state, { payload }: PayloadAction<TraceFilter | null>) {
      state.filter = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(projectsDeleted, (state, { payload }) =>
      state.loadedTrace && payload.projectIds.includes(state.loadedTrace.projectId)
        ? INITIAL_TRACE_STATE
        : state,
    );
  },
});

export const traceReducer = traceSlice.reducer;
export const {
  traceLoaded,
  traceClosed,
  cursorMoved,
  viewportPanned,
  viewportZoomed,
  listModeChanged,
  filterChanged,
} = traceSlice.actions;
