import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Replaces the bottom safe-area inset for content that ends above a footer, a tab bar or the keyboard. */
export function BottomInsetProvider({ bottom, children }: PropsWithChildren<{ bottom: number }>): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const insets = useMemo(() => ({ top, left, right, bottom }), [top, left, right, bottom]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
