import { formatBitRange, type BitRange } from '../../bits/bitRange';
import { getUnassignedRanges } from '../../layout/coverage';
import { formatFieldLabel } from '../../layout/formatFieldLabel';
import { sortFields } from '../../layout/sortFields';
import { ACCESS_KINDS, ACCESS_LABELS } from '../../model/access';
import type { Field } from '../../model/field';
import type { Register } from '../../model/register';
import { describeNumberFormat } from '../../numberFormat/describeNumberFormat';
import { listDiagnostics } from '../listDiagnostics';
import { drawTextDiagram } from '../diagram/drawTextDiagram';
import type { ExportSource } from '../exportSource';
import { describeDiagnostic, describeRegister, describeReset, formatMask } from '../text/descriptions';
import {
  escapeMarkdown,
  formatCodeSpan,
  formatHeading,
  formatParagraphs,
  formatTable,
} from '../text/markdownText';
import { joinBlocks } from '../text/plainText';

const FIELD_COLUMN_TITLES = ['Bits', 'Field', 'Mask', 'Access', 'Reset', 'Description'];

function createFieldRow(field: Field | BitRange, width: number): string[] {
  const bits = formatCodeSpan(formatBitRange(field));
  const mask = formatCodeSpan(formatMask(field, width));
  if (!('name' in field)) return [bits, '_Unassigned_', mask, '', '', ''];

  const { name, access, resetValue, description, numberFormat } = field;
  const reset = resetValue === null ? 'Unknown' : formatCodeSpan(resetValue);
  const notes = numberFormat ? `${description.trim()}\n${describeNumberFormat(numberFormat)}.` : description;
  return [bits, formatCodeSpan(name), mask, access, reset, escapeMarkdown(notes)];
}

function formatLegend({ fields }: Register): string[] {
  const usedKinds = ACCESS_KINDS.filter((kind) => fields.some((field) => field.access === kind));
  const sentences = usedKinds.map((kind) => `${kind}: ${ACCESS_LABELS[kind].toLowerCase()}.`);
  if (fields.some((field) => field.numberFormat)) sentences.push('A scaled value is raw × scale + offset.');
  return sentences.length > 0 ? [sentences.join(' ')] : [];
}

function formatChoices(field: Field): string[][] {
  const rows = field.choices.map(({ value, label }) => [formatCodeSpan(value), escapeMarkdown(label)]);
  return [formatHeading(3, formatCodeSpan(formatFieldLabel(field))), formatTable(['Value', 'Meaning'], rows)];
}

export function formatDiagnosticsSection(register: Register): string[][] {
  const items = listDiagnostics(register).map(
    (diagnostic) => `- ${escapeMarkdown(describeDiagnostic(diagnostic))}`,
  );
  return [formatHeading(2, 'Diagnostics'), items.length > 0 ? items : ['No errors or warnings.']];
}

/** The opening of every Markdown document: its title and the register that it is about. */
export function formatIntroduction({ register, versionName }: ExportSource, titleSuffix = ''): string[][] {
  const version = versionName === null ? '' : `, version “${versionName}”`;
  return [
    formatHeading(1, escapeMarkdown(register.name + titleSuffix)),
    formatParagraphs(register.description),
    [escapeMarkdown(`${describeRegister(register)}${version}.`), describeReset(register, formatCodeSpan)],
  ];
}

export function formatSpecificationSections(register: Register): string[][] {
  const fieldsAndGaps = sortFields<Field | BitRange>([...register.fields, ...getUnassignedRanges(register)]);
  const fieldRows = fieldsAndGaps.map((field) => createFieldRow(field, register.width));
  const fieldsWithChoices = sortFields(register.fields).filter((field) => field.choices.length > 0);
  return [
    formatHeading(2, 'Layout'),
    ['```text', drawTextDiagram(register), '```'],
    formatHeading(2, 'Fields'),
    formatTable(FIELD_COLUMN_TITLES, fieldRows),
    formatLegend(register),
    fieldsWithChoices.length > 0 ? formatHeading(2, 'Choices') : [],
    ...fieldsWithChoices.flatMap(formatChoices),
    ...formatDiagnosticsSection(register),
  ];
}

export function generateMarkdownSpecification(source: ExportSource): string {
  return joinBlocks([...formatIntroduction(source), ...formatSpecificationSections(source.register)]);
}
