import isEqual from 'lodash/isEqual';

import { createTimestamp } from '../../utils/model/primitives';
import { countStatuses, type StatusCounts } from '../../utils/references/countStatuses';
import { createReference, type ReferenceValues } from '../../utils/references/createReference';
import { decodeCheckedFields } from '../../utils/references/expectedValues';
import { recheckReference } from '../../utils/references/recheckReference';
import { selectLayout } from '../layout/layoutSelectors';
import type { AppThunk } from '../types';
import { selectProjectReferences, selectReference } from './referenceSelectors';
import { referencesSaved } from './referencesSlice';

function saveCheckedReference(projectId: string, values: ReferenceValues, referenceId?: string): AppThunk {
  return (dispatch, getState) => {
    const layout = selectLayout(getState(), projectId);
    const reference = createReference(projectId, values, layout, referenceId);
    dispatch(referencesSaved({ references: [recheckReference(reference, layout, createTimestamp())] }));
  };
}

/** Adds or replaces a reference, and checks it. A change of name alone keeps the status and the baseline. */
export function saveReference(projectId: string, values: ReferenceValues, referenceId?: string): AppThunk {
  return (dispatch, getState) => {
    const saved = referenceId === undefined ? undefined : selectReference(getState(), referenceId);
    if (saved?.rawValue === values.rawValue && isEqual(saved.expected, values.expected)) {
      dispatch(referencesSaved({ references: [{ ...saved, name: values.name }] }));
    } else {
      dispatch(saveCheckedReference(projectId, values, referenceId));
    }
  };
}

/** Rechecks every reference of the project, and returns how many have each status. */
export function recheckReferences(projectId: string): AppThunk<StatusCounts> {
  return (dispatch, getState) => {
    const layout = selectLayout(getState(), projectId);
    const checkedAt = createTimestamp();
    const references = selectProjectReferences(getState(), projectId).map((reference) =>
      recheckReference(reference, layout, checkedAt),
    );
    dispatch(referencesSaved({ references }));
    return countStatuses(references);
  };
}

/** Accepts the current decode as the expected values, and the current fields as the baseline. */
export function updateExpectedValues(referenceId: string): AppThunk {
  return (dispatch, getState) => {
    const saved = selectReference(getState(), referenceId);
    if (!saved) return;
    const expected = decodeCheckedFields(saved, selectLayout(getState(), saved.projectId));
    dispatch(saveCheckedReference(saved.projectId, { ...saved, expected }, referenceId));
  };
}
