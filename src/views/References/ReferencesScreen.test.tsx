import { screen } from '@testing-library/react-native';

import { buildField } from '../../../test/support/layoutFactories';
import {
  buildProjectBundle,
  buildReference,
  buildReview,
  buildVersion,
  buildWorkspace,
} from '../../../test/support/recordFactories';
import { pressButton, pressControl, renderApp } from '../../../test/support/renderApp';

const REFERENCE = buildReference({
  name: 'Boot',
  rawValue: '0x130',
  expected: { MODE: '0x3' },
  baselineMappings: [{ id: 'field-MODE', name: 'MODE', lsb: 4, msb: 6 }],
  lastStatus: 'stale',
});

function renderReferences(projectOverrides = {}) {
  const bundle = buildProjectBundle({
    width: 16,
    fields: ['MODE[6:4]'],
    references: [REFERENCE],
    ...projectOverrides,
  });
  return renderApp({
    workspace: buildWorkspace({ bundles: [bundle] }),
    routes: [{ name: 'References', params: { projectId: 'project-1' } }],
  });
}

async function recheckReferences(projectOverrides) {
  await renderReferences(projectOverrides);
  await pressButton('Recheck all');
}

test('Recheck all replaces the stale status', async () => {
  await recheckReferences();
  expect(screen.getByRole('button', { name: 'Boot, Pass' })).toBeOnTheScreen();
});

test('Recheck all reports the counts', async () => {
  await recheckReferences();
  expect(screen.getByText('1 passed, 0 failed')).toBeOnTheScreen();
});

test('a failing row shows scaled values beside the raw ones', async () => {
  const numberFormat = { encoding: 'unsigned', scale: '0.5', valueOffset: '0', unit: 'V' };
  await recheckReferences({ fields: [buildField('MODE[7:5]', { numberFormat })] });
  expect(screen.getByLabelText('MODE: expected 3 (1.5 V), actual 1 (0.5 V)')).toBeOnTheScreen();
});

test('a renamed field fails as removed until the expected values are updated', async () => {
  await recheckReferences({ fields: [buildField('MODE[6:4]', { name: 'SPEED' })] });
  expect(screen.getByText('field removed (now SPEED)')).toBeOnTheScreen();
  await pressButton('Update expected values of Boot');
  expect(screen.getByRole('button', { name: 'Boot, Pass' })).toBeOnTheScreen();
});

test('overwriting an expected value asks first and names the field', async () => {
  await recheckReferences({ fields: ['MODE[7:5]'] });
  await pressButton('Update expected values of Boot');
  expect(screen.getByText(/What it expected of MODE will be lost/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Boot, Fail' })).toBeOnTheScreen();
});

test('a raw value wider than the register fails with that reason', async () => {
  await recheckReferences({ width: 8 });
  expect(screen.getByText(/^0x130 no longer fits in 8 bits\./)).toBeOnTheScreen();
});

test('a raw value wider than the register cannot be loaded', async () => {
  await recheckReferences({ width: 8 });
  await pressButton('Boot, Fail');
  expect(screen.getByRole('button', { name: 'Load onto canvas' })).toBeDisabled();
});

test('the sheet of a reference lists its failing fields first', async () => {
  const references = [{ ...REFERENCE, expected: { MODE: '0x3', EN: '0x1' } }];
  await renderReferences({ fields: ['MODE[6:4]', 'EN[0]'], references });
  await pressButton('Boot, Stale');
  expect(screen.getAllByLabelText(/: expected /)[0]).toHaveAccessibleName('EN: expected 1, actual 0');
});

test('Load onto canvas shows the raw value in the Workbench', async () => {
  await renderReferences();
  await pressButton('Boot, Stale');
  await pressButton('Load onto canvas');
  expect(screen.getByRole('button', { name: 'MODE value, 3' })).toBeOnTheScreen();
});

test('the confirmation of a deletion counts the reviews that link the reference', async () => {
  await renderReferences({ reviews: [buildReview({ referenceIds: ['reference-1'] })] });
  await pressButton('Boot, Stale');
  await pressButton('Delete');
  expect(screen.getByText(/It will be unlinked from 1 review\./)).toBeOnTheScreen();
});

test('a reference is deleted after confirmation', async () => {
  await renderReferences();
  await pressButton('Boot, Stale');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByRole('heading', { name: 'Keep a known value' })).toBeOnTheScreen();
});

test('Changed mappings can use a version as its baseline', async () => {
  await renderReferences({ versions: [buildVersion({ snapshot: { fields: ['MODE[2:0]'] } })] });
  await pressControl('tab', 'Changed mappings');
  expect(screen.getByRole('heading', { name: 'No changed mappings' })).toBeOnTheScreen();
  await pressButton('Compared with, Saved references');
  await pressControl('radio', 'v1');
  expect(screen.getByText('Moved [2:0] → [6:4]')).toBeOnTheScreen();
});
