import type { ReactNode } from 'react';

import { IconButton } from '../../../component/IconButton';
import { useOverlay } from '../../../component/overlay/OverlayProvider';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectProject } from '../../../redux/projects/projectSelectors';
import { filterChanged, type LoadedTrace, type TraceFilter } from '../../../redux/trace/traceSlice';
import { getFileStem } from '../../../utils/exporters/fileStem';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import type { SampleFilter } from '../../../utils/trace/sampleRows';
import { getTracedFields } from '../../../utils/trace/tracedFields';
import { useFileActions } from '../../shared/useFileActions';
import type { SourceActions } from '../SourceView';
import { CsvSheet, type CsvExport } from './CsvSheet';
import { FilterSheet } from './FilterSheet';

export type TraceMenuActions = SourceActions & { onChangeFormat: () => void };

type TraceHeaderActionsProps = TraceMenuActions & {
  loadedTrace: LoadedTrace;
  analysis: TraceAnalysis;
  rows: Uint32Array | null;
  filter: SampleFilter | null;
};

export function TraceHeaderActions(props: TraceHeaderActionsProps): ReactNode {
  const { loadedTrace, analysis, rows, filter, onChangeFormat, onPaste, onPickFile } = props;
  const dispatch = useAppDispatch();
  const overlay = useOverlay();
  const { pendingAction, sendFile, saveFile } = useFileActions();
  const symbolPrefix = useAppSelector(
    (state) => selectProject(state, loadedTrace.projectId)?.symbolPrefix ?? '',
  );
  const fields = getTracedFields(analysis.layout);

  async function editFilter(): Promise<void> {
    const newFilter = await overlay.showSheet<TraceFilter>((close) => (
      <FilterSheet fields={fields} filter={filter} onApply={close} />
    ));
    if (newFilter) dispatch(filterChanged(newFilter));
  }

  async function exportCsv(): Promise<void> {
    if (!rows) return;
    const csvExport = await overlay.showSheet<CsvExport>((close) => (
      <CsvSheet analysis={analysis} rows={rows} onGenerated={close} />
    ));
    if (!csvExport) return;
    const file = {
      name: `${getFileStem({ symbolPrefix })}_trace.csv`,
      kind: 'trace_csv',
      text: csvExport.text,
    } as const;
    if (csvExport.destination === 'share') sendFile(file, 'share');
    else saveFile(file, loadedTrace.projectId);
  }

  function showSourceMenu(): void {
    overlay.showMenu({
      title: loadedTrace.sourceName,
      subtitle: 'Kept until you open another log or the app closes.',
      items: [
        {
          label: 'Change format',
          icon: 'tune-variant',
          description: 'Value, source, radix and byte order',
          onPress: onChangeFormat,
        },
        { label: 'Paste another log', icon: 'content-paste', onPress: onPaste },
        { label: 'Choose another file', icon: 'file-outline', onPress: onPickFile },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="filter-variant"
        accessibilityLabel="Filter"
        isDisabled={fields.length === 0}
        onPress={() => void editFilter()}
      />
      <IconButton
        icon="export-variant"
        accessibilityLabel="Export CSV"
        isDisabled={pendingAction !== null}
        onPress={() => void exportCsv()}
      />
      <IconButton icon="dots-horizontal" accessibilityLabel="Log options" onPress={showSourceMenu} />
    </>
  );
}
