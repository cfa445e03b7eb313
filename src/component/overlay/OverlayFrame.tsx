import {
  createContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View, type HostInstance } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../keyboard/KeyboardProvider';
import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, SPACING } from '../theme/tokens';

export type OverlayKind = 'sheet' | 'dialog';

type OverlayFrameProps = PropsWithChildren<{
  kind: OverlayKind;
  isVisible: boolean;
  /** False while the overlay is closing or another one is above it. */
  isTopmost: boolean;
  isAnimated: boolean;
  moveScreenReaderFocus: (view: HostInstance) => void;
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

/** The view that a screen reader moves to when the enclosing overlay has opened. */
export const TitleRefContext = createContext<Ref<View>>(null);

/**
 * The backdrop, position and animation of one overlay. It is a plain view, not a native modal: iOS does not
 * present a modal or a share sheet while another modal is closing.
 */
export function OverlayFrame({
  kind,
  isVisible,
  isTopmost,
  isAnimated,
  moveScreenReaderFocus,
  onDismiss,
  onHidden,
  children,
}: OverlayFrameProps): ReactNode {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [hasOpened, setHasOpened] = useState(false);
  const isInteractive = hasOpened && isTopmost;

  const titleRef = useRef<View>(null);
  useEffect(() => {
    if (isInteractive && titleRef.current) moveScreenReaderFocus(titleRef.current);
  }, [isInteractive, moveScreenReaderFocus]);

  const durationMs = isAnimated ? ANIMATION_DURATION_MS : MIN_DURATION_MS;
  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: keyboardHeight,
  };
  return (
    <View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.frame, !isInteractive && styles.inertFrame]}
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
            // A tap beside a dialog must not discard the name that was typed in it.
            onPress={kind === 'sheet' ? onDismiss : () => Keyboard.dismiss()}
            style={styles.backdrop}
          />
        }
        onBackButtonPress={onDismiss}
        onModalShow={() => setHasOpened(true)}
        onModalHide={onHidden}
        style={styles.modal}
      >
        <View style={[styles.container, styles[kind], padding]}>
          <DismissOverlayContext value={onDismiss}>
            <TitleRefContext value={titleRef}>{children}</TitleRefContext>
          </DismissOverlayContext>
        </View>
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  // Absorbs the second tap of a double tap, which would hit whatever is moving under the finger.
  inertFrame: { pointerEvents: 'box-only' },
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  sheet: { justifyContent: 'flex-end' },
  dialog: { justifyContent: 'center', marginHorizontal: SPACING.xl },
}));
