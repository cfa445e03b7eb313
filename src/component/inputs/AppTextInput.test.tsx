import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppTextInput } from './AppTextInput';

test.each([
  [[], true],
  [['focus'], false],
  [['focus', 'blur'], true],
])('after the events %j the native selectTextOnFocus is %s', (eventNames, expected) => {
  render(<AppTextInput aria-label="Value" selectTextOnFocus />);
  for (const eventName of eventNames)
    fireEvent(screen.getByLabelText('Value'), eventName, { nativeEvent: {} });
  expect(screen.getByLabelText('Value')).toHaveProp('selectTextOnFocus', expected);
});
