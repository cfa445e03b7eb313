import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { enterText, pressButton } from '../../../test/support/renderApp';
import { openWorkbench } from '../../../test/support/workbenchActions';
import * as touchableModule from '../../component/Touchable';

test('toggling a bit renders only its cell, the value of its field and the register value again', async () => {
  const touchableSpy = jest.spyOn(touchableModule, 'Touchable');
  await openWorkbench({ width: 8, fields: range(8).map((bitIndex) => `F${bitIndex}[${bitIndex}]`) });
  // The first edit also enables Undo.
  fireEvent.press(screen.getByLabelText('Bit 0, F0'));
  touchableSpy.mockClear();

  fireEvent.press(screen.getByLabelText('Bit 5, F5'));

  expect(touchableSpy.mock.calls.map(([props]) => props['aria-label'])).toEqual([
    'Edit hex value, 0x21',
    'Edit decimal value, 33',
    'Edit binary value, 00100001',
    'Bit 5, F5',
    'F5 value, 1',
  ]);
});

test('saving a field renders no other field again', async () => {
  const touchableSpy = jest.spyOn(touchableModule, 'Touchable');
  await openWorkbench({ width: 8, fields: ['EN[0]', 'MODE[6:4]'] });
  await pressButton('Edit EN');
  await enterText('Name', 'RUN');
  touchableSpy.mockClear();

  await pressButton('Save');

  const renderedLabels = touchableSpy.mock.calls.map(([props]) => props['aria-label']);
  expect(renderedLabels.filter((label) => /RUN|MODE/.test(label))).toEqual([
    'Bit 0, RUN',
    'Select RUN',
    'Edit RUN',
    'RUN value, 0',
  ]);
});
