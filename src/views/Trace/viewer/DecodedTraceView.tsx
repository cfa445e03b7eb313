import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../../component/layout/BottomBar';
import { SCREEN_MARGIN, SPACING } from '../../../component/theme/tokens';
import { useAppSelector } from '../../../redux/hooks';
import { selectOwnerName } from '../../../redux/layout/layoutSelectors';
import { selectListMode, selectSampleFilter } from '../../../redux/trace/traceSelectors';
import type { LoadedTrace } from '../../../redux/trace/traceSlice';
import { runTask, type TaskOptions } from '../../../utils/tasks/runTask';
import { formatCount } from '../../../utils/text/formatCount';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { findSampleRows } from '../../../utils/trace/sampleRows';
import { AppScreen } from '../../shared/AppScreen';
import { useTaskState } from '../../shared/useTaskState';
import { useLatestResult } from '../useLatestResult';
import { LaneCard } from './LaneCard';
import { ListControls } from './ListControls';
import { SampleActions } from './SampleActions';
import { SampleList } from './SampleList';
import { TraceHeaderActions, type TraceMenuActions } from './TraceHeaderActions';

type DecodedTraceViewProps = TraceMenuActions & { loadedTrace: LoadedTrace; analysis: TraceAnalysis };

const MIN_REGULAR_WIDTH = 350;

export function DecodedTraceView({
  loadedTrace,
  analysis,
  ...menuActions
}: DecodedTraceViewProps): ReactNode {
  const { projectId } = loadedTrace;
  const { trace, anomalyIndexes } = analysis;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const filter = useAppSelector((state) => selectSampleFilter(state, projectId));
  const listMode = useAppSelector(selectListMode);
  const rows = useLatestResult(
    useTaskState(
      useCallback(
        (options: TaskOptions) => runTask(findSampleRows(trace, listMode, filter, anomalyIndexes), options),
        [trace, listMode, filter, anomalyIndexes],
      ),
    ),
  );

  const isSideBySide = windowWidth > windowHeight;
  const isCompact = isSideBySide || windowWidth < MIN_REGULAR_WIDTH;
  const sampleActions = <SampleActions projectId={projectId} analysis={analysis} isCompact={isCompact} />;
  return (
    <AppScreen
      title="Trace"
      subtitle={`${formatCount(trace.sampleCount, 'sample')} · ${projectName}`}
      isFullWidth
      actions={
        <TraceHeaderActions
          loadedTrace={loadedTrace}
          analysis={analysis}
          rows={rows}
          filter={filter}
          {...menuActions}
        />
      }
      footer={!isSideBySide && <BottomBar>{sampleActions}</BottomBar>}
    >
      <View
        style={[
          styles.panes,
          isSideBySide && [styles.row, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }],
        ]}
      >
        <View style={isSideBySide ? styles.sideLanePane : styles.topLanePane}>
          <LaneCard analysis={analysis} rows={rows} filteredField={filter?.field} />
        </View>
        <View style={styles.listPane}>
          <ListControls
            projectId={projectId}
            analysis={analysis}
            filter={filter}
            rowCount={rows?.length ?? 0}
          />
          <SampleList analysis={analysis} rows={rows} filteredField={filter?.field} />
          {isSideBySide && <View style={styles.row}>{sampleActions}</View>}
        </View>
      </View>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  topLanePane: { maxHeight: '55%' },
  sideLanePane: { flex: 1.25 },
  listPane: { flex: 1, gap: SPACING.sm },
});
