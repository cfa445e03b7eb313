import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, SPACING } from '../theme/tokens';

export type OverlayKind = 'sheet' | 'dialog';

type OverlayFrameProps = PropsWithChildren<{
  kind: OverlayKind;
  isVisible: boolean;
  /** False while the overlay is closing or another one is above it. */
  isInteractive: boolean;
  isAnimated: boolean;
  onDismiss: () => void;
  onHidden: () => void;
}>;

const ANIMATIONS = {
  sheet: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  dialog: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

/** The animation library replaces a duration of 0 with its default of one second. */
const MIN_DURATION_MS = 1;

/** Closes the enclosing overlay without a result. */
export const DismissOverlayContext = createContext<() => void>(() => {});

/**
 * The backdrop, position and animation of one overlay. It is a plain view, not a native modal: iOS does not
 * present a modal or a share sheet while another modal is closing.
 */
export function OverlayFrame({
  kind,
  isVisible,
  isInteractive,
  isAnimated,
  onDismiss,
  onHidden,
  children,
}: OverlayFrameProps): ReactNode {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const durationMs = isAnimated ? ANIMATION_DURATION_MS : MIN_DURATION_MS;
  return (
    <View
      aria-hidden={!isInteractive}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.frame]}
    >
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        deviceWidth={frame.width}
        deviceHeight={frame.height}
        {...ANIMATIONS[kind]}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        useNativeDriver
        backdropOpacity={1}
        customBackdrop={
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={styles.backdrop}
          />
        }
        onBackButtonPress={onDismiss}
        onModalHide={onHidden}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, styles[kind], { paddingTop: insets.top + SPACING.md }]}
        >
          <DismissOverlayContext value={onDismiss}>{children}</DismissOverlayContext>
        </KeyboardAvoidingView>
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  sheet: { justifyContent: 'flex-end' },
  dialog: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
}));
