import { fireEvent, screen } from '@testing-library/react-native';

import { buildField } from '../../../test/support/layoutFactories';
import { buildReference } from '../../../test/support/recordFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressButtonsInOneBatch,
  pressControl,
} from '../../../test/support/renderApp';
import { getShownValue, openWorkbench, typeOnKeypad } from '../../../test/support/workbenchActions';

const MODE = buildField('MODE[6:4]', {
  choices: [
    { value: '0x0', label: 'OFF' },
    { value: '0x3', label: 'FAST' },
  ],
});

async function selectBits(msb, lsb) {
  await pressButton('More');
  await pressButton('Select bits');
  await enterText('MSB', String(msb));
  await enterText('LSB', String(lsb));
  await pressButton('Select');
}

describe('canvas', () => {
  test('a bit is a switch labelled with its field', async () => {
    await openWorkbench({ width: 8, fields: [MODE], currentValue: '0x40' });
    expect(screen.getByRole('switch', { name: 'Bit 6, MODE' })).toBeChecked();
  });

  test.each([
    ['Set 1', '0xBD'],
    ['Set 0', '0x81'],
    ['Invert', '0x99'],
  ])('%s applies to the selected bits', async (command, expectedValue) => {
    await openWorkbench({ width: 8, currentValue: '0xA5' });
    await selectBits(5, 2);
    await pressButton(command);
    expect(getShownValue()).toBe(expectedValue);
  });

  test('a selection pre-fills the range of a new field', async () => {
    await openWorkbench({ width: 8 });
    await selectBits(5, 2);
    await pressButton('Create field');
    expect(screen.getByText('[5:2] · 4 bits')).toBeOnTheScreen();
  });

  test('a long press selects one bit', async () => {
    await openWorkbench({ width: 8 });
    fireEvent(screen.getByRole('switch', { name: 'Bit 3, unassigned' }), 'longPress');
    expect(screen.getByText('mask 0x08 · value 0')).toBeOnTheScreen();
  });

  test('tapping a track shows the full name of its field', async () => {
    await openWorkbench({ width: 8, fields: ['RX_FIFO_OVERRUN[1]'] });
    await pressButton('Select RX_FIFO_OVERRUN');
    expect(screen.getByText('RX_FIFO_OVERRUN [1]')).toBeOnTheScreen();
  });

  test('Back closes a selection before it leaves the screen', async () => {
    await openWorkbench({ width: 8, fields: [MODE] });
    await pressButton('Select MODE');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Inspector' })).toBeOnTheScreen();
  });

  test('a 64-bit register opens at 1× and zooms in by button', async () => {
    await openWorkbench({ width: 64 });
    expect(screen.getByText('1×')).toBeOnTheScreen();
    await pressButton('Zoom in');
    expect(screen.getByText('2×')).toBeOnTheScreen();
  });
});

