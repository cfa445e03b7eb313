import { fireEvent, screen } from '@testing-library/react-native';

import { EXAMPLE_SVD_FILE } from '../../../test/support/exampleSvdFile';
import { mockBackHandler, pressHardwareBack } from '../../../test/support/hardwareBack';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { restartTestStore } from '../../../test/support/testStore';

const SEARCH_LABEL = 'Search peripherals and registers';

let services;

beforeEach(async () => {
  mockBackHandler();
  ({ services } = await renderApp({ routes: [{ name: 'ImportRegisters' }] }));
});

async function chooseFile({ name = EXAMPLE_SVD_FILE.name, text = EXAMPLE_SVD_FILE.text, sizeBytes } = {}) {
  services.filePicker.queueFile(name, text, sizeBytes);
  await pressButton('Choose file');
}

async function openPeripheral(name) {
  await chooseFile();
  await pressButton(name);
}

async function pasteText(text) {
  services.clipboard.text = text;
  await pressButton('Paste');
}

async function answerTableQuestions() {
  await pasteText('Bits,Name,Reset\n7:0,DIV,10\n');
  await enterText('Register name', 'Clock');
  await pressControl('radio', /Hex/);
}

async function readSavedWorkspace() {
  const { store } = await restartTestStore(services);
  const { projects, fields } = store.getState().workspace;
  return { projects: Object.values(projects), fields: Object.values(fields).flat() };
}

describe('an SVD file', () => {
  test('imports the registers selected in several peripherals', async () => {
    await openPeripheral('DMA2');
    await pressControl('checkbox', 'DMA2_ADDR1');
    await enterText(SEARCH_LABEL, 'uart1');
    await pressControl('checkbox', 'UART1_BAUD');
    await pressButton('Import 2 registers');

    expect((await readSavedWorkspace()).projects).toMatchObject([
      { name: 'DMA2_ADDR1', groupName: 'DMA2', address: '0x40026414' },
      { name: 'UART1_BAUD', groupName: 'UART1', address: '0x40011400' },
    ]);
  });

  test.each(['chip.xml', 'chip.txt'])('is recognized under the name %s', async (name) => {
    await chooseFile({ name });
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
    await chooseFile({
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
    await chooseFile();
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
    expect((await readSavedWorkspace()).projects).toHaveLength(5);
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
    await chooseFile();
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });
});

describe('a header or table', () => {
  test('with one register starts with it selected', async () => {
    await pasteText('#define SPI_CR_EN_Msk 0x1\n#define SPI_CR_DIV_Msk 0xF0\n');
    await pressButton('Import 1 register');
    expect((await readSavedWorkspace()).projects).toMatchObject([{ name: 'SPI_CR' }]);
  });

  test('with one register shows its fields at once', async () => {
    await pasteText('#define SPI_CR_EN_Msk 0x1\n#define SPI_CR_DIV_Msk 0xF0\n');
    expect(screen.getByText('[7:4] · RW · reset unknown')).toBeOnTheScreen();
  });

  test('with several registers lists them for selection', async () => {
    await pasteText('Register,Bits,Name\nCTRL,0,EN\nSTATUS,0,BUSY\n');
    await pressControl('checkbox', /^STATUS/);
    await pressButton('Import 1 register');
    expect((await readSavedWorkspace()).projects).toMatchObject([{ name: 'STATUS' }]);
  });

  test('lists in the review what belongs to no register', async () => {
    await pasteText('#define SPI_CR_EN_Msk 0x1\n#define SPI_CR_DIV_Msk 0xF0\n#define FIFO_DEPTH 12\n');
    expect(screen.getByText(/FIFO_DEPTH/)).toBeOnTheScreen();
  });

  test('is imported with the name and the radix that the user gives', async () => {
    await answerTableQuestions();
    await pressButton('Continue');
    await pressButton('Import 1 register');
    expect(await readSavedWorkspace()).toMatchObject({
      projects: [{ name: 'Clock' }],
      fields: [{ resetValue: '0x10' }],
    });
  });

  test('returns from the review to its questions, so that one answer can be changed', async () => {
    await answerTableQuestions();
    await pressButton('Continue');
    await pressButton('Back');
    await pressControl('radio', /Decimal/);
    await pressButton('Continue');
    expect(screen.getByText('[7:0] · RW · reset 0xA')).toBeOnTheScreen();
  });

  test('asks before a typed name is discarded', async () => {
    await answerTableQuestions();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Register name')).toHaveDisplayValue('Clock');
  });

  test('does not continue while a question is unanswered', async () => {
    await pasteText('Bits,Name,Reset\n7:0,DIV,10\n');
    await pressButton('Continue');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });

  test('in a file is named after the file', async () => {
    await chooseFile({ name: 'CLOCK.csv', text: 'Bits,Name\n7:0,DIV\n' });
    expect(screen.getByRole('button', { name: 'Preview CLOCK' })).toBeOnTheScreen();
  });
});

describe('choosing a source', () => {
  test('stays on the first step when the picker is cancelled', async () => {
    await pressButton('Choose file');
    expect(screen.getByRole('heading', { name: 'CMSIS-SVD file' })).toBeOnTheScreen();
  });

  test('reports an empty clipboard', async () => {
    await pasteText(' \n');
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
    await chooseFile({ name, sizeBytes });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  test('accepts another file after a binary one', async () => {
    await chooseFile({ name: 'chip.pack', text: 'PK\u0003\u0004\0\0' });
    expect(screen.getByText(/^This file isn’t UTF-8 text/)).toBeOnTheScreen();
    await chooseFile();
    expect(screen.getByRole('button', { name: 'DMA1' })).toBeOnTheScreen();
  });

  test('reports an empty file', async () => {
    await chooseFile({ text: '' });
    expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  });

  test('reports a file that cannot be read', async () => {
    services.filePicker.isReadFailing = true;
    await chooseFile();
    expect(screen.getByText(/^The file couldn’t be read/)).toBeOnTheScreen();
  });

  test('ignores a read that finishes after Cancel', async () => {
    services.filePicker.readText = () =>
      new Promise((resolve) => setTimeout(resolve, 5_000, EXAMPLE_SVD_FILE.text));
    await chooseFile();
    await pressButton('Cancel');
    await advanceTime(5_000);
    expect(screen.getByRole('heading', { name: 'CMSIS-SVD file' })).toBeOnTheScreen();
  });
});
