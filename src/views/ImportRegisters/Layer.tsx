import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. A hidden layer keeps its layout, so its list is at the same position when it returns. */
export function Layer({ isVisible, children }: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
