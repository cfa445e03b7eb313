import ExpoCheckbox from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { useTheme } from '../theme/ThemeProvider';

/** Only the box. Its parent is the touch target and carries the checkbox role and label. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <ExpoCheckbox value={isChecked} color={isChecked ? colors.text : colors.textMuted} style={styles.box} />
      {/* The library's check mark is always white, which is invisible on the dark theme's light fill. */}
      {isChecked && isDark && (
        <Icon name="check-bold" size={16} color="textOnFill" style={styles.checkMark} />
      )}
    </View>
  );
}

type CheckboxRowProps = Omit<ListRowProps, 'leading' | 'onPress' | 'role' | 'aria-checked'> & {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={rowProps.title}
      leading={<Checkbox isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  box: { width: 20, height: 20, borderRadius: 3 },
  checkMark: { position: 'absolute' },
});
