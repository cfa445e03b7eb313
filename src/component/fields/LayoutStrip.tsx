import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFieldWidth } from '../../utils/bits/bitRange';
import { getClaimRuns, type BitClaim } from '../../utils/layout/bitClaims';
import { isReserved } from '../../utils/model/field';
import type { Layout } from '../../utils/model/register';
import { getFieldColor } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

type LayoutStripProps = {
  layout: Layout;
  /** When set, only these fields are drawn in color. */
  highlightedFieldIds?: readonly string[];
};

/** The thumbnail of a layout, most significant bit on the left. */
export const LayoutStrip = memo(function LayoutStrip({
  layout,
  highlightedFieldIds,
}: LayoutStripProps): ReactNode {
  const theme = useTheme();
  const inset = layout.width === 64 ? 0.5 : 1;

  function getClaimColor(claim: BitClaim): string {
    if (claim === 'unassigned') return theme.colors.surfaceRaised;
    if (claim === 'overlap') return theme.colors.error;
    const isColored = highlightedFieldIds ? highlightedFieldIds.includes(claim.id) : !isReserved(claim);
    return isColored ? getFieldColor(theme, claim) : theme.colors.border;
  }

  return (
    <View aria-hidden style={[styles.strip, { marginHorizontal: -inset }]}>
      {getClaimRuns(layout).map((run) => (
        <View
          key={run.lsb}
          style={{ width: `${(100 * getFieldWidth(run)) / layout.width}%`, paddingHorizontal: inset }}
        >
          <View style={[styles.segment, { backgroundColor: getClaimColor(run.claim) }]} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  segment: { height: 10, borderRadius: 3 },
});
