import chunk from 'lodash/chunk';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Card } from '../../component/layout/Card';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../component/theme/tokens';
import { formatByte } from '../../utils/bits/parseBytes';

/** `bytes` is `null` while the row's input is blank or invalid. */
type ByteRow = { label: string; bytes: number[] | null };

type ByteComparisonProps = { byteCount: number; first: ByteRow; second: ByteRow };

const BYTES_PER_LINE = 4;

/** Two values' bytes by offset. Those of `second` that differ from `first` are highlighted. */
export function ByteComparison({ byteCount, first, second }: ByteComparisonProps): ReactNode {
  const styles = useStyles();

  function renderByte({ label, bytes }: ByteRow, offset: number): ReactNode {
    const byte = bytes?.[offset];
    const byteText = byte === undefined ? '––' : formatByte(byte);
    const isChanged = byte !== undefined && first.bytes !== null && byte !== first.bytes[offset];
    return (
      <View
        key={offset}
        accessible
        role="img"
        aria-label={`${label}, byte ${offset}: ${byte === undefined ? 'none' : byteText}${isChanged ? ', changed' : ''}`}
        style={[styles.column, styles.cell, isChanged && styles.changedCell]}
      >
        <AppText
          variant="monoLarge"
          color={isChanged ? 'textOnFill' : 'text'}
          style={byte === undefined && styles.placeholder}
        >
          {byteText}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {chunk(range(byteCount), BYTES_PER_LINE).map((offsets) => (
        <View key={offsets[0]} style={styles.block}>
          <View aria-hidden style={styles.row}>
            <View style={styles.rowLabel} />
            {offsets.map((offset) => (
              <AppText
                key={offset}
                variant="monoSmall"
                color="textMuted"
                style={[styles.column, styles.offset]}
              >
                +{offset}
              </AppText>
            ))}
          </View>
          {[first, second].map((row) => (
            <View key={row.label} style={styles.row}>
              <AppText variant="caption" color="textMuted" allowFontScaling={false} style={styles.rowLabel}>
                {row.label}
              </AppText>
              {offsets.map((offset) => renderByte(row, offset))}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  block: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rowLabel: { width: 60 },
  column: { flex: 1, maxWidth: 140 },
  offset: { textAlign: 'center' },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  changedCell: { backgroundColor: colors.text },
  placeholder: { color: colors.textMuted },
}));
