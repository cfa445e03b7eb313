import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Divider } from '../../../component/layout/Card';
import type { Field } from '../../../utils/model/field';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { LaneControls } from './LaneControls';
import { layOutLanes } from './laneLayout';
import { LaneRuler } from './LaneRuler';
import { LaneScroller } from './LaneScroller';

type LaneCardProps = { analysis: TraceAnalysis; rows: Uint32Array | null; filteredField: Field | undefined };

export function LaneCard({ analysis, rows, filteredField }: LaneCardProps): ReactNode {
  const { height } = useWindowDimensions();
  const slots = useMemo(
    () => layOutLanes(analysis, filteredField, height),
    [analysis, filteredField, height],
  );
  return (
    <Card style={styles.card}>
      <LaneRuler trace={analysis.trace} />
      {/* The key scrolls back to the top, where the filtered field's lane is. */}
      <LaneScroller key={filteredField?.id} analysis={analysis} slots={slots} />
      <Divider />
      <LaneControls sampleCount={analysis.trace.sampleCount} rows={rows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: 0, overflow: 'hidden' },
});
