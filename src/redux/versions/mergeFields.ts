import { planMerge, type MergeSelection } from '../../utils/merge/planMerge';
import { copyFields } from '../../utils/workspace/copyRecords';
import { editLayout } from '../layout/editLayout';
import { selectLayout } from '../layout/layoutSelectors';
import type { AppThunk } from '../types';

/**
 * Adds copies of the selected fields that have no unresolved conflict, as one undo step.
 * @throws UserFacingError if the merged fields exceed a limit.
 */
export function mergeFields(projectId: string, selections: readonly MergeSelection[]): AppThunk {
  return (dispatch, getState) => {
    const layout = selectLayout(getState(), projectId);
    const { addedFields } = planMerge(layout, selections);
    dispatch(editLayout(projectId, { fields: [...layout.fields, ...copyFields(addedFields)] }));
  };
}
