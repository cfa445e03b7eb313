import { screen } from '@testing-library/react-native';

import BACKUP from '../../../test/fixtures/backup-v1.json';
import { EXAMPLE_SVD_FILE } from '../../../test/support/exampleSvdFile';
import { chooseFile, openImportRegisters, pasteText } from '../../../test/support/importRegistersActions';
import { advanceTime, pressButton } from '../../../test/support/renderApp';

let services;

beforeEach(async () => {
  ({ services } = await openImportRegisters());
});

describe('choosing a source', () => {
  test('stays on the first step when the picker is cancelled', async () => {
    await pressButton('Choose file');
    expect(screen.getByRole('heading', { name: 'CMSIS-SVD file' })).toBeOnTheScreen();
  });

  test('reports an empty clipboard', async () => {
    await pasteText(services, ' \n');
    expect(screen.getByText('There’s no text to paste. Copy macros or table rows first.')).toBeOnTheScreen();
  });

  test.each([
    ['chip.svd', 100_000_001, 'This file is too large. The limit for an SVD file is 100 MB.'],
    [
      'chip.h',
      25_000_001,
      'This file is too large. The limit is 25 MB, or 100 MB for a file named .svd or .xml.',
    ],
  ])('refuses %s of %i bytes without reading it', async (name, sizeBytes, expectedMessage) => {
    const readText = jest.spyOn(services.filePicker, 'readText');
    await chooseFile(services, { name, sizeBytes });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('accepts another file after a binary one', async () => {
    await chooseFile(services, { name: 'chip.pack', text: 'PK\u0003\u0004\0\0' });
    expect(screen.getByText(/^This file isn’t UTF-8 text/)).toBeOnTheScreen();
    await chooseFile(services);
    expect(screen.getByRole('button', { name: 'DMA1' })).toBeOnTheScreen();
  });

  test('opens a backup file in Import backup', async () => {
    await chooseFile(services, { name: 'bench.json', text: JSON.stringify(BACKUP) });
    expect(screen.getByRole('heading', { name: 'Import backup' })).toBeOnTheScreen();
  });

  test('names a pasted backup', async () => {
    await pasteText(services, JSON.stringify(BACKUP));
    expect(screen.getByText(/^This is a Maskwork backup/)).toBeOnTheScreen();
  });

  test('reports an empty file', async () => {
    await chooseFile(services, { text: '' });
    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  });

  test('reports a file that cannot be read', async () => {
    services.filePicker.isReadFailing = true;
    await chooseFile(services);
    expect(screen.getByText(/^The file couldn’t be read/)).toBeOnTheScreen();
  });

  test('ignores a read that finishes after Cancel', async () => {
    services.filePicker.readText = () =>
      new Promise((resolve) => setTimeout(resolve, 5_000, EXAMPLE_SVD_FILE.text));
    await chooseFile(services);
    await pressButton('Cancel');
    await advanceTime(5_000);
    expect(screen.getByRole('heading', { name: 'CMSIS-SVD file' })).toBeOnTheScreen();
  });
});
