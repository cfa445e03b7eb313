import { useDeferredValue, useMemo } from 'react';

import { selectExportSource } from '../../redux/exports/exportSelectors';
import { useAppSelector } from '../../redux/hooks';
import type { ExportKind } from '../../utils/exporters/exportFormats';
import { prepareExport, type ExportResult } from '../../utils/exporters/prepareExport';

/** `versionId` is `null` for the project's current state. */
export type ExportSelection = { kind: ExportKind; versionId: string | null };

/** Returns `undefined` if the project or version does not exist. */
export function useExportResult(projectId: string, selection: ExportSelection): ExportResult | undefined {
  // Deferring lets the new selection appear before its file is generated.
  const { kind, versionId } = useDeferredValue(selection);
  const source = useAppSelector((state) => selectExportSource(state, projectId, versionId));
  return useMemo(() => source && prepareExport(kind, source), [kind, source]);
}
