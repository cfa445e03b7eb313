import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Card } from './layout/Card';
import { useTheme } from './theme/ThemeProvider';
import { SPACING } from './theme/tokens';
import { TONE_COLORS, TONE_ICONS, type Tone } from './theme/tones';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  tone?: Tone;
  title: string;
  message?: string;
  /** Small buttons, shown below the message. */
  children?: ReactNode;
};

export function Notice({ tone = 'neutral', title, message, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const isError = tone === 'error';
  useAnnouncement(isError ? title : null);
  return (
    <Card style={[styles.card, isError && { borderColor: colors.error }]}>
      <Icon name={TONE_ICONS[tone]} color={TONE_COLORS[tone]} size={20} />
      <View style={styles.content}>
        <AppText variant="bodyStrong" role={isError ? 'alert' : undefined}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        )}
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
