import type { MacroDefinition } from './macro';

const ENUM_START_PATTERN = /^(?:typedef\s+)?enum\b[\w\s:]*(?:\{|$)/;
const ENUMERATOR_PATTERN = /^([A-Za-z_]\w{0,511})\s*(?:=(.+))?$/;

/** Splits at commas outside parentheses. */
function splitEnumerators(text: string): string[] {
  const enumerators: string[] = [];
  let depth = 0;
  for (const part of text.split(',')) {
    enumerators.push(depth > 0 ? `${enumerators.pop()},${part}` : part);
    depth += part.split('(').length - part.split(')').length;
  }
  return enumerators;
}

/** Returns a function that takes each line of code in turn, and returns its enumerators as macros. */
export function createEnumReader(): (code: string) => MacroDefinition[] {
  let isInEnum = false;
  let baseName = '0';
  let increment = 0;

  return (code) => {
    const start = isInEnum ? null : ENUM_START_PATTERN.exec(code);
    if (!isInEnum && !start) return [];
    if (start) [baseName, increment] = ['0', 0];
    isInEnum = !/[};]/.test(code);

    const [list = ''] = code.slice(start?.[0].length).replace('{', '').split('}', 1);
    return splitEnumerators(list).flatMap((enumerator) => {
      const [, name, initializer] = ENUMERATOR_PATTERN.exec(enumerator.trim()) ?? [];
      if (!name) return [];
      if (initializer) [baseName, increment] = [name, 0];
      const body = initializer ? `(${initializer.trim()})` : `(${baseName} + ${increment})`;
      increment++;
      return [{ name, parameters: null, body }];
    });
  };
}
