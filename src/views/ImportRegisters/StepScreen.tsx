import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { LabeledProgress } from '../../component/LabeledProgress';
import { BottomBar } from '../../component/layout/BottomBar';
import { Card } from '../../component/layout/Card';
import { FixedContent } from '../../component/layout/FixedContent';
import type { ScreenProps } from '../../component/layout/Screen';
import { useAppNavigation } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';

export const FLOW_TITLE = 'Import registers';

type StepScreenProps = Partial<Pick<ScreenProps, 'title' | 'subtitle' | 'footer' | 'onBack' | 'children'>>;

/** With `onBack`, the system's back button and gesture also return to the previous step. */
export function StepScreen({ title = FLOW_TITLE, onBack, ...screenProps }: StepScreenProps): ReactNode {
  const navigation = useAppNavigation();
  usePreventRemove(onBack !== undefined, () => onBack?.());
  return <AppScreen title={title} onBack={onBack ?? (() => navigation.goBack())} {...screenProps} />;
}

export function ProgressCard({ label, progress }: { label: string; progress: number }): ReactNode {
  return (
    <FixedContent>
      <Card>
        <LabeledProgress label={label} progress={progress} />
      </Card>
    </FixedContent>
  );
}

type ProgressStepProps = { sourceName: string; label: string; progress: number; onCancel: () => void };

export function ProgressStep({ sourceName, onCancel, ...progressProps }: ProgressStepProps): ReactNode {
  return (
    <StepScreen
      subtitle={sourceName}
      onBack={onCancel}
      footer={
        <BottomBar>
          <Button label="Cancel" variant="secondary" isExpanded onPress={onCancel} />
        </BottomBar>
      }
    >
      <ProgressCard {...progressProps} />
    </StepScreen>
  );
}
