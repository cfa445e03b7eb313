import type { ReactNode } from 'react';

import { IconButton } from '../../component/IconButton';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { redoEdit, undoEdit } from '../../redux/layout/editLayout';
import { selectHasRedoStep, selectHasUndoStep } from '../../redux/layout/layoutSelectors';
import type { AppThunk } from '../../redux/types';

type HistoryButtonsProps = { ownerId: string; onBeforeStep: () => void };

export function HistoryButtons({ ownerId, onBeforeStep }: HistoryButtonsProps): ReactNode {
  const dispatch = useAppDispatch();
  const hasUndoStep = useAppSelector((state) => selectHasUndoStep(state, ownerId));
  const hasRedoStep = useAppSelector((state) => selectHasRedoStep(state, ownerId));

  function applyStep(step: AppThunk): void {
    onBeforeStep();
    dispatch(step);
  }

  return (
    <>
      <IconButton
        icon="undo"
        accessibilityLabel="Undo"
        isDisabled={!hasUndoStep}
        onPress={() => applyStep(undoEdit(ownerId))}
      />
      <IconButton
        icon="redo"
        accessibilityLabel="Redo"
        isDisabled={!hasRedoStep}
        onPress={() => applyStep(redoEdit(ownerId))}
      />
    </>
  );
}
