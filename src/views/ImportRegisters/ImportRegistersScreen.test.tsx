import { fireEvent, screen } from '@testing-library/react-native';

import { EXAMPLE_SVD_FILE } from '../../../test/support/exampleSvdFile';
import { mockBackHandler, pressHardwareBack } from '../../../test/support/hardwareBack';
import {
  chooseFile,
  openImportRegisters,
  readSavedWorkspace,
} from '../../../test/support/importRegistersActions';
import { enterText, pressButton, pressControl } from '../../../test/support/renderApp';

const SEARCH_LABEL = 'Search this device';

let services;

beforeEach(async () => {
  mockBackHandler();
  ({ services } = await openImportRegisters());
});

async function openPeripheral(name) {
  await chooseFile(services);
  await pressButton(name);
}

describe('an SVD file', () => {
  test('imports the registers selected in several peripherals', async () => {
    await openPeripheral('DMA2');
    await pressControl('checkbox', 'DMA2_ADDR1');
    await enterText(SEARCH_LABEL, 'uart1');
    await pressControl('checkbox', 'UART1_BAUD');
    await pressButton('Import 2 registers');

    expect((await readSavedWorkspace(services)).projects).toMatchObject([
      { name: 'DMA2_ADDR1', groupName: 'DMA2', address: '0x40026414' },
      { name: 'UART1_BAUD', groupName: 'UART1', address: '0x40011400' },
    ]);
  });

  test.each(['chip.xml', 'chip.txt'])('is recognized under the name %s', async (name) => {
    await chooseFile(services, { name });
    expect(screen.getByText(`${name} · 5 peripherals`)).toBeOnTheScreen();
  });

  test('previews the fields of a register', async () => {
    await openPeripheral('DMA1');
    await pressButton('Preview DMA1_CTRL');
    expect(screen.getByText('[6:4] · RW · reset 0x3 · 4 choices')).toBeOnTheScreen();
  });

  test('lists the adjustments of the selected registers only', async () => {
    await openPeripheral('DMA1');
    await pressButton('Select all in DMA1');
    await pressControl('checkbox', 'DMA1_STATUS, 1 adjustment');
    await pressButton('Review 2 adjustments');

    expect(screen.getByText('Access “writeOnce” is approximated as WO.')).toBeOnTheScreen();
    expect(screen.queryByText('Renamed from “busy”.')).toBeNull();
  });

  test('lists an adjustment that several fields share once', async () => {
    await chooseFile(services, {
      text: EXAMPLE_SVD_FILE.text.replace('<name>BAUD</name>', '$&<access>writeOnce</access>'),
    });
    await pressButton('UART0');
    await pressButton('Preview UART0_BAUD');
    expect(screen.getByText('FRACTION, INTEGER')).toBeOnTheScreen();
  });

  test('keeps the selection when Back returns to the peripherals', async () => {
    await openPeripheral('DMA1');
    await pressButton('Select all in DMA1');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'DMA1, 5 selected' })).toBeOnTheScreen();
  });

  test('keeps the search when Back returns from a peripheral', async () => {
    await chooseFile(services);
    await enterText(SEARCH_LABEL, 'uart');
    await pressButton('UART1');
    await pressButton('Back');
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('uart');
  });

  test('keeps the selection when a failed import is cancelled', async () => {
    await openPeripheral('DMA1');
    await pressButton('Select all in DMA1');
    services.storage.isWriteFailing = true;
    await pressButton('Import 5 registers');
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: 'DMA1, 5 selected' })).toBeOnTheScreen();
  });

  test('returns to the Library without a question after an import', async () => {
    await openPeripheral('DMA1');
    await pressButton('Select all in DMA1');
    await pressButton('Import 5 registers');
    await pressButton('Done');
    expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  test('selects nothing when a long selection is cancelled', async () => {
    await openPeripheral('DMA1');
    let timeMs = Date.now();
    const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 20));
    fireEvent.press(screen.getByRole('button', { name: 'Select all in DMA1' }));
    slowClock.mockRestore();

    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: 'Select registers to import' })).toBeDisabled();
  });

  test('asks before a selection is discarded', async () => {
    await openPeripheral('DMA1');
    await pressButton('Select all in DMA1');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Keep selecting');
    expect(screen.getByRole('button', { name: 'Import 5 registers' })).toBeEnabled();
  });

  test('imports each register once when a failed import is retried', async () => {
    await openPeripheral('DMA1');
    await pressButton('Select all in DMA1');
    services.storage.isWriteFailing = true;
    await pressButton('Import 5 registers');
    expect(screen.queryByText('Imported 5 registers')).toBeNull();

    services.storage.isWriteFailing = false;
    await pressButton('Retry import');
    expect((await readSavedWorkspace(services)).projects).toHaveLength(5);
  });

  test('offers to open a single imported register', async () => {
    await openPeripheral('UART0');
    await pressControl('checkbox', 'UART0_BAUD');
    await pressButton('Import 1 register');
    await pressButton('Open project');
    expect(screen.getByRole('heading', { name: 'UART0_BAUD' })).toBeOnTheScreen();
  });
});

describe('the back button of Android', () => {
  test('clears a search before it leaves the peripheral', async () => {
    await openPeripheral('DMA1');
    await enterText(SEARCH_LABEL, 'uart');
    await pressHardwareBack();
    expect(screen.getByRole('checkbox', { name: 'DMA1_CTRL' })).toBeOnTheScreen();
  });

  test('returns from a peripheral to the peripherals', async () => {
    await openPeripheral('DMA1');
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'UART0' })).toBeOnTheScreen();
  });

  test('returns from the peripherals to the first step', async () => {
    await chooseFile(services);
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });
});
