import type { BitRange } from '../../utils/bits/bitRange';
import {
  applyRangeOperation,
  insertFieldValue,
  truncateValue,
  type RangeOperation,
} from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import type { AppThunk } from '../types';
import { editLayout } from './editLayout';
import { selectRegisterValue, selectWidth } from './layoutSelectors';

export function setRegisterValue(ownerId: string, registerValue: bigint, undoGroupId?: string): AppThunk {
  return (dispatch, getState) => {
    const currentValue = formatHex(truncateValue(registerValue, selectWidth(getState(), ownerId)));
    dispatch(editLayout(ownerId, { currentValue }, undoGroupId));
  };
}

export function editBitRange(ownerId: string, bitRange: BitRange, operation: RangeOperation): AppThunk {
  return (dispatch, getState) => {
    const registerValue = selectRegisterValue(getState(), ownerId);
    dispatch(setRegisterValue(ownerId, applyRangeOperation(registerValue, bitRange, operation)));
  };
}

export function toggleBit(ownerId: string, bitIndex: number): AppThunk {
  return editBitRange(ownerId, { lsb: bitIndex, msb: bitIndex }, 'invert');
}

export function setFieldValue(ownerId: string, bitRange: BitRange, fieldValue: bigint): AppThunk {
  return (dispatch, getState) => {
    const registerValue = selectRegisterValue(getState(), ownerId);
    dispatch(setRegisterValue(ownerId, insertFieldValue(registerValue, bitRange, fieldValue)));
  };
}
