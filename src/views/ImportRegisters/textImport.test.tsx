import { screen } from '@testing-library/react-native';

import {
  chooseFile,
  openImportRegisters,
  pasteText,
  readSavedWorkspace,
} from '../../../test/support/importRegistersActions';
import { enterText, pressButton, pressControl } from '../../../test/support/renderApp';

let services;

beforeEach(async () => {
  ({ services } = await openImportRegisters());
});

async function answerTableQuestions() {
  await pasteText(services, 'Bits,Name,Reset\n7:0,DIV,10\n');
  await enterText('Register name', 'Clock');
  await pressControl('radio', /Hex/);
}

describe('a header or table', () => {
  test('with one register starts with it selected', async () => {
    await pasteText(services, '#define SPI_CR_EN_Msk 0x1\n#define SPI_CR_DIV_Msk 0xF0\n');
    await pressButton('Import 1 register');
    expect((await readSavedWorkspace(services)).projects).toMatchObject([{ name: 'SPI_CR' }]);
  });

  test('with one register shows its fields at once', async () => {
    await pasteText(services, '#define SPI_CR_EN_Msk 0x1\n#define SPI_CR_DIV_Msk 0xF0\n');
    expect(screen.getByText('[7:4] · RW · reset unknown')).toBeOnTheScreen();
  });

  test('with several registers lists them for selection', async () => {
    await pasteText(services, 'Register,Bits,Name\nCTRL,0,EN\nSTATUS,0,BUSY\n');
    await pressControl('checkbox', /^STATUS/);
    await pressButton('Import 1 register');
    expect((await readSavedWorkspace(services)).projects).toMatchObject([{ name: 'STATUS' }]);
  });

  test('counts a missing width and access as notes, not adjustments', async () => {
    await pasteText(services, 'Register,Bits,Name\nCTRL,0,EN\nSTATUS,0,BUSY\n');
    await pressControl('checkbox', 'STATUS');
    expect(screen.getByRole('button', { name: 'Review 2 notes' })).toBeOnTheScreen();
  });

  test('lists in the review what belongs to no register', async () => {
    await pasteText(
      services,
      '#define SPI_CR_EN_Msk 0x1\n#define SPI_CR_DIV_Msk 0xF0\n#define FIFO_DEPTH 12\n',
    );
    expect(screen.getByText(/FIFO_DEPTH/)).toBeOnTheScreen();
  });

  test('is imported with the name and the radix that the user gives', async () => {
    await answerTableQuestions();
    await pressButton('Continue');
    await pressButton('Import 1 register');
    expect(await readSavedWorkspace(services)).toMatchObject({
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
    await pasteText(services, 'Bits,Name,Reset\n7:0,DIV,10\n');
    await pressButton('Continue');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
  });

  test('in a file is named after the file', async () => {
    await chooseFile(services, { name: 'CLOCK.csv', text: 'Bits,Name\n7:0,DIV\n' });
    expect(screen.getByRole('button', { name: 'Preview CLOCK' })).toBeOnTheScreen();
  });
});
