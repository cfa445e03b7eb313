import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { LabeledProgress } from '../../component/LabeledProgress';
import { BottomBar } from '../../component/layout/BottomBar';
import { Card } from '../../component/layout/Card';
import { FixedContent } from '../../component/layout/FixedContent';
import { StepScreen } from './StepScreen';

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
