import type { HostInstance } from 'react-native';

import type { FilePickerService } from './filePicker';
import type { FileSystemService, OutgoingFile, TransferStatus } from './fileSystem';
import type { StorageService } from './storage';

export type ShareService = {
  shareFile(file: OutgoingFile): Promise<TransferStatus>;
};

type ClipboardService = {
  getText(): Promise<string>;
  setText(text: string): void;
};

/** Neither platform has an unlock event: returning and unlocking both report `active`. */
type AppStatus = 'active' | 'inactive' | 'background';

export type AppStateService = {
  /** Returns a function that removes `listener`. */
  addListener(listener: (status: AppStatus) => void): () => void;
};

type LaunchScreenService = {
  hide(): Promise<void>;
};

type ScreenReaderService = {
  moveFocus: (view: HostInstance) => void;
};

/** Everything that the app needs from the device. The entry point constructs it. */
export type Services = {
  storage: StorageService;
  fileSystem: FileSystemService;
  filePicker: FilePickerService;
  share: ShareService;
  clipboard: ClipboardService;
  appState: AppStateService;
  launchScreen: LaunchScreenService;
  screenReader: ScreenReaderService;
};
