import noop from 'lodash/noop';
import { useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { Icon } from '../Icon';
import { RevealViewContext } from '../layout/ScrollContent';
import { Section } from '../layout/Section';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { TEXT_VARIANTS } from '../theme/typography';
import { useStableCallback } from '../useStableCallback';
import { useInputStyles } from './useInputStyles';

type DropdownProps<Value> = {
  label: string;
  /** A short constant list. Use `SelectField` for one that is long, grouped or changes. */
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

const LABEL_PROPS = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

// Spread, because `itemLabelProps` is missing from the library's type declarations.
const TEXT_PROPS = { labelProps: LABEL_PROPS, itemLabelProps: LABEL_PROPS };

// The list is as tall as its options. If it bounced, iOS would give it the drags that should scroll the form.
const SCROLL_VIEW_PROPS = { alwaysBounceVertical: false };

const ExpandIcon = (): ReactNode => <Icon name="chevron-down" size={20} />;
const CollapseIcon = (): ReactNode => <Icon name="chevron-up" size={20} />;
const SelectedIcon = (): ReactNode => <Icon name="check" size={18} />;

export function Dropdown<Value extends string>({
  label,
  options,
  value,
  onChange,
}: DropdownProps<Value>): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { isDark } = useTheme();
  const revealView = useContext(RevealViewContext);
  const containerRef = useRef<View>(null);
  // The library's memoized rows keep the callback of their first render.
  const handleChange = useStableCallback(onChange);
  const items = useMemo(() => [...options], [options]);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const listHeight = options.length * MIN_TOUCH_SIZE + 2;
  return (
    <View ref={containerRef} onLayout={() => isOpen && revealView(containerRef.current, SPACING.md)}>
      <Section title={label}>
        <DropDownPicker<Value>
          open={isOpen}
          setOpen={setIsOpen}
          onOpen={() => Keyboard.dismiss()}
          closeOnBackPressed
          items={items}
          value={value}
          setValue={noop}
          onSelectItem={(item) => item.value && handleChange(item.value)}
          theme={isDark ? 'DARK' : 'LIGHT'}
          listMode="SCROLLVIEW"
          scrollViewProps={SCROLL_VIEW_PROPS}
          dropDownDirection="BOTTOM"
          disableBorderRadius={false}
          maxHeight={listHeight}
          // The library's TouchableOpacity does not pass `role` to its native view.
          props={{
            accessibilityRole: 'button',
            'aria-label': `${label}, ${selectedLabel}`,
            'aria-expanded': isOpen,
          }}
          itemProps={{ accessibilityRole: 'button' }}
          {...TEXT_PROPS}
          ArrowDownIconComponent={ExpandIcon}
          ArrowUpIconComponent={CollapseIcon}
          TickIconComponent={SelectedIcon}
          style={[inputStyles.box, styles.box, isOpen && inputStyles.focusedBox]}
          arrowIconContainerStyle={styles.arrow}
          textStyle={styles.text}
          listItemContainerStyle={styles.option}
          dropDownContainerStyle={[styles.list, { height: listHeight }]}
        />
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  arrow: { marginLeft: 2 },
  box: { gap: 0 },
  text: { ...TEXT_VARIANTS.body, color: colors.text },
  // In the layout flow, because Android cannot scroll a list that overflows its parent.
  list: {
    position: 'relative',
    top: 0,
    marginTop: SPACING.xs,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  option: { height: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
}));
