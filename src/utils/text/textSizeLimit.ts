import { UserFacingError } from '../errors/UserFacingError';
import { MAX_TEXT_SIZE_BYTES } from '../model/limits';
import { formatByteSize, getUtf8SizeBytes } from './byteSize';

const MAX_BYTES_PER_CODE_UNIT = 3;

/** `subject` names the text in the message: "header", "table". */
export function assertWithinTextLimit(text: string, subject: string): void {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_TEXT_SIZE_BYTES) return;
  if (text.length <= MAX_TEXT_SIZE_BYTES && getUtf8SizeBytes(text) <= MAX_TEXT_SIZE_BYTES) return;
  throw createTextLimitError(subject);
}

export function createTextLimitError(subject: string): UserFacingError {
  return new UserFacingError(
    `text must have at most ${MAX_TEXT_SIZE_BYTES} bytes`,
    `This ${subject} is larger than the ${formatByteSize(MAX_TEXT_SIZE_BYTES)} limit. Split it into smaller parts.`,
  );
}
