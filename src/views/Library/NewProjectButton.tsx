import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Icon } from '../../component/Icon';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { Touchable } from '../../component/Touchable';
import { useAppNavigation } from '../navigation/routes';

const BUTTON_HEIGHT = 52;

export function NewProjectButton(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label="New project"
      onPress={() => navigation.navigate('NewProject')}
      style={styles.button}
    >
      <Icon name="plus" size={20} color="textOnFill" />
      <AppText variant="bodyStrong" color="textOnFill">
        New project
      </AppText>
    </Touchable>
  );
}

/** Lets the last card scroll clear of the button. */
export function NewProjectButtonSpacer(): ReactNode {
  return <View style={useStyles().spacer} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: BUTTON_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: 20,
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: colors.text,
    boxShadow: `0 4px 14px -4px ${colors.backdrop}`,
  },
  spacer: { height: BUTTON_HEIGHT - SPACING.md },
}));
