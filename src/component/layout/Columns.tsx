import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';

type ColumnsProps = PropsWithChildren<{
  /** The children are stacked when a column would be narrower. */
  minColumnWidth?: number;
  /** Centers the columns vertically. */
  isCentered?: boolean;
}>;

/** Lays out its children side by side, in equal widths. */
export function Columns({ minColumnWidth = 0, isCentered = false, children }: ColumnsProps): ReactNode {
  const columnStyle = [styles.column, { flexBasis: minColumnWidth }];
  return (
    <View style={[styles.row, isCentered && styles.centeredRow]}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  centeredRow: { alignItems: 'center' },
  column: { flexGrow: 1, flexShrink: 1 },
});
