import xor from 'lodash/xor';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { IconButton } from '../../component/IconButton';
import { SearchField } from '../../component/inputs/SearchField';
import { FixedContent } from '../../component/layout/FixedContent';
import type { ScreenHeaderProps } from '../../component/layout/ScreenHeader';
import { listProjectEntries } from '../../utils/library/libraryEntries';
import { getGroupName, listGroupNames, searchEntries } from '../../utils/library/searchEntries';
import { formatInteger } from '../../utils/text/formatCount';
import { AppScreen } from '../shared/AppScreen';
import { useHardwareBack } from '../shared/useHardwareBack';
import { EmptyLibrary } from './EmptyLibrary';
import { GroupFilter } from './GroupFilter';
import { LibraryHeaderActions } from './LibraryHeaderActions';
import { LibraryList } from './LibraryList';
import { NewProjectButton, NewProjectButtonSpacer } from './NewProjectButton';
import { useDeleteProjects } from './useDeleteProjects';
import { useLibraryEntries } from './useLibraryEntries';

export function ProjectsTab(): ReactNode {
  const deleteProjects = useDeleteProjects();
  const entries = useLibraryEntries(listProjectEntries);
  const [query, setQuery] = useState('');
  const [chosenGroupName, setChosenGroupName] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const groupNames = useMemo(() => listGroupNames(entries), [entries]);
  // The chosen group disappears with its last project.
  const groupName = groupNames.find((name) => name === chosenGroupName) ?? null;
  const visibleEntries = useMemo(() => {
    const groupEntries =
      groupName === null ? entries : entries.filter((entry) => getGroupName(entry) === groupName);
    return searchEntries(groupEntries, query);
  }, [entries, groupName, query]);

  const endSelection = (): void => setSelectedIds(null);
  useHardwareBack(selectedIds !== null, endSelection);

  function clearFilters(): void {
    setQuery('');
    setChosenGroupName(null);
  }

  function getSelectionHeader(projectIds: string[]): ScreenHeaderProps {
    const visibleIds = visibleEntries.map(({ owner }) => owner.id);
    const isAllSelected = visibleIds.every((projectId) => selectedIds?.has(projectId));
    return {
      title: `${formatInteger(projectIds.length)} selected`,
      backIcon: 'close',
      onBack: endSelection,
      actions: (
        <>
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            variant="plain"
            size="small"
            onPress={() => setSelectedIds(new Set(isAllSelected ? [] : visibleIds))}
          />
          <IconButton
            icon="trash-can-outline"
            color="error"
            accessibilityLabel="Delete selected projects"
            isDisabled={projectIds.length === 0}
            onPress={() => void deleteProjects(projectIds).then((isDeleted) => isDeleted && endSelection())}
          />
        </>
      ),
    };
  }

  const header = selectedIds
    ? getSelectionHeader([...selectedIds])
    : { title: 'Projects', actions: <LibraryHeaderActions /> };

  return (
    <AppScreen
      isTopLevel
      {...header}
      floatingButton={entries.length > 0 && !selectedIds && <NewProjectButton />}
    >
      {entries.length === 0 ? (
        <EmptyLibrary />
      ) : (
        <>
          <FixedContent>
            <SearchField label="Search projects" value={query} onChangeText={setQuery} />
          </FixedContent>
          <GroupFilter groupNames={groupNames} selectedGroupName={groupName} onChange={setChosenGroupName} />
          <LibraryList
            key={groupName}
            entries={visibleEntries}
            query={query}
            onClearSearch={clearFilters}
            selectedIds={selectedIds}
            onSelectionToggle={(projectId) =>
              setSelectedIds(new Set(xor([...(selectedIds ?? [])], [projectId])))
            }
            footer={<NewProjectButtonSpacer />}
          />
        </>
      )}
    </AppScreen>
  );
}
