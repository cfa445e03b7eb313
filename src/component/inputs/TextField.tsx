import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '../AppText';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, SPACING } from '../theme/tokens';
import { InlineError } from './InlineError';
import { useInputStyles } from './useInputStyles';
import { useLengthLimit } from './useLengthLimit';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'value' | 'onChangeText' | 'maxLength'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Monospace, without autocorrect: for identifiers, numbers and pasted source. */
  isCode?: boolean;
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
  ref?: Ref<TextInput>;
};

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;

export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden = false,
  isCode = false,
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
  const { colors } = useTheme();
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
        <TextInput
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          style={[
            inputStyles.input,
            isCode && inputStyles.codeInput,
            inputProps.multiline && styles.multilineInput,
            isTall && styles.tallInput,
          ]}
          {...(isCode && CODE_INPUT_PROPS)}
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
