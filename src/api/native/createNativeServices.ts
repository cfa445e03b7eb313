import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppStateService, Services } from '../services';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeShare } from './nativeShare';

/** Names the SQLite file that holds the workspace, so it must never change. */
const DATABASE_NAME = 'workspace';

const nativeAppState: AppStateService = {
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
};

export function createNativeServices(): Services {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    fileSystem: nativeFileSystem,
    filePicker: nativeFilePicker,
    share: nativeShare,
    clipboard: { getText: () => Clipboard.getString(), setText: (text) => Clipboard.setString(text) },
    appState: nativeAppState,
    launchScreen: { hide: () => BootSplash.hide({ fade: true }) },
    screenReader: { moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') },
  };
}
