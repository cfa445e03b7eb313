import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CARD_PADDING } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';
import { useOverlay } from '../overlay/OverlayProvider';
import { ListSheet } from '../overlay/Sheet';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { useInputStyles } from './useInputStyles';

/** Consecutive options with the same `groupTitle` are listed under it. */
export type SelectOption<Value> = { value: Value; label: string; description?: string; groupTitle?: string };

type SelectFieldProps<Value> = {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  return (
    <ListSheet
      title={label}
      items={options}
      renderItem={(option, index) => (
        <>
          {option.groupTitle !== options[index - 1]?.groupTitle && (
            <AppText role="heading" variant="label" color="textMuted" style={styles.groupTitle}>
              {option.groupTitle}
            </AppText>
          )}
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            accessibilityLabel={option.label}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon name="check" />}
            onPress={() => onChange(option.value)}
          />
        </>
      )}
    />
  );
}

/** An input that lists its options in a sheet. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const inputStyles = useInputStyles();
  const overlay = useOverlay();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? 'Choose';

  async function selectOption(): Promise<void> {
    const selectedValue = await overlay.showSheet<Value>((close) => (
      <OptionSheet label={label} options={options} value={value} onChange={close} />
    ));
    if (selectedValue !== undefined) onChange(selectedValue);
  }

  return (
    <Section title={label}>
      <Touchable
        aria-label={`${label}, ${selectedLabel}`}
        onPress={() => void selectOption()}
        style={inputStyles.box}
      >
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.selectedLabel}
        >
          {selectedLabel}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  selectedLabel: { flex: 1 },
  groupTitle: { paddingHorizontal: CARD_PADDING, paddingTop: SPACING.sm },
});
