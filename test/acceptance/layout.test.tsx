import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';
import {
  createBlankProject,
  enterNewField,
  getShownValue,
  openWorkbench,
  typeOnKeypad,
} from '../support/workbenchActions';

test('check 1: a fresh install shows the empty Projects list with Create and Recipe buttons', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Projects' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Create project' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start from recipe' })).toBeOnTheScreen();
});

test('check 2: toggling bits 0 and 15 updates hex, decimal and binary', async () => {
  await renderApp();
  await createBlankProject('Flags', 16);

  await pressControl('switch', 'Bit 0, unassigned');
  await pressControl('switch', 'Bit 15, unassigned');

  expect(['hex', 'decimal', 'binary'].map(getShownValue)).toEqual(['0x8001', '32769', '1000000000000001']);
});

test('check 3: MODE at bits 6:4 has mask 0x00000070 and decodes 0x30 as 3, FAST', async () => {
  await openWorkbench({ width: 32 });
  await enterNewField('MODE', 6, 4);
  await pressButton('Add choice');
  await enterText('Choice 1 hex value', '3');
  await enterText('Choice 1 label', 'FAST');
  await pressButton('Save');

  await typeOnKeypad('hex', ['3', '0', 'Done']);

  expect(screen.getByText('0x00000070 · shift 4')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'MODE value, 3, FAST' })).toBeOnTheScreen();
});

test('check 4: READY on bit 6 overlaps MODE, and bits 0–3 and 7–31 are unassigned', async () => {
  await openWorkbench({ width: 32, fields: ['MODE[6:4]'] });
  await enterNewField('READY', 6, 6);
  await pressButton('Save with 1 error');

  await pressButton('Diagnostics, 1 error');

  expect(screen.getByRole('button', { name: /^Overlap on bit 6, error/ })).toBeOnTheScreen();
  expect(screen.getByText('0–3 and 7–31 belong to no field.')).toBeOnTheScreen();
});

test('check 5: reset 0x5 on a 2-bit field is a conflicting reset', async () => {
  await openWorkbench({ width: 8, fields: ['DIV[1:0]'] });
  await pressButton('Edit DIV');
  await enterText('Reset value', '0x5');
  await pressButton('Save with 1 error');

  await pressButton('Diagnostics, 1 error');

  expect(screen.getByRole('button', { name: /^Conflicting reset, error/ })).toBeOnTheScreen();
});

test('check 6: 0x12345678 encodes as 78 56 34 12 in little-endian and 12 34 56 78 in big-endian', async () => {
  await openWorkbench({ width: 32, currentValue: '0x12345678' });
  await pressButton('Inspector');
  await pressControl('tab', 'Bytes');
  expect(screen.getByText('78 56 34 12')).toBeOnTheScreen();

  await pressButton('Byte order, Little-endian');
  await pressButton('Big-endian');
  expect(screen.getByText('12 34 56 78')).toBeOnTheScreen();
});
