import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { SPACING } from '../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { InlineError } from './InlineError';
import { useInputStyles } from './useInputStyles';
import { useLengthLimit } from './useLengthLimit';

export type TextFieldProps = Omit<AppTextInputProps, 'style' | 'value' | 'onChangeText' | 'maxLength'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** An edit past it is refused with a message. */
  maxLength?: number;
  hasCounter?: boolean;
  /** Gives a multiline input room for several paragraphs. */
  isTall?: boolean;
  error?: string | null;
  /** Marks the input as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  trailing?: ReactNode;
};

export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden = false,
  maxLength = Infinity,
  hasCounter = false,
  isTall = false,
  error,
  isInvalid = false,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const lengthLimit = useLengthLimit(maxLength, onChangeText);
  const message = lengthLimit.error ?? error;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          (isInvalid || Boolean(message)) && inputStyles.invalidBox,
        ]}
      >
        <AppTextInput
          aria-label={label}
          value={value}
          onChangeText={lengthLimit.handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            lengthLimit.clearError();
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multilineInput, isTall && styles.tallInput]}
          {...inputProps}
        />
        {hasCounter && (
          <AppText variant="small" color="textMuted">
            {value.length}/{maxLength}
          </AppText>
        )}
        {trailing}
      </View>
      <InlineError message={message} />
      {Boolean(hint) && !message && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  tallInput: { minHeight: 132 },
  multilineInput: {
    minHeight: 72,
    maxHeight: 220,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    verticalAlign: 'top',
  },
});
