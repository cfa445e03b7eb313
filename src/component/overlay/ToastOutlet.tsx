import { useContext, useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { TONE_ICONS } from '../theme/tones';
import { Touchable } from '../Touchable';
import { ActiveToastContext } from './ToastProvider';

/** Draws the active toast. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const toast = useContext(ActiveToastContext);

  // An action refers to the screen that it appeared on, so its toast does not move to the next one.
  useEffect(() => (toast?.action ? toast.dismiss : undefined), [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action, dismiss } = toast;

  function handleActionPress(): void {
    dismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, tone === 'error' && styles.errorToast]}>
      {/* Takes the tap, which would otherwise toggle a bit under the toast. */}
      <Pressable accessible={false} tabIndex={-1} onPress={dismiss} style={styles.content}>
        <Icon name={TONE_ICONS[tone]} size={18} color="textOnFill" />
        <AppText role="status" variant="label" color="textOnFill" style={styles.message}>
          {message}
        </AppText>
      </Pressable>
      {action && (
        <Touchable aria-label={action.label} onPress={handleActionPress} style={styles.action}>
          <AppText variant="label" color="textOnFill" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
  },
  errorToast: { backgroundColor: colors.error },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 480,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, paddingRight: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
