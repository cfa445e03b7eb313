import type { ReactNode } from 'react';

import { IconButton } from '../../component/IconButton';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';

export function LibraryScreen({ navigation }: RouteProps<'Library'>): ReactNode {
  return (
    <AppScreen
      isTopLevel
      title="Projects"
      actions={
        <>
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
      }
    />
  );
}
