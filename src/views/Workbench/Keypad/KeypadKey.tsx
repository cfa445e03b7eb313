import { memo, type ReactNode } from 'react';

import { AppText } from '../../../component/AppText';
import { Icon } from '../../../component/Icon';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '../../../component/theme/tokens';
import { Touchable } from '../../../component/Touchable';

type KeypadKeyProps = {
  /** A hex digit or the name of a command. */
  name: string;
  isDisabled: boolean;
  onPress: (name: string) => void;
};

export const KeypadKey = memo(function KeypadKey({ name, isDisabled, onPress }: KeypadKeyProps): ReactNode {
  const styles = useStyles();
  const isPrimary = name === 'Done';
  return (
    <Touchable
      aria-label={name}
      disabled={isDisabled}
      onPress={() => onPress(name)}
      style={[styles.key, isPrimary && styles.primaryKey]}
    >
      {name === 'Backspace' ? (
        <Icon name="backspace-outline" size={20} />
      ) : (
        <AppText
          variant={name.length === 1 ? 'monoLarge' : 'label'}
          color={isPrimary ? 'textOnFill' : 'text'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={name.length === 1 && styles.digit}
        >
          {name}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  primaryKey: { backgroundColor: colors.text },
  digit: { fontSize: 19 },
}));
