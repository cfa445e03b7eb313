import { useMemo } from 'react';

import type { LibraryEntry } from '../../utils/library/libraryEntries';
import type { Workspace } from '../../utils/model/workspace';
import { useFocusedSelector } from '../shared/useFocusedSelector';

export function useLibraryEntries(listEntries: (workspace: Workspace) => LibraryEntry[]): LibraryEntry[] {
  const workspace = useFocusedSelector((state) => state.workspace);
  return useMemo(() => listEntries(workspace), [listEntries, workspace]);
}
