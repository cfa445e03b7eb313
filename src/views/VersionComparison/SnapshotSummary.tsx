import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { LayoutStrip } from '../../component/fields/LayoutStrip';
import { Card } from '../../component/layout/Card';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { extractFieldValue, getMaxValue } from '../../utils/bits/fieldMath';
import { formatDigits } from '../../utils/bits/formatValue';
import type { Snapshot } from '../../utils/model/version';

export type NamedSnapshot = { name: string; snapshot: Snapshot };

function ValueLine({ name, snapshot, markedMask }: NamedSnapshot & { markedMask: bigint }): ReactNode {
  const styles = useStyles();
  const digits = [...formatDigits(BigInt(snapshot.currentValue), 16, snapshot.width)];
  return (
    <View style={styles.valueLine}>
      <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="monoCaption">
        0x
        {digits.map((digit, index) => {
          const msb = snapshot.width - 1 - 4 * index;
          if (extractFieldValue(markedMask, { msb, lsb: msb - 3 }) === 0n) return digit;
          return (
            <AppText key={msb} variant="monoCaption" color="textOnFill" style={styles.markedDigit}>
              {digit}
            </AppText>
          );
        })}
      </AppText>
    </View>
  );
}

/** Stacks the two layouts with bit 0 aligned, and marks the hex digits that differ. */
export function SnapshotSummary({ from, to }: { from: NamedSnapshot; to: NamedSnapshot }): ReactNode {
  const styles = useStyles();
  const maxWidth = Math.max(from.snapshot.width, to.snapshot.width);
  const changedMask = BigInt(from.snapshot.currentValue) ^ BigInt(to.snapshot.currentValue);
  // A narrower `to` has no digits for these bits.
  const droppedMask = changedMask & ~getMaxValue(to.snapshot.width);
  return (
    <Card style={styles.card}>
      <ValueLine name={from.name} snapshot={from.snapshot} markedMask={droppedMask} />
      {[from, to].map(({ snapshot }, index) => (
        <View key={index} style={[styles.strip, { width: `${(100 * snapshot.width) / maxWidth}%` }]}>
          <LayoutStrip layout={snapshot} />
        </View>
      ))}
      <ValueLine name={to.name} snapshot={to.snapshot} markedMask={changedMask} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm },
  valueLine: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
  strip: { alignSelf: 'flex-end' },
  markedDigit: { backgroundColor: colors.text },
}));
