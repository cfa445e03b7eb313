import type { ReactNode } from 'react';

import { IconButton } from '../../component/IconButton';
import { useAppNavigation } from '../navigation/routes';

export function LibraryHeaderActions(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        icon="tray-arrow-down"
        accessibilityLabel="Import from file or text"
        onPress={() => navigation.navigate('ImportRegisters')}
      />
      <IconButton
        icon="folder-outline"
        accessibilityLabel="Saved Files"
        onPress={() => navigation.navigate('SavedFiles')}
      />
      <IconButton
        icon="archive-outline"
        accessibilityLabel="Backups"
        onPress={() => navigation.navigate('Backups')}
      />
    </>
  );
}
