import findLast from 'lodash/findLast';
import uniqueId from 'lodash/uniqueId';
import {
  createContext,
  useContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View, type HostInstance } from 'react-native';

import { useIsReduceMotionEnabled } from '../theme/useIsReduceMotionEnabled';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { MenuSheet, type MenuItem, type MenuOptions } from './MenuSheet';
import { NameDialog, type NameOptions } from './NameDialog';
import { OverlayFrame, type OverlayKind } from './OverlayFrame';

/** Content is rendered once, outside the navigator. It can use the store, but gets navigation through props. */
type RenderContent<Result> = (close: (result?: Result) => void) => ReactNode;

/** Each promise resolves to the user's answer, or to `undefined` (`false` for `confirmAction`) on dismissal. */
type Overlay = {
  showSheet<Result>(renderContent: RenderContent<Result>): Promise<Result | undefined>;
  showMenu(options: MenuOptions): void;
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  promptName(options: NameOptions): Promise<string | undefined>;
};

type OverlayEntry = {
  id: string;
  kind: OverlayKind;
  content: ReactNode;
  isVisible: boolean;
  dismiss: () => void;
};

const OverlayContext = createContext<Overlay | null>(null);

/**
 * The returned object shows one overlay at a time, so the second call of a double tap resolves as dismissed.
 * An overlay's content gets an object of its own, with which it can open another overlay above itself.
 */
function createOverlay(setEntries: Dispatch<SetStateAction<OverlayEntry[]>>): Overlay {
  let isOpen = false;

  async function showOverlay<Result>(
    kind: OverlayKind,
    renderContent: RenderContent<Result>,
  ): Promise<Result | undefined> {
    if (isOpen) return undefined;
    isOpen = true;
    Keyboard.dismiss();
    const id = uniqueId();
    const result = await new Promise<Result | undefined>((close) => {
      const content = (
        <OverlayContext value={createOverlay(setEntries)}>{renderContent(close)}</OverlayContext>
      );
      setEntries((entries) => [
        ...entries,
        { id, kind, content, isVisible: true, dismiss: () => close(undefined) },
      ]);
    });
    isOpen = false;
    setEntries((entries) =>
      entries.map((entry) => (entry.id === id ? { ...entry, isVisible: false } : entry)),
    );
    return result;
  }

  return {
    showSheet: (renderContent) => showOverlay('sheet', renderContent),
    showMenu(options) {
      const selection = showOverlay<MenuItem>('sheet', (close) => (
        <MenuSheet {...options} onSelect={close} />
      ));
      void selection.then((item) => item?.onPress());
    },
    confirmAction: (options) =>
      showOverlay<boolean>('dialog', (close) => <ConfirmDialog {...options} onClose={close} />).then(Boolean),
    promptName: (options) =>
      showOverlay<string>('dialog', (close) => <NameDialog {...options} onClose={close} />),
  };
}

type OverlayProviderProps = PropsWithChildren<{ moveScreenReaderFocus: (view: HostInstance) => void }>;

export function OverlayProvider({ moveScreenReaderFocus, children }: OverlayProviderProps): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const [overlay] = useState(() => createOverlay(setEntries));
  const topEntry = findLast(entries, (entry) => entry.isVisible);

  return (
    <OverlayContext value={overlay}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayFrame
          key={entry.id}
          kind={entry.kind}
          isVisible={entry.isVisible}
          isTopmost={entry === topEntry}
          isAnimated={!isReduceMotionEnabled}
          moveScreenReaderFocus={moveScreenReaderFocus}
          onDismiss={entry.dismiss}
          onHidden={() => setEntries((current) => current.filter(({ id }) => id !== entry.id))}
        >
          {entry.content}
        </OverlayFrame>
      ))}
    </OverlayContext>
  );
}

export function useOverlay(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) throw new Error('useOverlay must be called inside an OverlayProvider');
  return overlay;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
