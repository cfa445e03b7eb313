import type { Task } from '../../../tasks/runTask';
import { applyConditionalDirective, getBranchState, type Conditional } from './conditionals';
import { createEnumReader } from './enumReader';
import { parseMacroDefinition, type Macro, type MacroDefinition } from './macro';
import { readSourceLines, type SourceLine, type Truncation } from './readSourceLines';

type Header = {
  /** In source order. Enumerators are included. */
  macros: Map<string, Macro>;
  /** Every line of code that is not a `#define`. */
  codeLines: SourceLine[];
  truncation: Truncation | null;
};

const DIRECTIVE_PATTERN = /^#\s*(\w*)\s*/;

function hasEqualBody(first: Macro, second: Macro): boolean {
  return first.body.replace(/\s/g, '') === second.body.replace(/\s/g, '');
}

/** The definition that a compiler would use wins. Among optional branches, the first one does. */
function addMacro(macros: Map<string, Macro>, macro: Macro): void {
  const existingMacro = macros.get(macro.name);
  if (!existingMacro) {
    macros.set(macro.name, macro);
  } else if (hasEqualBody(existingMacro, macro)) {
    existingMacro.isDefault ||= macro.isDefault;
  } else if (macro.isDefault) {
    const { precedingComments, line } = existingMacro;
    macros.set(macro.name, { ...macro, precedingComments, conflictingLineNumber: line.lineNumber });
  } else {
    existingMacro.conflictingLineNumber = macro.line.lineNumber;
  }
}

/** Collects the definitions of every branch that some configuration compiles. */
export function* preprocessHeader(text: string): Task<Header> {
  const macros = new Map<string, Macro>();
  const codeLines: SourceLine[] = [];
  const conditionals: Conditional[] = [];
  const readEnumerators = createEnumReader();
  let precedingComments: string[] = [];

  function findDefaultMacro(name: string): Macro | undefined {
    const macro = macros.get(name);
    return macro?.isDefault ? macro : undefined;
  }

  function defineMacro({ name, parameters, body }: MacroDefinition, line: SourceLine): void {
    const isDefault = getBranchState(conditionals) === 'default';
    addMacro(macros, {
      name,
      parameters,
      body,
      line,
      precedingComments,
      isDefault,
      conflictingLineNumber: null,
    });
    // An include guard is not a constant, so its comments pass to the next macro.
    if (body !== '') precedingComments = [];
  }

  function addComments({ detachedComments, leadingComment }: SourceLine): void {
    for (const comment of detachedComments) precedingComments.push(comment);
    if (leadingComment !== '') precedingComments.push(leadingComment);
  }

  const lineTruncation = yield* readSourceLines(text, (line) => {
    const { code, lineNumber } = line;
    const definition = parseMacroDefinition(code);
    const match = definition ? null : DIRECTIVE_PATTERN.exec(code);
    const directive = match?.[1];
    const operand = match ? code.slice(match[0].length) : '';
    if (directive)
      applyConditionalDirective(conditionals, { directive, operand, lineNumber }, findDefaultMacro);
    const branchState = getBranchState(conditionals);
    if (branchState === 'dead') return;

    addComments(line);
    if (definition) return defineMacro(definition, line);

    codeLines.push(line);
    if (directive === 'undef' && branchState === 'default') macros.delete(operand);
    if (!match) readEnumerators(code).forEach((enumerator) => defineMacro(enumerator, line));
  });

  const openConditional = conditionals.pop();
  const truncation =
    lineTruncation ??
    (openConditional ? { construct: '#if' as const, lineNumber: openConditional.lineNumber } : null);
  return { macros, codeLines, truncation };
}
