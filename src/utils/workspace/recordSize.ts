import omit from 'lodash/omit';

import { UserFacingError } from '../errors/UserFacingError';
import type { Field } from '../model/field';
import { MAX_RECORD_SIZE_BYTES } from '../model/limits';
import { formatByteSize, getUtf8SizeBytes } from '../text/byteSize';

/** Space for the ids of 128 fields, and the metadata that a version or a template stores with them. */
const RECORD_OVERHEAD_BYTES = 24_000;
const MAX_FIELDS_SIZE_BYTES = MAX_RECORD_SIZE_BYTES - RECORD_OVERHEAD_BYTES;

/** The largest number of UTF-8 bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export function isJsonWithinSize(value: unknown, maxSizeBytes: number): boolean {
  const json = JSON.stringify(value);
  return json.length * MAX_BYTES_PER_CODE_UNIT <= maxSizeBytes || getUtf8SizeBytes(json) <= maxSizeBytes;
}

/** Ids are not counted, so the result also holds for every copy, version and import of `fields`. */
export function isWithinRecordLimit(fields: readonly Field[]): boolean {
  return (
    isJsonWithinSize(fields, MAX_FIELDS_SIZE_BYTES) ||
    isJsonWithinSize(
      fields.map((field) => omit(field, 'id', 'projectId')),
      MAX_FIELDS_SIZE_BYTES,
    )
  );
}

export function assertWithinRecordLimit(fields: readonly Field[]): void {
  if (isWithinRecordLimit(fields)) return;
  throw new UserFacingError(
    `fields must serialize to at most ${MAX_FIELDS_SIZE_BYTES} bytes`,
    `A layout holds at most ${formatByteSize(MAX_RECORD_SIZE_BYTES)}. Remove some choices or shorten their labels.`,
  );
}
