import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_VALUE_TEXT_LENGTH } from '../../utils/bits/parseValue';
import { IconButton } from '../IconButton';
import { Section } from '../layout/Section';
import { AppTextInput } from './AppTextInput';
import { useInputStyles } from './useInputStyles';

type StepperProps = {
  label: string;
  /** Text, because the number can also be typed. Parse it with `parseInteger`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the result of a button press in place of `onChangeText`. */
  onStep?: (number: number) => void;
  min: number;
  max: number;
  isInvalid?: boolean;
};

export function Stepper({
  label,
  value,
  onChangeText,
  onStep = (number) => onChangeText(String(number)),
  min,
  max,
  isInvalid = false,
}: StepperProps): ReactNode {
  const inputStyles = useInputStyles();
  const number = Math.trunc(Number(value)) || 0;
  const stepBy = (step: number): void => onStep(clamp(number + step, min, max));
  return (
    <Section title={label}>
      <View style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalidBox]}>
        <IconButton
          icon="minus"
          size={20}
          accessibilityLabel={`Decrease ${label}`}
          isDisabled={number <= min}
          onPress={() => stepBy(-1)}
        />
        <AppTextInput
          aria-label={label}
          isCode
          value={value}
          onChangeText={onChangeText}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={MAX_VALUE_TEXT_LENGTH}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          size={20}
          accessibilityLabel={`Increase ${label}`}
          isDisabled={number >= max}
          onPress={() => stepBy(1)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  input: { textAlign: 'center' },
});
