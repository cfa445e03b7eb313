import type { ParseResult } from '../errors/parseResult';
import { truncateText } from '../text/truncateText';

/** A UTF-16 code unit takes up to 3 bytes, and file systems limit a name to 255. */
export const MAX_FILE_STEM_LENGTH = 80;

const FALLBACK_STEM = 'untitled';
const EXTENSION_PATTERN = /\.[A-Za-z0-9]{1,8}$/;
/** Path separators, what Windows forbids, and the control and bidirectional characters that disguise a name. */
const FORBIDDEN_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
/** Windows cannot create these files, whatever their extension. */
const DEVICE_NAME_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function splitFileName(name: string): { stem: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Whether Windows refuses a file with this name. */
export function isDeviceName(name: string): boolean {
  return DEVICE_NAME_PATTERN.test(name);
}

/** Returns one path component that iOS, Android, Linux and Windows all accept, with the same extension. */
export function sanitizeFileName(name: string): string {
  const { stem, extension } = splitFileName(name);
  const safeStem = truncateText(stem.replace(FORBIDDEN_CHARACTER_PATTERN, '_'), MAX_FILE_STEM_LENGTH)
    .replace(/^[\s.]+|[\s.]+$/g, '')
    .replace(DEVICE_NAME_PATTERN, '$&_');
  return (safeStem || FALLBACK_STEM) + extension;
}

/** Parses a typed file name. The result ends in `extension`, whether or not it was typed. */
export function parseFileName(text: string, extension: string): ParseResult<string> {
  const name = text.trim();
  const hasExtension = name.toLowerCase().endsWith(extension);
  const stem = hasExtension ? name.slice(0, name.length - extension.length) : name;
  if (/^[\s.]*$/.test(stem)) return { status: 'invalid', message: 'Enter a name.' };
  if (stem.length > MAX_FILE_STEM_LENGTH) {
    return { status: 'invalid', message: `Use at most ${MAX_FILE_STEM_LENGTH} characters.` };
  }
  if (stem.search(FORBIDDEN_CHARACTER_PATTERN) >= 0) {
    return {
      status: 'invalid',
      message: 'A file name can’t contain / \\ : * ? " < > | or control characters.',
    };
  }
  return { status: 'valid', value: sanitizeFileName(stem + extension) };
}
