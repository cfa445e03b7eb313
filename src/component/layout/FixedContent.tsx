import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** Controls that stay above a list or scrolling content, such as a search field or tabs. */
export function FixedContent({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
