import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { LabeledProgress } from '../../component/LabeledProgress';
import { BottomBar } from '../../component/layout/BottomBar';
import { Card } from '../../component/layout/Card';
import { FixedContent } from '../../component/layout/FixedContent';
import { AppScreen } from './AppScreen';
import { useHardwareBack } from './useHardwareBack';

export function ProgressCard({ label, progress }: { label: string; progress: number }): ReactNode {
  return (
    <FixedContent>
      <Card>
        <LabeledProgress label={label} progress={progress} />
      </Card>
    </FixedContent>
  );
}

type ProgressScreenProps = {
  title: string;
  sourceName: string;
  label: string;
  progress: number;
  onCancel: () => void;
};

/** Shown while a file is read. Going back cancels the work. */
export function ProgressScreen({
  title,
  sourceName,
  onCancel,
  ...progressProps
}: ProgressScreenProps): ReactNode {
  useHardwareBack(true, onCancel);
  return (
    <AppScreen
      title={title}
      subtitle={sourceName}
      onBack={onCancel}
      footer={
        <BottomBar>
          <Button label="Cancel" variant="secondary" isExpanded onPress={onCancel} />
        </BottomBar>
      }
    >
      <ProgressCard {...progressProps} />
    </AppScreen>
  );
}
