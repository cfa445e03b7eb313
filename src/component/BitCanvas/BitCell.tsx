import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { BitClaim } from '../../utils/layout/bitClaims';
import { AppText } from '../AppText';
import { getFieldColor, getTintColor, type Theme } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';
import { getCellRadius, INDEX_LABEL_HEIGHT, type Frame } from './canvasGeometry';
import { Hatching } from './Hatching';

export const LONG_PRESS_DURATION_MS = 350;

/** The frame is spread, so that `memo` skips a cell whose position is the same in a new geometry. */
type BitCellProps = Frame & {
  bitIndex: number;
  claim: BitClaim;
  isSet: boolean;
  onPress?: (bitIndex: number) => void;
  onLongPress?: (bitIndex: number) => void;
};

function getAppearance(
  theme: Theme,
  claim: BitClaim,
  isSet: boolean,
): { boxStyle: ViewStyle; digitColor: string } {
  const { colors } = theme;
  if (claim === 'overlap') {
    const boxStyle = {
      borderWidth: 1,
      borderColor: colors.error,
      backgroundColor: isSet ? colors.error : colors.surface,
    };
    return { boxStyle, digitColor: isSet ? colors.textOnFill : colors.text };
  }

  const color = claim === 'unassigned' ? colors.textMuted : getFieldColor(theme, claim);
  if (isSet) return { boxStyle: { backgroundColor: color }, digitColor: colors.textOnFill };
  if (claim === 'unassigned') {
    return {
      boxStyle: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
      digitColor: color,
    };
  }
  return { boxStyle: { backgroundColor: getTintColor(theme, color) }, digitColor: color };
}

const IndexLabel = memo(function IndexLabel({ bitIndex }: { bitIndex: number }): ReactNode {
  return (
    <AppText variant="monoTiny" color="textMuted" allowFontScaling={false} style={styles.indexLabel}>
      {bitIndex}
    </AppText>
  );
});

/** One bit with its index above it. The index is part of the touch target. */
export const BitCell = memo(function BitCell({
  bitIndex,
  claim,
  isSet,
  onPress,
  onLongPress,
  ...frame
}: BitCellProps): ReactNode {
  const theme = useTheme();
  const { boxStyle, digitColor } = getAppearance(theme, claim, isSet);
  const position = { left: frame.left, top: frame.top - INDEX_LABEL_HEIGHT, width: frame.width };
  const fontSize = Math.round(frame.height * 0.41);

  const content = (
    <>
      <IndexLabel bitIndex={bitIndex} />
      <View
        style={[styles.box, boxStyle, { height: frame.height, borderRadius: getCellRadius(frame.width) }]}
      >
        {claim === 'overlap' && (
          <Hatching frame={frame} color={isSet ? theme.colors.surface : theme.colors.error} />
        )}
        <AppText
          variant={isSet ? 'monoStrong' : 'monoLarge'}
          allowFontScaling={false}
          style={{ color: digitColor, fontSize, lineHeight: fontSize + 6 }}
        >
          {isSet ? 1 : 0}
        </AppText>
      </View>
    </>
  );

  if (!onPress) return <View style={[styles.cell, position]}>{content}</View>;
  return (
    <Touchable
      role="switch"
      aria-checked={isSet}
      aria-label={`Bit ${bitIndex}, ${typeof claim === 'string' ? claim : claim.name}`}
      onPress={() => onPress(bitIndex)}
      onLongPress={onLongPress && (() => onLongPress(bitIndex))}
      delayLongPress={LONG_PRESS_DURATION_MS}
      style={[styles.cell, position]}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  indexLabel: { height: INDEX_LABEL_HEIGHT, marginHorizontal: -1, textAlign: 'center' },
  box: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
