import { useCallback, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { readBackup } from '../../redux/backups/readBackup';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSavedFile } from '../../redux/savedFiles/savedFileSelectors';
import { getUserMessage } from '../../utils/errors/UserFacingError';
import type { TaskOptions } from '../../utils/tasks/runTask';
import { ImportJobView } from '../ImportJob/ImportJobView';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { ProgressScreen } from '../shared/ProgressScreen';
import { useGoBack } from '../shared/useGoBack';
import { READ_FAILURE_MESSAGE } from '../shared/usePickFile';
import { useTaskState } from '../shared/useTaskState';
import { BackupSummary } from './BackupSummary';
import { usePickBackup } from './usePickBackup';

const TITLE = 'Import backup';

export function ImportBackupScreen({ navigation, route: { params } }: RouteProps<'ImportBackup'>): ReactNode {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const pickBackup = usePickBackup();
  const file = useAppSelector((state) =>
    'pickedFile' in params ? params.pickedFile : selectSavedFile(state, params.savedFileId),
  );
  const reading = useTaskState(
    useCallback(
      async (options: TaskOptions) => {
        if (!file) throw new Error('params.savedFileId must be the id of a saved file');
        return dispatch(readBackup(file, options));
      },
      [dispatch, file],
    ),
  );

  if (reading.status === 'completed') {
    return (
      <ImportJobView
        title={TITLE}
        source={reading.result.source}
        itemNoun="item"
        summary={<BackupSummary backup={reading.result} />}
        onCancel={goBack}
        onDone={() => navigation.popToTop()}
      />
    );
  }

  if (reading.status === 'running') {
    return (
      <ProgressScreen
        title={TITLE}
        sourceName={file?.name ?? ''}
        label="Checking the backup"
        progress={reading.progress}
        onCancel={goBack}
      />
    );
  }

  return (
    <AppScreen title={TITLE} subtitle={file?.name} backIcon="close">
      <EmptyState
        icon="file-alert-outline"
        title="Nothing was imported"
        message={getUserMessage(reading.error, READ_FAILURE_MESSAGE)}
      >
        <Button label="Choose another file" onPress={pickBackup} />
      </EmptyState>
    </AppScreen>
  );
}
