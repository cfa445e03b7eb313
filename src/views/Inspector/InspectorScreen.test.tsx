import { screen } from '@testing-library/react-native';

import { buildField } from '../../../test/support/layoutFactories';
import { enterText, pressButton, pressControl } from '../../../test/support/renderApp';
import { getShownValue, openWorkbench } from '../../../test/support/workbenchActions';

const FIELDS = ['EN[0]', buildField('DONE[4]', { access: 'W1C', resetValue: '0x0' })];

async function openInspector(tabName, fields = FIELDS) {
  const app = await openWorkbench({ width: 16, currentValue: '0x10', fields });
  await pressButton('Inspector');
  await pressControl('tab', tabName);
  return app;
}

describe('Operations', () => {
  test('a preview leaves the canvas unchanged', async () => {
    await openInspector('Operations');
    await pressControl('radio', 'NOT');
    expect(screen.getByLabelText('After, 0xFFEF')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getShownValue()).toBe('0x0010');
  });

  test('Apply to canvas sets the result', async () => {
    await openInspector('Operations');
    await pressControl('radio', 'OR');
    await enterText('Operand', '0x101');
    await pressButton('Apply to canvas');
    expect(getShownValue()).toBe('0x0111');
  });

  test('the result can be copied', async () => {
    const { services } = await openInspector('Operations');
    await pressControl('radio', 'NOT');
    await pressButton('Copy value');
    expect(services.clipboard.text).toBe('0xFFEF');
  });

  test('an invalid operand shows no value after the operation', async () => {
    await openInspector('Operations');
    await enterText('Operand', 'z');
    expect(screen.queryByText(/^After/)).toBeNull();
  });

  test('the preview counts the changed bits and fields', async () => {
    await openInspector('Operations');
    await pressControl('radio', 'Shift left');
    expect(screen.getByText('After · 2 bits change')).toBeOnTheScreen();
    expect(screen.getByText('1 field changes')).toBeOnTheScreen();
  });

  test('a shift past the width shows an error and cannot be applied', async () => {
    await openInspector('Operations');
    await pressControl('radio', 'Shift right');
    await enterText('Shift', '17');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a shift from 0 to 16.');
    expect(screen.getByRole('button', { name: 'Apply to canvas' })).toBeDisabled();
  });

  test('Reset names the fields that have no reset value', async () => {
    await openInspector('Operations');
    await pressControl('radio', 'Reset');
    expect(screen.getByText(/^Known bits: 0x0010\. There is no reset value for EN and/)).toBeOnTheScreen();
  });
});

describe('Bytes', () => {
  test('decoded bytes can be applied to the canvas', async () => {
    await openInspector('Bytes');
    await enterText('Bytes to decode', '{0x34, 0x12}');
    await pressButton('Apply to canvas');
    expect(getShownValue()).toBe('0x1234');
  });

  test('a wrong byte count shows an error and cannot be applied', async () => {
    await openInspector('Bytes');
    await enterText('Bytes to decode', '78 56 34');
    expect(screen.getByRole('alert')).toHaveTextContent('Expected 2 bytes, found 3.');
    expect(screen.getByRole('button', { name: 'Apply to canvas' })).toBeDisabled();
  });

  test('any two values are compared byte by byte', async () => {
    await openInspector('Bytes');
    await enterText('Value to encode', 'AB12');
    await enterText('Decoded value', 'CD12');
    expect(screen.getByLabelText('Decoded, byte 0: 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Decoded, byte 1: CD, changed')).toBeOnTheScreen();
  });
});

describe('Write', () => {
  test('setting EN gives a write that keeps DONE pending', async () => {
    const { services } = await openInspector('Write');
    await pressControl('checkbox', 'Change EN');
    await pressButton('Copy value');
    expect(services.clipboard.text).toBe('0x0001');
    expect(screen.getByLabelText('After, 0x0011')).toBeOnTheScreen();
  });

  test('Simulate write puts the state after the write on the canvas', async () => {
    await openInspector('Write');
    await pressControl('checkbox', 'Change EN');
    await pressButton('Simulate write');
    expect(getShownValue()).toBe('0x0011');
  });

  test('the C statement for clearing a flag can be copied', async () => {
    const { services } = await openInspector('Write');
    await pressControl('checkbox', 'Clear DONE');
    await pressButton('Copy C statement');
    expect(services.clipboard.text).toBe('*reg = *reg | 0x10U;');
  });

  test('a pending W1C flag is named as a hazard', async () => {
    await openInspector('Write');
    expect(screen.getByText('It would also clear DONE (W1C). This write doesn’t.')).toBeOnTheScreen();
  });

  test('a write-only field without a reset value must be given one', async () => {
    await openInspector('Write', [buildField('KEY[15:8]', { access: 'WO' })]);
    expect(screen.getByRole('alert')).toHaveTextContent('Give a value for KEY');
    await pressControl('checkbox', 'Change KEY');
    await enterText('Value', '0xA5');
    await pressButton('Set value');
    expect(screen.getByLabelText('After, 0xA510')).toBeOnTheScreen();
  });
});
