import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Section } from '../../component/layout/Section';
import { useTheme } from '../../component/theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { FIELD_COLORS } from '../../utils/layout/fieldColors';

type ColorPickerProps = { value: string; onChange: (color: string) => void };

/** In the order of `FIELD_COLORS`. */
const COLOR_NAMES = ['Blue', 'Teal', 'Orange', 'Purple', 'Pink', 'Green', 'Cyan', 'Gold'];

const MIN_ROW_WIDTH = FIELD_COLORS.length * MIN_TOUCH_SIZE;

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { colors, fieldColors } = useTheme();
  const isSingleRow = useWindowDimensions().width >= MIN_ROW_WIDTH;
  return (
    <Section title="Color">
      <View style={styles.container}>
        <View
          role="radiogroup"
          aria-label="Color"
          style={[styles.options, isSingleRow ? styles.singleRow : styles.twoRows]}
        >
          {FIELD_COLORS.map((color, index) => (
            <Touchable
              key={color}
              role="radio"
              aria-checked={color === value}
              aria-label={COLOR_NAMES[index]}
              onPress={() => onChange(color)}
              style={[styles.option, !isSingleRow && styles.wideOption]}
            >
              <View style={[styles.ring, color === value && { borderColor: colors.text }]}>
                <View style={[styles.swatch, { backgroundColor: fieldColors[index] }]} />
              </View>
            </Touchable>
          ))}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', maxWidth: 420, marginHorizontal: -4, marginVertical: -3 },
  options: { flexDirection: 'row', width: '100%' },
  // On a 360-point screen the touch targets extend into the screen's margins.
  singleRow: { minWidth: MIN_ROW_WIDTH },
  twoRows: { flexWrap: 'wrap' },
  wideOption: { width: '24%' },
  option: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', height: MIN_TOUCH_SIZE },
  ring: { padding: 2, borderWidth: 2, borderRadius: 19, borderColor: 'transparent' },
  swatch: { width: 28, height: 28, borderRadius: 14 },
});
