import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { NO_AUTOCORRECT_PROPS } from '../../../component/inputs/AppTextInput';
import { SegmentedControl } from '../../../component/inputs/SegmentedControl';
import { RADIX_LABELS, RADIXES } from '../../../utils/bits/formatValue';
import { appendDigit, deleteLastDigit, getEmptyEntryText } from '../../../utils/bits/valueEntry';
import { useStableCallback } from '../../../component/useStableCallback';
import type { EntrySession, ValueEntryController } from '../useValueEntry';
import { KeypadKey } from './KeypadKey';

type KeypadProps = { session: EntrySession; controller: ValueEntryController };

const KEY_ROWS = [
  ['C', 'D', 'E', 'F', 'Backspace'],
  ['8', '9', 'A', 'B', 'Clear'],
  ['4', '5', '6', '7', 'Paste'],
  ['0', '1', '2', '3', 'Done'],
];

const RADIX_SEGMENTS = RADIXES.map((radix) => ({ value: radix, label: RADIX_LABELS[radix] }));

export function Keypad({ session, controller }: KeypadProps): ReactNode {
  const handleKeyPress = useStableCallback((keyName: string) => {
    switch (keyName) {
      case 'Backspace':
        return controller.editText(deleteLastDigit);
      case 'Clear':
        return controller.editText(({ radix }) => getEmptyEntryText(radix));
      case 'Paste':
        return void controller.pasteValue();
      case 'Done':
        return controller.closeSession();
      default:
        return controller.editText((entry) => appendDigit(entry, keyName));
    }
  });

  return (
    <View style={styles.keypad}>
      <SegmentedControl
        accessibilityLabel="Radix"
        segments={RADIX_SEGMENTS}
        value={session.radix}
        onChange={controller.selectRadix}
      />
      {KEY_ROWS.map((keyNames, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keyNames.map((name) => (
            <KeypadKey
              key={name}
              name={name}
              isDisabled={name.length === 1 && parseInt(name, 16) >= session.radix}
              onPress={handleKeyPress}
            />
          ))}
        </View>
      ))}
      {/* Receives a hardware keyboard's typing and pasting. The value card draws the text. */}
      <TextInput
        key={session.radix}
        aria-label="Typed value"
        autoFocus
        showSoftInputOnFocus={false}
        value={session.text ?? ''}
        onChangeText={(text) => controller.editText(() => text)}
        onSubmitEditing={controller.closeSession}
        style={styles.hiddenInput}
        {...NO_AUTOCORRECT_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 7 },
  row: { flexDirection: 'row', gap: 7 },
  hiddenInput: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
