import type { BitRange } from '../../utils/bits/bitRange';
import { createReservedField, upsertField } from '../../utils/layout/createField';
import type { Field } from '../../utils/model/field';
import type { AppThunk } from '../types';
import { editLayout } from './editLayout';
import { selectFields } from './layoutSelectors';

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

export function reserveBitRanges(ownerId: string, bitRanges: readonly BitRange[]): AppThunk {
  return (dispatch, getState) => {
    const currentFields = selectFields(getState(), ownerId);
    const usedNames = new Set(currentFields.map((field) => field.name));
    const reservedFields = bitRanges.map((bitRange) => createReservedField(bitRange, usedNames));
    dispatch(editLayout(ownerId, { fields: [...currentFields, ...reservedFields] }));
  };
}
