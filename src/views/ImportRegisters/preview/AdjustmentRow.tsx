import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../component/AppText';
import { Icon } from '../../../component/Icon';
import { CARD_PADDING } from '../../../component/layout/Card';
import { SPACING } from '../../../component/theme/tokens';
import type { Adjustment } from '../../../utils/importers/importResult';

export function AdjustmentRow({ adjustment: { fieldName, message } }: { adjustment: Adjustment }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="information-outline" size={18} color="warning" />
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
