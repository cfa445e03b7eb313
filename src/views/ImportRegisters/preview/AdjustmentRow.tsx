import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { Icon } from '../../../component/Icon';
import { CARD_PADDING } from '../../../component/layout/Card';
import { SPACING } from '../../../component/theme/tokens';
import { TONE_COLORS, TONE_ICONS } from '../../../component/theme/tones';
import type { Adjustment } from '../../../utils/importers/importResult';

export function AdjustmentIcon({ isNote = false, size }: { isNote?: boolean; size?: number }): ReactNode {
  const tone = isNote ? 'neutral' : 'warning';
  return <Icon name={TONE_ICONS[tone]} color={TONE_COLORS[tone]} size={size} />;
}

export function AdjustmentRow({ adjustment }: { adjustment: Adjustment }): ReactNode {
  const { fieldName, message, isNote } = adjustment;
  return (
    <View style={styles.row}>
      <AdjustmentIcon isNote={isNote} size={18} />
      <View style={styles.text}>
        {Boolean(fieldName) && <AppText variant="monoSmallStrong">{fieldName}</AppText>}
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  text: { flex: 1 },
});
