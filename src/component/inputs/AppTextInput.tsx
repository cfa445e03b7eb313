import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../theme/tokens';
import { useInputStyles } from './useInputStyles';

export type AppTextInputProps = TextInputProps & {
  /** Monospace, without autocorrect: for identifiers, numbers and pasted source. */
  isCode?: boolean;
  ref?: Ref<TextInput>;
};

export const NO_AUTOCORRECT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const satisfies TextInputProps;

/** A themed `TextInput` without a box or a label. */
export function AppTextInput({
  isCode = false,
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      // Android selects the text again when a focused input moves or resizes, so the next key would replace it.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[inputStyles.input, isCode && inputStyles.codeInput, style]}
      {...(isCode && NO_AUTOCORRECT_PROPS)}
      {...inputProps}
    />
  );
}
