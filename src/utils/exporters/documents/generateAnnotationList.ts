import { formatBitRange } from '../../bits/bitRange';
import { sortFields } from '../../layout/sortFields';
import type { Field } from '../../model/field';
import type { Register } from '../../model/register';
import { describeNumberFormat } from '../../numberFormat/describeNumberFormat';
import { escapeCommentLine } from '../code/cSyntax';
import { listDiagnostics } from '../listDiagnostics';
import {
  convertPunctuationToAscii,
  describeDiagnostic,
  describeRegister,
  describeReset,
  formatMask,
} from '../text/descriptions';
import { alignColumns, flattenText, joinBlocks } from '../text/plainText';

function describeField({ description, numberFormat, choices }: Field): string {
  const details = [
    numberFormat ? convertPunctuationToAscii(describeNumberFormat(numberFormat)) : '',
    choices.map(({ value, label }) => `${value} = ${label}`).join(', '),
  ];
  return flattenText([description, ...details.filter(Boolean).map((detail) => `(${detail})`)].join(' '));
}

function createRow(field: Field, width: number): string[] {
  const reset = `reset ${field.resetValue ?? 'unknown'}`;
  return [
    formatBitRange(field),
    field.name,
    formatMask(field, width),
    field.access,
    reset,
    describeField(field),
  ];
}

/** The list is pasted into comments, so no line may close a block comment or continue a `//` comment. */
function escapeLine(line: string): string {
  return escapeCommentLine(line.trimEnd()).replace(/\\$/, '\\.');
}

export function generateAnnotationList(register: Register): string {
  const rows = sortFields(register.fields).map((field) => createRow(field, register.width));
  const title = `${register.name}: ${describeRegister(register)}. ${describeReset(register)}`;
  const blocks = [
    [title, register.description].map(flattenText).filter(Boolean),
    alignColumns(rows).map((cells) => cells.join('  ')),
    listDiagnostics(register).map(describeDiagnostic).map(convertPunctuationToAscii).map(flattenText),
  ];
  return joinBlocks(blocks.map((lines) => lines.map(escapeLine)));
}
