import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../component/layout/Screen';
import { useAppNavigation } from '../navigation/routes';
import { SaveFailureBanner } from './SaveFailureBanner';

type AppScreenProps = Omit<ScreenProps, 'banner'> & { isTopLevel?: boolean };

/** The root of every screen in the navigator: `Screen` with a back button and the save-failure banner. */
export function AppScreen({ isTopLevel = false, ...screenProps }: AppScreenProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      onBack={isTopLevel ? undefined : () => navigation.goBack()}
      banner={<SaveFailureBanner />}
      {...screenProps}
    />
  );
}
