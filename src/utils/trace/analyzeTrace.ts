import sortBy from 'lodash/sortBy';

import type { Layout } from '../model/register';
import type { Task } from '../tasks/runTask';
import { scaleProgress } from '../tasks/taskSteps';
import { createAnomalyRules, findAnomalyIndexes, type AnomalyRule } from './anomalies';
import { buildLane, type Lane } from './lanes/lane';
import type { Trace } from './trace';
import { getTracedFields } from './tracedFields';

export type TraceAnalysis = {
  trace: Trace;
  layout: Layout;
  /** In datasheet order, except that fields which never change come last. */
  lanes: Lane[];
  anomalyRules: AnomalyRule[];
  anomalyIndexes: Uint32Array;
};

const LANES_PROGRESS_SHARE = 0.7;

export function* analyzeTrace(trace: Trace, layout: Layout): Task<TraceAnalysis> {
  const fields = getTracedFields(layout);
  const laneShare = LANES_PROGRESS_SHARE / fields.length;
  const lanes: Lane[] = [];
  for (const [index, field] of fields.entries()) {
    lanes.push(yield* scaleProgress(buildLane(trace, field), index * laneShare, (index + 1) * laneShare));
  }
  const anomalyRules = createAnomalyRules(layout);
  const anomalyIndexes = yield* scaleProgress(
    findAnomalyIndexes(anomalyRules, trace),
    LANES_PROGRESS_SHARE,
    1,
  );
  return {
    trace,
    layout,
    lanes: sortBy(lanes, ({ kind }) => kind === 'constant'),
    anomalyRules,
    anomalyIndexes,
  };
}
