import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../component/layout/Section';
import { useTheme } from '../../component/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { FIELD_COLORS } from '../../utils/layout/fieldColors';

type ColorPickerProps = { value: string; onChange: (color: string) => void };

/** In the order of `FIELD_COLORS`. */
const COLOR_NAMES = ['Blue', 'Teal', 'Orange', 'Purple', 'Pink', 'Green', 'Cyan', 'Gold'];

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { colors, fieldColors } = useTheme();
  return (
    <Section title="Color">
      <View role="radiogroup" aria-label="Color" style={styles.row}>
        {FIELD_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === value}
            aria-label={COLOR_NAMES[index]}
            onPress={() => onChange(color)}
            style={styles.option}
          >
            <View style={[styles.ring, color === value && { borderColor: colors.text }]}>
              <View style={[styles.swatch, { backgroundColor: fieldColors[index] }]} />
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: 420, marginHorizontal: -4, marginVertical: -3 },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', height: MIN_TOUCH_SIZE },
  ring: { padding: 2, borderWidth: 2, borderRadius: 19, borderColor: 'transparent' },
  swatch: { width: 28, height: 28, borderRadius: 14 },
});
