import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { Notice } from '../../component/Notice';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { exportQuarantinedRecords, selectQuarantinedRecordCount } from '../../redux/recovery/rawData';
import { formatCount } from '../../utils/text/formatCount';
import { useShowError } from '../shared/useShowError';

/** Renders nothing unless a recovery has kept the raw values of damaged records. */
export function DamagedRecordsNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const recordCount = useAppSelector(selectQuarantinedRecordCount);
  if (recordCount === 0) return null;

  function exportRecords(): void {
    dispatch(exportQuarantinedRecords('picker')).then(
      ({ status }) => status === 'completed' && showToast({ message: 'Raw data exported' }),
      (error: unknown) => showError(error, 'The raw data couldn’t be exported. Try again.'),
    );
  }

  return (
    <Notice
      tone="warning"
      title={`${formatCount(recordCount, 'damaged item')} set aside`}
      message="Backups leave out what couldn’t be read. Its raw data is still on this phone."
    >
      <Button label="Export raw data" size="small" variant="secondary" onPress={exportRecords} />
    </Notice>
  );
}
