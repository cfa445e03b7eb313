import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/renderApp';
import { openWorkbench } from '../../../test/support/workbenchActions';

async function openDiagnostics(fields) {
  await openWorkbench({ width: 8, fields });
  await pressButton(/^Diagnostics/);
}

test('tapping an error opens its field', async () => {
  await openDiagnostics(['MODE[9:4]']);
  await pressButton(/^Invalid range/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('MODE');
});

test('tapping an overlap offers both fields', async () => {
  await openDiagnostics(['MODE[6:4]', 'READY[6]']);
  await pressButton(/^Overlap on bit 6/);
  await pressButton('READY [6]');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('READY');
});

test('Create field pre-fills the unassigned range', async () => {
  await openDiagnostics(['MODE[7:4]']);
  await pressButton('Create field, bits 0–3');
  expect(screen.getByText('[3:0] · 4 bits')).toBeOnTheScreen();
});

test('Mark reserved assigns one range', async () => {
  await openDiagnostics(['MODE[6:4]']);
  await pressButton('Mark reserved, bits 0–3');
  expect(screen.getByText('Bit 7 belongs to no field.')).toBeOnTheScreen();
});

test('Mark all reserved leaves no issues', async () => {
  await openDiagnostics(['MODE[6:4]']);
  await pressButton('Mark all reserved');
  expect(screen.getByText('No issues')).toBeOnTheScreen();
});
