import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { LabeledProgress } from '../../component/LabeledProgress';
import { BottomBar } from '../../component/layout/BottomBar';
import { formatCount } from '../../utils/text/formatCount';
import type { RegisterSelection } from './useRegisterSelection';

type SelectionBarProps = { selection: RegisterSelection; onReview?: () => void; onImport: () => void };

export function SelectionBar({ selection, onReview, onImport }: SelectionBarProps): ReactNode {
  const registerCount = selection.registersByEntry.size;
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
