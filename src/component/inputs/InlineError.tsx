import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SPACING } from '../theme/tokens';
import { useFontScale } from '../theme/useFontScale';
import { useAnnouncement } from '../useAnnouncement';

type InlineErrorProps = { message: string | null | undefined };

/** Renders nothing without a `message`. */
export function InlineError({ message }: InlineErrorProps): ReactNode {
  const fontScale = useFontScale();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={15 * fontScale} color="error" style={styles.icon} />
      <AppText role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** Puts one error under a group of inputs. */
export function WithError({ message, children }: PropsWithChildren<InlineErrorProps>): ReactNode {
  return (
    <View style={styles.group}>
      {children}
      <InlineError message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 1.5 },
  message: { flex: 1 },
});
