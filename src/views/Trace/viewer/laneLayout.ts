import sortBy from 'lodash/sortBy';

import type { Field } from '../../../utils/model/field';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import type { Lane, LaneKind } from '../../../utils/trace/lanes/lane';

/** `lane` is `null` for the row of anomaly markers. */
export type LaneSlot = { lane: Lane | null; top: number; bottom: number; graphHeight: number };

export const LANE_TITLE_HEIGHT = 18;
const LANE_GAP = 6;

const PLOT_WINDOW_SHARE = 0.08;

const MIN_GRAPH_HEIGHTS: Record<LaneKind | 'markers', number> = {
  number: 50,
  choice: 24,
  flag: 18,
  constant: 0,
  markers: 10,
};

/** Stacks the anomaly markers, the lane of `filteredField`, then the other lanes. Plots grow with the window. */
export function layOutLanes(
  { lanes, anomalyIndexes }: TraceAnalysis,
  filteredField: Field | undefined,
  windowHeight: number,
): LaneSlot[] {
  const orderedLanes = sortBy(lanes, ({ field }) => field.id !== filteredField?.id);
  let bottom = 0;
  return (anomalyIndexes.length > 0 ? [null, ...orderedLanes] : orderedLanes).map((lane) => {
    const top = bottom;
    const plotHeight = lane?.kind === 'number' ? Math.round(windowHeight * PLOT_WINDOW_SHARE) : 0;
    const graphHeight = Math.max(MIN_GRAPH_HEIGHTS[lane?.kind ?? 'markers'], plotHeight);
    bottom += LANE_TITLE_HEIGHT + graphHeight + LANE_GAP;
    return { lane, top, bottom, graphHeight };
  });
}
