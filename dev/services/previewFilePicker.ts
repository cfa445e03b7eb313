import type { FilePickerService, PickedFile } from '../../src/api/filePicker';
import type { FileSystemService } from '../../src/api/fileSystem';
import { simulateReadFaults, type Faults } from '../faults';
import { downloadFile } from './downloadFile';

export function createPreviewFilePicker(fileSystem: FileSystemService, faults: Faults): FilePickerService {
  const input = document.createElement('input');
  input.type = 'file';

  return {
    async pickFile(): Promise<PickedFile | null> {
      input.value = '';
      await new Promise((resolve) => {
        input.onchange = resolve;
        input.oncancel = resolve;
        input.click();
      });
      const file = input.files?.[0];
      return file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null;
    },
    async readText(file) {
      await simulateReadFaults(faults);
      return (await fetch(file.uri)).text();
    },
    saveFile: (file) => downloadFile(fileSystem, file),
  };
}
