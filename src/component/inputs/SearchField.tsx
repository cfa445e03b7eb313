import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SPACING } from '../theme/tokens';
import { AppTextInput, NO_AUTOCORRECT_PROPS } from './AppTextInput';
import { useInputStyles } from './useInputStyles';

type SearchFieldProps = {
  /** The placeholder and accessibility label, such as "Search projects". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <View style={inputStyles.box}>
      <Icon name="magnify" size={20} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        {...NO_AUTOCORRECT_PROPS}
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
