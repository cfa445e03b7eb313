import type { ReactNode } from 'react';

import type { ScreenProps } from '../../component/layout/Screen';
import { AppScreen } from '../shared/AppScreen';
import { useGoBack } from '../shared/useGoBack';
import { useHardwareBack } from '../shared/useHardwareBack';

export const FLOW_TITLE = 'Import registers';

type StepScreenProps = Partial<Pick<ScreenProps, 'title' | 'subtitle' | 'footer' | 'onBack' | 'children'>>;

/** With `onBack`, the header's button and Android's call it instead of leaving the route. */
export function StepScreen({ title = FLOW_TITLE, onBack, ...screenProps }: StepScreenProps): ReactNode {
  const goBack = useGoBack();
  useHardwareBack(onBack !== undefined, () => onBack?.());
  return <AppScreen title={title} onBack={onBack ?? goBack} {...screenProps} />;
}
