import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** Replaces safe-area insets for content that ends at a footer, a tab bar or the keyboard. */
export function InsetProvider({
  children,
  ...replacedInsets
}: PropsWithChildren<Partial<EdgeInsets>>): ReactNode {
  const { top, left, right, bottom } = { ...useSafeAreaInsets(), ...replacedInsets };
  const insets = useMemo(() => ({ top, left, right, bottom }), [top, left, right, bottom]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
