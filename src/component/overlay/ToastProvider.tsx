import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { TONE_ICONS, type Tone } from '../theme/tones';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

export type Toast = {
  message: string;
  /** Defaults to `success`. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

/** Clears a footer with one row of buttons. */
const BOTTOM_OFFSET = 84;

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.container]}>
        {toast && (
          <View
            style={[
              styles.toast,
              toast.tone === 'error' && styles.errorToast,
              { marginBottom: insets.bottom + BOTTOM_OFFSET },
            ]}
          >
            <View style={styles.content}>
              <Icon name={TONE_ICONS[toast.tone ?? 'success']} size={18} color="textOnFill" />
              <AppText role="status" variant="label" color="textOnFill" style={styles.message}>
                {toast.message}
              </AppText>
            </View>
            {toast.action && (
              <Touchable aria-label={toast.action.label} onPress={handleActionPress} style={styles.action}>
                <AppText variant="label" color="textOnFill" style={styles.actionLabel}>
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </ShowToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside a ToastProvider');
  return showToast;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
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
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, paddingRight: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
