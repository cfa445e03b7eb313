import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../component/layout/Card';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';

type WorkbenchPanesProps = {
  isSideBySide: boolean;
  valueCard: ReactNode;
  canvas: ReactNode;
  sidePanel: ReactNode;
  /** The keypad or the selection's commands. Shown below `sidePanel` when the panes are side by side. */
  inputPanel: ReactNode;
};

/** Stacks the parts under a fixed value card on a phone, and puts `sidePanel` beside them on a wide screen. */
export function WorkbenchPanes({
  isSideBySide,
  valueCard,
  canvas,
  sidePanel,
  inputPanel,
}: WorkbenchPanesProps): ReactNode {
  const insets = useSafeAreaInsets();
  if (isSideBySide) {
    return (
      <View style={styles.panes}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.canvasPane}
          contentContainerStyle={styles.content}
        >
          {valueCard}
          {canvas}
        </ScrollView>
        <View style={styles.sidePane}>
          <ScrollView
            keyboardShouldPersistTaps="always"
            contentContainerStyle={[styles.content, styles.sideContent]}
          >
            {sidePanel}
          </ScrollView>
          {Boolean(inputPanel) && (
            <Card style={[styles.inputCard, { marginBottom: Math.max(insets.bottom, SPACING.sm) }]}>
              {inputPanel}
            </Card>
          )}
        </View>
      </View>
    );
  }
  return (
    <>
      <View style={styles.fixedCard}>{valueCard}</View>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        {canvas}
        {sidePanel}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  canvasPane: { flexGrow: 1.1, flexBasis: 0 },
  sidePane: { flexGrow: 1, flexBasis: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  sideContent: { paddingLeft: 0 },
  inputCard: { marginTop: SPACING.sm, marginRight: SCREEN_MARGIN, padding: SPACING.md },
  fixedCard: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
