import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, SPACING } from '../theme/tokens';
import { CODE_INPUT_PROPS } from './TextField';
import { useInputStyles } from './useInputStyles';

type SearchFieldProps = {
  /** The placeholder and accessibility label, such as "Search projects". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  return (
    <View style={inputStyles.box}>
      <Icon name="magnify" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={inputStyles.input}
        {...CODE_INPUT_PROPS}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textMuted"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
