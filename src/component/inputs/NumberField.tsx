import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHex, RADIX_LABELS, type Radix } from '../../utils/bits/formatValue';
import { MAX_VALUE_TEXT_LENGTH, parseValue } from '../../utils/bits/parseValue';
import { MAX_REGISTER_WIDTH } from '../../utils/model/limits';
import { AppText } from '../AppText';
import { DECIMAL_KEYBOARD_TYPE, HEX_KEYBOARD_TYPE } from '../keyboard/keyboardTypes';
import { SPACING } from '../theme/tokens';
import { RadixChoice } from './RadixChoice';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps = Omit<TextFieldProps, 'isCode' | 'trailing'> & { radix: Radix };

/** A text field for an unsigned value. The caller parses `value` with `parseValue` and passes the `error`. */
export function NumberField({ radix, ...fieldProps }: NumberFieldProps): ReactNode {
  const parseResult = parseValue(fieldProps.value, radix, MAX_REGISTER_WIDTH);
  return (
    <View style={styles.field}>
      <TextField
        isCode
        maxLength={MAX_VALUE_TEXT_LENGTH}
        keyboardType={radix === 16 ? HEX_KEYBOARD_TYPE : DECIMAL_KEYBOARD_TYPE}
        trailing={
          <AppText variant="monoTiny" color="textMuted">
            {RADIX_LABELS[radix]}
          </AppText>
        }
        {...fieldProps}
      />
      {parseResult.status === 'ambiguous' && (
        <RadixChoice
          ambiguousValue={parseResult}
          onChoose={(value) => fieldProps.onChangeText(formatHex(value))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
