import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../component/layout/Screen';
import { SaveFailureBanner } from './SaveFailureBanner';
import { useGoBack } from './useGoBack';

type AppScreenProps = Omit<ScreenProps, 'banner' | 'isFocused'> & { isTopLevel?: boolean };

/** The root of every screen in the navigator: `Screen` with a back button and the save-failure banner. */
export function AppScreen({ isTopLevel = false, ...screenProps }: AppScreenProps): ReactNode {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  return (
    <Screen
      onBack={isTopLevel ? undefined : goBack}
      banner={<SaveFailureBanner />}
      isFocused={isFocused}
      {...screenProps}
    />
  );
}
