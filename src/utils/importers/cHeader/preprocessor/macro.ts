import type { SourceLine } from './readSourceLines';

export type MacroDefinition = {
  name: string;
  /** `null` for an object-like macro. */
  parameters: string[] | null;
  body: string;
};

export type Macro = MacroDefinition & {
  line: SourceLine;
  /** Every comment paragraph between the previous macro and this one. */
  precedingComments: string[];
  /** False in a conditional branch that a compiler takes only with definitions from outside the text. */
  isDefault: boolean;
  /** The line of a different definition of the same name, which is not used. */
  conflictingLineNumber: number | null;
};

const DEFINITION_PATTERN = /^#\s*define\s+([A-Za-z_]\w*)(?:\(([^)]*)\))?/;

/** Bounds the work per name, whose prefixes are searched. */
const MAX_MACRO_NAME_LENGTH = 512;

/** Returns `null` unless `text` is a `#define` directive. */
export function parseMacroDefinition(text: string): MacroDefinition | null {
  const match = DEFINITION_PATTERN.exec(text);
  if (!match?.[1]) return null;
  return {
    name: match[1].slice(0, MAX_MACRO_NAME_LENGTH),
    parameters: match[2]?.split(',').map((parameter) => parameter.trim()) ?? null,
    body: text.slice(match[0].length).trim(),
  };
}
