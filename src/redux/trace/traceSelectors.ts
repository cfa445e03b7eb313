import { createSelector } from '@reduxjs/toolkit';

import { getFieldWidth } from '../../utils/bits/bitRange';
import { getMaxValue } from '../../utils/bits/fieldMath';
import type { Viewport } from '../../utils/trace/lanes/viewport';
import type { ListMode, SampleFilter } from '../../utils/trace/sampleRows';
import { getTracedFields } from '../../utils/trace/tracedFields';
import { selectLayout } from '../layout/layoutSelectors';
import type { RootState } from '../types';
import type { LoadedTrace } from './traceSlice';

export function selectLoadedTrace({ trace }: RootState, projectId: string): LoadedTrace | null {
  return trace.loadedTrace?.projectId === projectId ? trace.loadedTrace : null;
}

export function selectCursorIndex(state: RootState): number {
  return state.trace.cursorIndex;
}

export function selectViewport(state: RootState): Viewport {
  return state.trace.viewport;
}

export function selectListMode(state: RootState): ListMode {
  return state.trace.listMode;
}

/** Returns `null` if a layout edit has removed the filter's field or made it too narrow for the value. */
export const selectSampleFilter = createSelector(
  [selectLayout, (state: RootState) => state.trace.filter],
  (layout, filter): SampleFilter | null => {
    const field = getTracedFields(layout).find(({ id }) => id === filter?.fieldId);
    if (!filter || !field) return null;
    const { condition } = filter;
    return BigInt(condition?.fieldValue ?? 0) <= getMaxValue(getFieldWidth(field))
      ? { field, condition }
      : null;
  },
);
