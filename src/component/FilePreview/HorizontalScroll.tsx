import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** Gives a virtualized list, which cannot size itself, at least `contentWidth`, and scrolls it horizontally. */
export function HorizontalScroll({
  contentWidth,
  children,
}: PropsWithChildren<{ contentWidth: number }>): ReactNode {
  return (
    <ScrollView horizontal bounces={false} contentContainerStyle={styles.content}>
      <View style={[styles.content, { width: contentWidth }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
