import partition from 'lodash/partition';

import { combineMasks, extractFieldValue, getMaxValue, insertFieldValue } from '../bits/fieldMath';
import { getValidFields } from '../layout/coverage';
import { getPositionedReset } from '../layout/resetValue';
import {
  applySafeWriteMasks,
  getSafeWriteMasks,
  isWriteTriggered,
  type SafeWriteMasks,
} from '../layout/safeWrite';
import { sortFields } from '../layout/sortFields';
import type { Access } from '../model/access';
import type { Field } from '../model/field';
import type { Layout } from '../model/register';

/** By field id: the new value of an RW or WO field, or the bits to clear, set or toggle in any other. */
export type WriteRequests = Readonly<Record<string, bigint>>;

/** The write is `(readValue & ~clearMask) | setMask`. */
export type WritePlan = SafeWriteMasks & { writeValue: bigint; stateAfter: bigint };

export type WritePreview = {
  /** `null` while `unspecifiedFields` is not empty. */
  plan: WritePlan | null;
  /** Write-only fields with neither a requested value nor a reset value. */
  unspecifiedFields: Field[];
  /** Write-only fields that are written with their reset value. */
  defaultedFields: Field[];
  /** Fields that a plain read-modify-write would clear, set or toggle unasked. */
  hazardFields: Field[];
  /** Fields that the read itself clears. */
  readClearedFields: Field[];
};

export function isWritable(field: Field): boolean {
  return field.access === 'RW' || field.access === 'WO' || isWriteTriggered(field);
}

export function listWritableFields(layout: Layout): Field[] {
  return sortFields(getValidFields(layout).filter(isWritable));
}

/** Models the hardware. Read-only, reserved and unassigned bits ignore the write. */
export function simulateReadThenWrite(fields: Field[], readValue: bigint, writeValue: bigint): bigint {
  const getMask = (...accessKinds: Access[]): bigint =>
    combineMasks(fields.filter(({ access }) => accessKinds.includes(access)));
  const clearedBits =
    getMask('RC') | (getMask('W1C') & writeValue) | (getMask('RW', 'WO', 'W0C') & ~writeValue);
  const setBits = getMask('RW', 'WO', 'W1S') & writeValue;
  return ((readValue & ~clearedBits) | setBits) ^ (getMask('W1T') & writeValue);
}

function planWrite(
  layout: Layout,
  defaultedFields: Field[],
  readValue: bigint,
  requests: WriteRequests,
): WritePlan {
  const fields = getValidFields(layout);

  function getWriteValue(value: bigint): bigint {
    const defaultedValue = defaultedFields.reduce(
      (result, field) => insertFieldValue(result, field, BigInt(field.resetValue ?? 0)),
      value,
    );
    return fields.reduce(
      (result, field) => {
        const request = requests[field.id];
        if (request === undefined) return result;
        return insertFieldValue(result, field, field.access === 'W0C' ? ~request : request);
      },
      applySafeWriteMasks(defaultedValue, getSafeWriteMasks(layout)),
    );
  }

  const allOnes = getMaxValue(layout.width);
  const writeValue = getWriteValue(readValue);
  return {
    clearMask: allOnes ^ getWriteValue(allOnes),
    setMask: getWriteValue(0n),
    writeValue,
    stateAfter: simulateReadThenWrite(fields, readValue, writeValue),
  };
}

/** Whether writing back the value read triggers a bit of `field` that was not requested. */
function isWriteBackHazard(field: Field, readValue: bigint, request = 0n): boolean {
  const triggeredBits = extractFieldValue(field.access === 'W0C' ? ~readValue : readValue, field);
  return isWriteTriggered(field) && (triggeredBits & ~request) !== 0n;
}

/** Works out the value to write after reading `readValue`, so that only the requested changes happen. */
export function previewWrite(layout: Layout, readValue: bigint, requests: WriteRequests): WritePreview {
  const fields = sortFields(getValidFields(layout));
  // Reading a write-only field gives nothing meaningful, so its value never comes from `readValue`.
  const unrequestedWriteOnlyFields = fields.filter(
    (field) => field.access === 'WO' && !(field.id in requests),
  );
  const [unspecifiedFields, defaultedFields] = partition(
    unrequestedWriteOnlyFields,
    (field) => getPositionedReset(field) === null,
  );
  return {
    plan: unspecifiedFields.length > 0 ? null : planWrite(layout, defaultedFields, readValue, requests),
    unspecifiedFields,
    defaultedFields,
    hazardFields: fields.filter((field) => isWriteBackHazard(field, readValue, requests[field.id])),
    readClearedFields: fields.filter((field) => field.access === 'RC'),
  };
}
