import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildField } from '../../../test/support/layoutFactories';
import { enterText, pressButton, pressControl, restartApp } from '../../../test/support/renderApp';
import { enterNewField, openWorkbench } from '../../../test/support/workbenchActions';

async function editMode(overrides = {}) {
  const app = await openWorkbench({
    width: 8,
    currentValue: '0x70',
    fields: [buildField('MODE[6:4]', overrides), 'EN[0]'],
  });
  await pressButton('Edit MODE');
  return app;
}

test('a name is upper-cased on save', async () => {
  await openWorkbench({ width: 8 });
  await enterNewField('rx_en', 0, 0);
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Edit RX_EN' })).toBeOnTheScreen();
});

test.each([
  ['Name', '2FAST', 'Use letters, digits and underscores, and don’t start with a digit.'],
  ['Name', 'en', 'EN [0] already has this name.'],
  ['MSB', '8', 'Enter an MSB from 0 to 7.'],
  ['LSB', '7', 'The LSB (7) can’t be above the MSB (6).'],
  ['Reset value', 'zero', '“z” isn’t a hex digit.'],
])('%s %j blocks saving', async (label, text, message) => {
  await editMode();
  await enterText(label, text);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a description over its limit is refused with the limit', async () => {
  await editMode({ description: 'Pacing.' });
  await enterText('Description', 'x'.repeat(501));
  expect(screen.getByRole('alert')).toHaveTextContent('The limit is 500 characters.');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Pacing.');
});

test('a choice without a label blocks saving', async () => {
  await editMode();
  await pressButton('Add choice');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a label, or remove this choice.');
});

test('an overlap shows while typing', async () => {
  await editMode();
  await enterText('LSB', '0');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Overlap on bit 0: MODE [6:0] and EN [0] both claim it.',
  );
});

test.each([
  ['Increase LSB', '[5] · 1 bit'],
  ['Decrease MSB', '[3] · 1 bit'],
])('%s moves a one-bit field', async (buttonName, expectedRange) => {
  await editMode();
  await enterText('MSB', '4');
  await pressButton(buttonName);
  expect(screen.getByText(expectedRange)).toBeOnTheScreen();
});

test('an overlap message follows the typed name', async () => {
  await editMode();
  await enterText('LSB', '0');
  await enterText('Name', 'PACE');
  expect(screen.getByRole('alert')).toHaveTextContent(/PACE \[6:0\] and EN/);
});

test('a range step keeps a name that was typed before it', async () => {
  await editMode();
  await enterText('Name', 'PACE');
  await pressButton('Increase MSB');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('PACE');
});

test('a reset value of 0 is shown, not treated as absent', async () => {
  await editMode({ resetValue: '0x0' });
  expect(screen.getByLabelText('Reset value')).toHaveDisplayValue('0x0');
});

test('the access is saved', async () => {
  await editMode();
  await pressButton('Access, Read / write');
  await pressButton('Write 1 to clear');
  await pressButton('Save');
  expect(screen.getByText('[6:4] W1C')).toBeOnTheScreen();
});

test('fraction bits set the scale of a signed field', async () => {
  await editMode();
  await pressButton('Number format');
  await pressControl('radio', 'Signed');
  await enterText('Fraction bits', '2');
  await enterText('Unit', 'V');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'MODE value, 7, −0.25 V' })).toBeOnTheScreen();
});

test('a float needs 16, 32 or 64 bits', async () => {
  await editMode();
  await pressButton('Number format');
  await pressControl('radio', 'Float');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'A float needs 16, 32 or 64 bits, and this field has 3.',
  );
});

test('eight flags are named in a row without leaving the editor', async () => {
  await openWorkbench({ width: 8 });
  await pressButton('Add field');
  for (const bitIndex of range(8)) {
    await enterText('Name', `FLAG${bitIndex}`);
    await pressButton('Save & add next');
  }
  expect(screen.getAllByRole('switch', { name: /^Bit (\d), FLAG\1$/ })).toHaveLength(8);
});

test('after Save & add next, the return key saves the next field', async () => {
  await openWorkbench({ width: 8 });
  await enterNewField('RX', 0, 0);
  await pressButton('Save & add next');
  await enterText('Name', 'TX');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(screen.getByRole('status')).toHaveTextContent('Added TX [1]');
});

test('a deleted field can be restored', async () => {
  await editMode();
  await pressButton('Delete field');
  expect(screen.queryByRole('button', { name: 'Edit MODE' })).toBeNull();
  await pressButton('Restore');
  expect(screen.getByRole('button', { name: 'Edit MODE' })).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await editMode();
  await enterText('Name', 'PACE');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('PACE');
});

describe('after the system ends the app in the background', () => {
  test('an open form is offered again and edits the same field', async () => {
    const { services } = await editMode();
    await enterText('Name', 'PACE');
    await restartApp(services);
    await pressButton('Continue editing');
    await pressButton('Save');
    expect(screen.getByRole('switch', { name: 'Bit 6, PACE' })).toBeOnTheScreen();
  });

  test.each([
    ['saved', ['Save']],
    ['discarded', ['Close', 'Discard']],
  ])('a %s form is not offered', async (_description, buttonNames) => {
    const { services } = await editMode();
    await enterText('Name', 'PACE');
    for (const name of buttonNames) await pressButton(name);
    await restartApp(services);
    expect(screen.queryByText('Unsaved field')).toBeNull();
  });
});
