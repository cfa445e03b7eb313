import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import type { Tone } from '../theme/tones';
import { useAnnouncement } from '../useAnnouncement';

type Toast = {
  message: string;
  /** Defaults to `success`. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** `dismiss` does nothing once another toast has replaced this one. */
type ActiveToast = Toast & { dismiss: () => void };

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
export const ActiveToastContext = createContext<ActiveToast | null>(null);

/** Holds the active toast. The focused `Screen` draws it, above its own footer and floating button. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [activeToast, setActiveToast] = useState<ActiveToast | null>(null);
  useAnnouncement(activeToast?.message);

  const showToast = useCallback((toast: Toast) => {
    const newToast: ActiveToast = {
      ...toast,
      dismiss: () => setActiveToast((current) => (current === newToast ? null : current)),
    };
    setActiveToast(newToast);
  }, []);

  useEffect(() => {
    if (!activeToast) return;
    const { action, tone, dismiss } = activeToast;
    const timeoutId = setTimeout(dismiss, action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [activeToast]);

  return (
    <ShowToastContext value={showToast}>
      <ActiveToastContext value={activeToast}>{children}</ActiveToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside a ToastProvider');
  return showToast;
}
