import { createFakeFileSystem } from './fakes/fakeFileSystem';
import { createFakeFilePicker, createFakeShare } from './fakes/fakeFileTransfer';
import { createFakeStorage } from './fakes/fakeStorage';

function createFakeClipboard() {
  const clipboard = {
    text: '',
    getText: async () => clipboard.text,
    setText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

function createFakeAppState() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** `status` is `active`, `inactive` or `background`. */
    emitStatus(status) {
      for (const listener of [...listeners]) listener(status);
    },
  };
}

function createFakeLaunchScreen() {
  const launchScreen = {
    isVisible: true,
    async hide() {
      launchScreen.isVisible = false;
    },
  };
  return launchScreen;
}

/** In-memory `Services`. Each fake has extra properties to inspect it and to make it fail. */
export function createFakeServices() {
  const fileSystem = createFakeFileSystem();
  return {
    storage: createFakeStorage(),
    fileSystem,
    filePicker: createFakeFilePicker(fileSystem),
    share: createFakeShare(fileSystem),
    clipboard: createFakeClipboard(),
    appState: createFakeAppState(),
    launchScreen: createFakeLaunchScreen(),
    screenReader: { moveFocus: jest.fn() },
  };
}

/**
 * Returns the services of the next launch, as if the process were killed now. They hold what is stored at
 * this moment, and later storage calls of the old process cannot reach them.
 */
export function restartServices(services) {
  return {
    ...services,
    storage: createFakeStorage(services.storage.entries),
    appState: createFakeAppState(),
    launchScreen: createFakeLaunchScreen(),
  };
}
