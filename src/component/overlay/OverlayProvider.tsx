import findLast from 'lodash/findLast';
import uniqueId from 'lodash/uniqueId';
import { createContext, useContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsReduceMotionEnabled } from '../theme/useIsReduceMotionEnabled';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { MenuSheet, type MenuItem, type MenuOptions } from './MenuSheet';
import { NameDialog, type NameOptions } from './NameDialog';
import { OverlayFrame, type OverlayKind } from './OverlayFrame';

/** Content is rendered once, outside the navigator. It can use the store, but gets navigation through props. */
type RenderContent<Result> = (close: (result?: Result) => void) => ReactNode;

/** Each promise resolves to the user's answer, or to `undefined` (`false` for `confirmAction`) on dismissal. */
export type Overlay = {
  showSheet<Result>(renderContent: RenderContent<Result>): Promise<Result | undefined>;
  showDialog<Result>(renderContent: RenderContent<Result>): Promise<Result | undefined>;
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

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const topEntry = findLast(entries, (entry) => entry.isVisible);

  const overlay = useMemo((): Overlay => {
    function showOverlay<Result>(
      kind: OverlayKind,
      renderContent: RenderContent<Result>,
    ): Promise<Result | undefined> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        const id = uniqueId();
        const close = (result?: Result): void => {
          setEntries((current) =>
            current.map((entry) => (entry.id === id ? { ...entry, isVisible: false } : entry)),
          );
          resolve(result);
        };
        const newEntry: OverlayEntry = {
          id,
          kind,
          content: renderContent(close),
          isVisible: true,
          dismiss: () => close(),
        };
        setEntries((current) => [...current, newEntry]);
      });
    }

    return {
      showSheet: (renderContent) => showOverlay('sheet', renderContent),
      showDialog: (renderContent) => showOverlay('dialog', renderContent),
      showMenu(options) {
        const selection = showOverlay<MenuItem>('sheet', (close) => (
          <MenuSheet {...options} onSelect={close} />
        ));
        void selection.then((item) => item?.onPress());
      },
      confirmAction: (options) =>
        showOverlay<boolean>('dialog', (close) => <ConfirmDialog {...options} onClose={close} />).then(
          Boolean,
        ),
      promptName: (options) =>
        showOverlay<string>('dialog', (close) => <NameDialog {...options} onClose={close} />),
    };
  }, []);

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
          isInteractive={entry === topEntry}
          isAnimated={!isReduceMotionEnabled}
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
