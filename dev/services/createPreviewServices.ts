import { createStore } from 'idb-keyval';
import noop from 'lodash/noop';

import type { AppStateService, Services } from '../../src/api/services';
import type { Faults } from '../faults';
import { downloadFile } from './downloadFile';
import { createPreviewFilePicker } from './previewFilePicker';
import { createPreviewFileSystem } from './previewFileSystem';
import { createPreviewStorage } from './previewStorage';

const appState: AppStateService = {
  addListener(listener) {
    const reportStatus = (): void => listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', reportStatus);
    return () => document.removeEventListener('visibilitychange', reportStatus);
  },
};

/** Each `workspaceName` has its own IndexedDB databases. */
export function createPreviewServices(workspaceName: string, faults: Faults): Services {
  const fileSystem = createPreviewFileSystem(
    createStore(`maskwork-${workspaceName}-files`, 'entries'),
    faults,
  );
  return {
    storage: createPreviewStorage(createStore(`maskwork-${workspaceName}-storage`, 'entries'), faults),
    fileSystem,
    filePicker: createPreviewFilePicker(fileSystem, faults),
    share: { shareFile: (file) => downloadFile(fileSystem, file) },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => void navigator.clipboard.writeText(text),
    },
    appState,
    launchScreen: { hide: async () => document.getElementById('root')?.removeAttribute('aria-busy') },
    screenReader: { moveFocus: noop },
  };
}
