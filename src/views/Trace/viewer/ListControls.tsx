import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../component/Badge';
import { SegmentedControl, type Segment } from '../../../component/inputs/SegmentedControl';
import { SPACING } from '../../../component/theme/tokens';
import { Touchable } from '../../../component/Touchable';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectListMode } from '../../../redux/trace/traceSelectors';
import { filterChanged, listModeChanged } from '../../../redux/trace/traceSlice';
import { formatCount, formatInteger } from '../../../utils/text/formatCount';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { describeFilter, type ListMode, type SampleFilter } from '../../../utils/trace/sampleRows';
import { countSkippedLines, hasLostValues } from '../../../utils/trace/skippedLines';
import { useAppNavigation } from '../../navigation/routes';

type ListControlsProps = {
  projectId: string;
  analysis: TraceAnalysis;
  filter: SampleFilter | null;
  rowCount: number;
};

const BADGE_HIT_SLOP = { top: 11, bottom: 11 };

export function ListControls({ projectId, analysis, filter, rowCount }: ListControlsProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const listMode = useAppSelector(selectListMode);
  const anomalyCount = analysis.anomalyIndexes.length;
  const skippedLineCount = countSkippedLines(analysis.trace);
  const tooWideCount = analysis.trace.skippedLines.too_wide.lineNumbers.length;

  const segments: Segment<ListMode>[] = [
    { value: 'changes', label: 'Changes' },
    { value: 'all', label: 'All samples' },
  ];
  if (anomalyCount > 0 || listMode === 'anomalies') segments.push({ value: 'anomalies', label: 'Anomalies' });

  const tooWideNote = tooWideCount > 0 && !filter ? `, ${formatInteger(tooWideCount)} too wide` : '';
  const skippedLabel = `${formatCount(skippedLineCount, 'line')} skipped${tooWideNote}`;
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Samples to list"
        segmentRole="tab"
        segments={segments}
        value={listMode}
        onChange={(mode) => dispatch(listModeChanged(mode))}
      />
      {(filter !== null || skippedLineCount > 0) && (
        <View style={styles.badges}>
          {filter && (
            <Touchable
              aria-label={`Remove filter ${describeFilter(filter)}`}
              hitSlop={BADGE_HIT_SLOP}
              onPress={() => dispatch(filterChanged(null))}
              style={styles.filterBadge}
            >
              <Badge
                field={filter.field}
                icon="close"
                numberOfLines={1}
                label={`${describeFilter(filter)} · ${formatCount(rowCount, 'row')}`}
              />
            </Touchable>
          )}
          {skippedLineCount > 0 && (
            <Touchable
              aria-label={skippedLabel}
              hitSlop={BADGE_HIT_SLOP}
              onPress={() => navigation.navigate('SkippedLines', { projectId })}
            >
              {hasLostValues(analysis.trace) ? (
                <Badge tone="warning" icon="alert-outline" label={skippedLabel} />
              ) : (
                <Badge icon="information-outline" label={skippedLabel} />
              )}
            </Touchable>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: SPACING.sm },
  filterBadge: { flexShrink: 1 },
});
