import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../component/Button';
import type { Recovery } from './useRecovery';

type FileButtonsProps = Pick<ButtonProps, 'size'> & { recovery: Recovery };

export function FileButtons({ recovery, size }: FileButtonsProps): ReactNode {
  return (
    <>
      <Button
        label="Export raw data"
        variant="secondary"
        size={size}
        isBusy={recovery.runningOperation === 'export'}
        onPress={recovery.showExportMenu}
      />
      <Button label="Import backup" variant="secondary" size={size} onPress={recovery.importBackup} />
    </>
  );
}
