import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SPACING } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';

/** Renders nothing without a `message`. */
export function InlineError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={15} color="error" style={styles.icon} />
      <AppText role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 1.5 },
  message: { flex: 1 },
});
