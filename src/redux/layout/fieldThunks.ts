import { getMaskRanges, type BitRange } from '../../utils/bits/bitRange';
import { combineMasks } from '../../utils/bits/fieldMath';
import { getUnassignedRanges } from '../../utils/layout/coverage';
import { createReservedField, upsertField } from '../../utils/layout/createField';
import type { Field } from '../../utils/model/field';
import type { AppThunk } from '../types';
import { editLayout } from './editLayout';
import { selectFields, selectLayout } from './layoutSelectors';

export function saveField(ownerId: string, field: Field): AppThunk {
  return (dispatch, getState) => {
    dispatch(editLayout(ownerId, { fields: upsertField(selectFields(getState(), ownerId), field) }));
  };
}

export function deleteField(ownerId: string, fieldId: string): AppThunk {
  return (dispatch, getState) => {
    const fields = selectFields(getState(), ownerId).filter((field) => field.id !== fieldId);
    dispatch(editLayout(ownerId, { fields }));
  };
}

/** Reserves the bits of `bitRanges` that are still unassigned, so a repeated call adds nothing. */
export function reserveBitRanges(ownerId: string, bitRanges: readonly BitRange[]): AppThunk {
  return (dispatch, getState) => {
    const layout = selectLayout(getState(), ownerId);
    const reservedMask = combineMasks(bitRanges) & combineMasks(getUnassignedRanges(layout));
    const usedNames = new Set(layout.fields.map((field) => field.name));
    const reservedFields = getMaskRanges(reservedMask).map((bitRange) =>
      createReservedField(bitRange, usedNames),
    );
    dispatch(editLayout(ownerId, { fields: [...layout.fields, ...reservedFields] }));
  };
}
