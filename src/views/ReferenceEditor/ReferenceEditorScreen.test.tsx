import { screen } from '@testing-library/react-native';

import { restartServices } from '../../../test/support/fakeServices';
import { buildProjectBundle, buildReference, buildWorkspace } from '../../../test/support/recordFactories';
import { advanceTime, enterText, pressButton, renderApp } from '../../../test/support/renderApp';

const REFERENCE = buildReference({ rawValue: '0x30', expected: { MODE: '0x3', ERR: '0x0' } });

function buildRoutes(params) {
  return [
    { name: 'References', params: { projectId: 'project-1' } },
    { name: 'ReferenceEditor', params: { projectId: 'project-1', ...params } },
  ];
}

function renderEditor(params = {}, projectOverrides = {}) {
  const bundle = buildProjectBundle({
    width: 8,
    currentValue: '0x30',
    fields: ['MODE[6:4]'],
    ...projectOverrides,
  });
  return renderApp({ workspace: buildWorkspace({ bundles: [bundle] }), routes: buildRoutes(params) });
}

test('expected values are pre-filled from the canvas', async () => {
  await renderEditor();
  expect(screen.getByLabelText('Expected MODE')).toHaveDisplayValue('3');
});

test('expected values are pre-filled again when the raw value changes', async () => {
  await renderEditor();
  await enterText('Raw value', '50');
  expect(screen.getByLabelText('Expected MODE')).toHaveDisplayValue('5');
});

test('a typed expected value survives a raw value that decodes to it on the way', async () => {
  await renderEditor();
  await enterText('Expected MODE', '5');
  await enterText('Raw value', '50');
  await enterText('Raw value', '60');
  expect(screen.getByLabelText('Expected MODE')).toHaveDisplayValue('5');
});

test('correcting the raw value of a failing reference keeps what it expects', async () => {
  const references = [buildReference({ rawValue: '0x10', expected: { MODE: '0x3' } })];
  await renderEditor({ referenceId: 'reference-1' }, { references });
  await enterText('Raw value', '20');
  expect(screen.getByLabelText('Expected MODE')).toHaveDisplayValue('3');
});

test('the rawValue parameter replaces the canvas value', async () => {
  await renderEditor({ rawValue: '0x70' });
  expect(screen.getByLabelText('Expected MODE')).toHaveDisplayValue('7');
});

test('a new reference can be saved as it is, under the next number', async () => {
  await renderEditor({}, { references: [{ ...REFERENCE, name: 'Capture 7' }] });
  await pressButton('Save reference');
  expect(screen.getByRole('button', { name: 'Capture 8, Pass' })).toBeOnTheScreen();
});

test.each([
  ['Name', ' ', 'Enter a name.'],
  ['Raw value', '0x1G', '“G” isn’t a hex digit.'],
  ['Expected MODE', '8', '8 doesn’t fit in 3 bits. The largest value is 7.'],
  ['Expected MODE', '', 'Enter an expected value for at least one field.'],
])('%s %j shows an inline error and keeps the form open', async (label, text, expectedError) => {
  await renderEditor();
  await enterText('Name', 'Boot');
  await enterText(label, text);
  await pressButton('Save reference');
  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
});

test('an expected value that differs from the decode is pointed out', async () => {
  await renderEditor();
  await enterText('Expected MODE', '2');
  expect(screen.getByText('The layout decodes 3, so this will fail.')).toBeOnTheScreen();
});

test('editing a reference names the expected values that saving drops', async () => {
  await renderEditor({ referenceId: 'reference-1' }, { references: [REFERENCE] });
  expect(screen.getByText('Saving drops what this reference expected of ERR.')).toBeOnTheScreen();
});

test('closing a changed form asks first', async () => {
  await renderEditor();
  await enterText('Name', 'Boot');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Boot');
});

test('a changed form can be resumed after a restart', async () => {
  const { services } = await renderEditor();
  await enterText('Expected MODE', '2');
  await advanceTime(1_000);
  screen.unmount();
  await renderApp({ services: restartServices(services) });
  await pressButton('Continue editing');
  expect(screen.getByLabelText('Expected MODE')).toHaveDisplayValue('2');
});

test('a layout without fields offers to add one', async () => {
  await renderEditor({}, { fields: [] });
  expect(screen.getByRole('button', { name: 'Add field' })).toBeOnTheScreen();
});