describe('keypad', () => {
  test('the first digit replaces the value', async () => {
    await openWorkbench({ width: 8, currentValue: '0xFF' });
    await typeOnKeypad('decimal', ['4', '2']);
    expect(getShownValue()).toBe('0x2A');
  });

  test('keys that arrive before a render are all applied', async () => {
    await openWorkbench({ width: 16 });
    await pressButton(/^Edit hex value/);
    await pressButtonsInOneBatch(['1', '2', '3', 'Backspace', 'F']);
    expect(getShownValue()).toBe('0x012F');
  });

  test('Backspace edits the current value', async () => {
    await openWorkbench({ width: 8, currentValue: '0xA5' });
    await typeOnKeypad('hex', ['Backspace', '7']);
    expect(getShownValue()).toBe('0xA7');
  });

  test('the hex digits 0B1 are not taken for a binary literal', async () => {
    await openWorkbench({ width: 8 });
    await typeOnKeypad('hex', ['0', 'B', '1']);
    expect(getShownValue()).toBe('0xB1');
  });

  test('digits outside the radix are disabled', async () => {
    await openWorkbench({ width: 8 });
    await typeOnKeypad('binary', []);
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  });

  test('an out-of-range number shows an error and leaves the value unchanged', async () => {
    await openWorkbench({ width: 8, currentValue: '0x7' });
    await typeOnKeypad('decimal', ['2', '5', '6']);
    expect(screen.getByRole('alert')).toHaveTextContent(
      '256 doesn’t fit in 8 bits. The largest value is 255.',
    );
    expect(getShownValue()).toBe('0x07');
  });

  test('one Undo reverts a whole typed number', async () => {
    await openWorkbench({ width: 8, currentValue: '0x7' });
    await typeOnKeypad('hex', ['A', '5', 'Done']);
    await pressButton('Undo');
    expect(getShownValue()).toBe('0x07');
  });

  test('a hardware keyboard types into the value', async () => {
    await openWorkbench({ width: 16 });
    await typeOnKeypad('hex', []);
    await enterText('Typed value', '0x8180');
    expect(getShownValue('decimal')).toBe('33152');
  });

  test('pasted text with a 0x prefix is hex in the decimal input', async () => {
    const { services } = await openWorkbench({ width: 16 });
    services.clipboard.text = '0x8180UL\n';
    await typeOnKeypad('decimal', ['Paste']);
    expect(getShownValue()).toBe('0x8180');
  });

  test('a valid paste closes the keypad, which would cover the decoded fields', async () => {
    const { services } = await openWorkbench({ width: 8 });
    services.clipboard.text = '0x30';
    await typeOnKeypad('hex', ['Paste']);
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  test('pasting 0b11 into the hex input asks for its radix', async () => {
    const { services } = await openWorkbench({ width: 16 });
    services.clipboard.text = '0b11';
    await typeOnKeypad('hex', ['Paste']);
    expect(getShownValue()).toBe('0x0000');
    await pressButton('Binary: 0x3');
    expect(getShownValue()).toBe('0x0003');
  });

  test('Copy puts the padded hex value on the clipboard', async () => {
    const { services } = await openWorkbench({ width: 16, currentValue: '0x70' });
    await pressButton('Copy hex value');
    expect(services.clipboard.text).toBe('0x0070');
  });
});

describe('field list', () => {
  test('a choice with the value 0 is shown', async () => {
    await openWorkbench({ width: 8, fields: [MODE] });
    expect(screen.getByRole('button', { name: 'MODE value, 0, OFF' })).toBeOnTheScreen();
  });

  test('picking a choice changes only that field', async () => {
    await openWorkbench({ width: 8, fields: [MODE], currentValue: '0xCF' });
    await pressButton(/^MODE value/);
    await pressControl('radio', 'FAST');
    expect(getShownValue()).toBe('0xBF');
  });

  test('a number too wide for the field cannot be set', async () => {
    await openWorkbench({ width: 8, fields: [MODE] });
    await pressButton(/^MODE value/);
    await enterText('Value', '8');
    expect(screen.getByRole('button', { name: 'Set value' })).toBeDisabled();
  });

  test('a typed scaled value sets the field and shows the rounding', async () => {
    const numberFormat = { encoding: 'signed', scale: '0.0625', valueOffset: '0', unit: '°C' };
    await openWorkbench({ width: 16, fields: [buildField('TEMP[15:4]', { numberFormat })] });
    await pressButton(/^TEMP value/);
    await enterText('Scaled value', '-25.01');
    expect(screen.getByText('Rounded to −25 °C.')).toBeOnTheScreen();
    await pressButton('Set value');
    expect(screen.getByRole('button', { name: 'TEMP value, 3696, −25 °C' })).toBeOnTheScreen();
  });
});

test('the header says Saved only after the edit is stored', async () => {
  await openWorkbench({ width: 8 });
  fireEvent.press(screen.getByRole('switch', { name: 'Bit 0, unassigned' }));
  expect(screen.getByText('8-bit · Saving…')).toBeOnTheScreen();
  await advanceTime(600);
  expect(screen.getByText('8-bit · Saved')).toBeOnTheScreen();
});

test.each([
  ['fail', 'References, 1 failing'],
  ['stale', 'References, 1 stale'],
])('the toolbar shows a reference with the status %s', async (lastStatus, name) => {
  await openWorkbench({ width: 8, references: [buildReference({ lastStatus })] });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
