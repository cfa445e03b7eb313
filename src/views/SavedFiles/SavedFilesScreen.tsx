import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { SearchField } from '../../component/inputs/SearchField';
import { FixedContent } from '../../component/layout/FixedContent';
import { List } from '../../component/layout/List';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSavedFiles } from '../../redux/savedFiles/savedFileSelectors';
import { findMissingFileIds } from '../../redux/savedFiles/savedFileThunks';
import { FILE_TYPES } from '../../utils/files/generatedFile';
import { filterByQuery } from '../../utils/text/search';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { SavedFileRow } from './SavedFileRow';
import { useSavedFileActions } from './useSavedFileActions';

export function SavedFilesScreen({ navigation }: RouteProps<'SavedFiles'>): ReactNode {
  const dispatch = useAppDispatch();
  const savedFiles = useAppSelector(selectSavedFiles);
  const { showFileMenu } = useSavedFileActions();
  const [query, setQuery] = useState('');
  const [missingFileIds, setMissingFileIds] = useState<ReadonlySet<string>>(new Set());
  useEffect(() => void dispatch(findMissingFileIds()).then(setMissingFileIds), [dispatch]);

  if (savedFiles.length === 0) {
    return (
      <AppScreen title="Saved Files">
        <EmptyState
          icon="folder-outline"
          title="No saved files yet"
          message="Open a project and tap Export to save a C header, a specification or a diagram here."
        >
          <Button label="Go to Library" onPress={() => navigation.popToTop()} />
        </EmptyState>
      </AppScreen>
    );
  }

  const matchingFiles = filterByQuery(
    savedFiles,
    query,
    ({ name, kind }) => `${name} ${FILE_TYPES[kind].label}`,
  );
  return (
    <AppScreen title="Saved Files">
      <FixedContent>
        <SearchField label="Search files" value={query} onChangeText={setQuery} />
      </FixedContent>
      {matchingFiles.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="No matching files"
          message="Search by file name or type, such as “header”."
        />
      ) : (
        <List
          items={matchingFiles}
          getKey={(savedFile) => savedFile.id}
          renderItem={(savedFile) => (
            <SavedFileRow
              savedFile={savedFile}
              isMissing={missingFileIds.has(savedFile.id)}
              onOpen={() => navigation.navigate('SavedFilePreview', { savedFileId: savedFile.id })}
              onShowMenu={() => showFileMenu(savedFile, missingFileIds.has(savedFile.id))}
            />
          )}
        />
      )}
    </AppScreen>
  );
}
