import { UserFacingError } from '../errors/UserFacingError';
import type { Field } from '../model/field';
import { MAX_RECORD_SIZE_BYTES } from '../model/limits';
import { formatByteSize, getUtf8SizeBytes } from '../text/byteSize';

/** Space for the ids and metadata that a version or a template stores in the same record as the fields. */
const RECORD_OVERHEAD_BYTES = 16_000;

const MAX_FIELDS_SIZE_BYTES = MAX_RECORD_SIZE_BYTES - RECORD_OVERHEAD_BYTES;

/** Fields are the only data whose count and length limits allow more than `MAX_RECORD_SIZE_BYTES`. */
export function isWithinRecordLimit(fields: readonly Field[]): boolean {
  return getUtf8SizeBytes(JSON.stringify(fields)) <= MAX_FIELDS_SIZE_BYTES;
}

export function assertWithinRecordLimit(fields: readonly Field[]): void {
  if (isWithinRecordLimit(fields)) return;
  throw new UserFacingError(
    `fields must serialize to at most ${MAX_FIELDS_SIZE_BYTES} bytes`,
    `A layout holds at most ${formatByteSize(MAX_RECORD_SIZE_BYTES)}. Remove some choices or shorten their labels.`,
  );
}
