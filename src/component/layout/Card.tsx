import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS } from '../theme/tokens';
import { Touchable, type TouchableProps } from '../Touchable';

export const CARD_PADDING = 14;

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.card, styles.padded, style]}
      pressedStyle={styles.pressed}
      {...touchableProps}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. Use `List` when the row count is unbounded. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: CARD_PADDING },
  clipped: { overflow: 'hidden' },
  pressed: { backgroundColor: colors.surfaceRaised },
  divider: { height: 1, backgroundColor: colors.border },
}));
