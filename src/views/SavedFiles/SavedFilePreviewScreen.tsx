import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { FilePreview } from '../../component/FilePreview/FilePreview';
import { IconButton } from '../../component/IconButton';
import { BottomBar } from '../../component/layout/BottomBar';
import { useTheme } from '../../component/theme/ThemeProvider';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { selectSavedFile } from '../../redux/savedFiles/savedFileSelectors';
import { MissingFileError, readSavedFile } from '../../redux/savedFiles/savedFileThunks';
import { FILE_TYPES } from '../../utils/files/generatedFile';
import type { SavedFile } from '../../utils/model/savedFile';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useCopyText } from '../shared/useCopyText';
import { useGoBack } from '../shared/useGoBack';
import { useTaskState } from '../shared/useTaskState';
import { useSavedFileActions } from './useSavedFileActions';

function SavedFileView({ savedFile, onRetry }: { savedFile: SavedFile; onRetry: () => void }): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const { showFileMenu, shareFile, importFile, removeFile } = useSavedFileActions(useGoBack());
  const projectName = useAppSelector(
    (state) => savedFile.projectId && selectOwnerName(state, savedFile.projectId),
  );

  const readText = useCallback(
    async () => ({ status: 'completed' as const, result: await dispatch(readSavedFile(savedFile)) }),
    [dispatch, savedFile],
  );
  const readState = useTaskState(readText);
  const file = useMemo(
    () => (readState.status === 'completed' ? { ...savedFile, text: readState.result } : null),
    [savedFile, readState],
  );
  const isMissing = readState.status === 'failed' && readState.error instanceof MissingFileError;
  const isBackup = savedFile.kind === 'backup';

  return (
    <AppScreen
      title={FILE_TYPES[savedFile.kind].label}
      subtitle={[projectName, formatRelativeTime(savedFile.createdAt)].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon="dots-horizontal"
          accessibilityLabel="File actions"
          onPress={() => showFileMenu(savedFile, isMissing)}
        />
      }
      footer={
        readState.status !== 'failed' && (
          <BottomBar>
            <Button
              label="Share"
              variant={isBackup ? 'secondary' : 'primary'}
              isExpanded={!isBackup}
              onPress={() => shareFile(savedFile)}
            />
            {isBackup && <Button label="Import" isExpanded onPress={() => importFile(savedFile)} />}
          </BottomBar>
        )
      }
    >
      {readState.status === 'running' && (
        <ActivityIndicator aria-label="Opening the file" color={colors.textMuted} style={styles.content} />
      )}
      {file && (
        <View style={styles.content}>
          <FilePreview file={file} sizeBytes={savedFile.sizeBytes} onCopy={copyText} />
        </View>
      )}
      {isMissing && (
        <EmptyState
          icon="file-question-outline"
          title="File is missing"
          message={`${savedFile.name} is no longer on this phone. Export it again if you need it.`}
        >
          <Button label="Remove from list" onPress={() => removeFile(savedFile)} />
        </EmptyState>
      )}
      {readState.status === 'failed' && !isMissing && (
        <EmptyState
          icon="file-alert-outline"
          title="File couldn’t be opened"
          message={`${savedFile.name} couldn’t be read from this phone’s storage.`}
        >
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      )}
    </AppScreen>
  );
}

export function SavedFilePreviewScreen({ route }: RouteProps<'SavedFilePreview'>): ReactNode {
  const savedFile = useAppSelector((state) => selectSavedFile(state, route.params.savedFileId));
  const [retryCount, setRetryCount] = useState(0);
  // After a deletion the screen stays mounted for its exit animation.
  if (!savedFile) return <AppScreen title="Saved file" />;
  return (
    <SavedFileView key={retryCount} savedFile={savedFile} onRetry={() => setRetryCount(retryCount + 1)} />
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
