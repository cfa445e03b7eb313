import type { ParseResult } from '../errors/parseResult';
import { MAX_NAME_LENGTH } from '../model/limits';
import { truncateText } from './truncateText';

/** Parses the typed name of a project, template, version, reference or review. */
export function parseName(text: string): ParseResult<string> {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name === '') return { status: 'invalid', message: 'Enter a name.' };
  if (name.length > MAX_NAME_LENGTH) {
    return { status: 'invalid', message: `Use at most ${MAX_NAME_LENGTH} characters.` };
  }
  return { status: 'valid', value: name };
}

/** Returns `name` if it is unused, otherwise "name (tag)", "name (tag 2)", … within `MAX_NAME_LENGTH`. */
export function createUniqueName(name: string, usedNames: ReadonlySet<string>, tag: string): string {
  let candidate = name;
  for (let copyNumber = 1; usedNames.has(candidate); copyNumber++) {
    const suffix = copyNumber === 1 ? ` (${tag})` : ` (${tag} ${copyNumber})`;
    candidate = truncateText(name, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  }
  return candidate;
}
