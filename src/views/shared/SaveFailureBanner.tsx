import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { Icon } from '../../component/Icon';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { useAnnouncement } from '../../component/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsSaveBannerVisible } from '../../redux/persistence/saveStatusSelectors';
import { retrySave } from '../../redux/persistence/saveThunks';

export function SaveFailureBanner(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isVisible = useAppSelector(selectIsSaveBannerVisible);
  const isFocused = useIsFocused();
  useAnnouncement(isVisible && isFocused ? 'Changes not saved' : null);
  if (!isVisible) return null;

  async function handleRetry(): Promise<void> {
    const isSaved = await dispatch(retrySave());
    if (isSaved) showToast({ message: 'All changes saved' });
    else
      showToast({
        tone: 'error',
        message: 'Still can’t save. Free some space, or export a backup to keep your work.',
      });
  }

  return (
    <Touchable
      aria-label="Changes not saved – Retry"
      onPress={() => void handleRetry()}
      style={styles.banner}
    >
      <Icon name="alert-circle-outline" size={20} color="textOnFill" />
      <AppText variant="bodyStrong" color="textOnFill" style={styles.message}>
        Changes not saved –{' '}
        <AppText variant="bodyStrong" color="textOnFill" style={styles.action}>
          Retry
        </AppText>
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.error,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
}));
