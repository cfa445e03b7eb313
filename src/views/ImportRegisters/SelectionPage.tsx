import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '../../component/Button';
import { LabeledProgress } from '../../component/LabeledProgress';
import { BottomBar } from '../../component/layout/BottomBar';
import { formatCount } from '../../utils/text/formatCount';
import { StepScreen } from './StepScreen';
import type { RegisterSelection } from './useRegisterSelection';

type SelectionBarProps = { selection: RegisterSelection; onReview?: () => void; onImport: () => void };

export type SelectionPageProps = SelectionBarProps & {
  title?: string;
  subtitle: string;
  onBack?: () => void;
};

function SelectionBar({ selection, onReview, onImport }: SelectionBarProps): ReactNode {
  const registerCount = selection.registers.length;
  if (selection.progress !== null) {
    return (
      <BottomBar>
        <LabeledProgress label="Selecting" progress={selection.progress} />
        <Button label="Cancel" variant="secondary" onPress={selection.cancelSelecting} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {onReview && registerCount > 0 && <Button label="Review" variant="secondary" onPress={onReview} />}
      <Button
        label={
          registerCount === 0
            ? 'Select registers to import'
            : `Import ${formatCount(registerCount, 'register')}`
        }
        isDisabled={registerCount === 0}
        isExpanded
        onPress={onImport}
      />
    </BottomBar>
  );
}

/** A page whose footer imports the selection. */
export function SelectionPage({
  selection,
  onReview,
  onImport,
  ...screenProps
}: PropsWithChildren<SelectionPageProps>): ReactNode {
  return (
    <StepScreen
      footer={<SelectionBar selection={selection} onReview={onReview} onImport={onImport} />}
      {...screenProps}
    />
  );
}
