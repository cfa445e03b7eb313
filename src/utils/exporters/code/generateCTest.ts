import { getFieldMask } from '../../bits/fieldMath';
import { formatHex } from '../../bits/formatValue';
import { isReserved } from '../../model/field';
import type { ReferenceInput } from '../../model/reference';
import type { Register } from '../../model/register';
import { compareReference, describeMissingValue } from '../../references/compareReference';
import type { ExportSource } from '../exportSource';
import { getFileStem } from '../fileStem';
import { flattenText, joinBlocks, wrapText } from '../text/plainText';
import { COMMENT_LINE_LENGTH, GENERATED_FILE_NOTICE } from './codeModel';
import { C_LITERAL_SUFFIXES, formatCComment } from './cSyntax';

const CHECK_MACRO_LINES = [
  '#define CHECK(condition) \\',
  '    do { \\',
  '        if (!(condition)) { \\',
  '            FAIL(#condition); \\',
  '        } \\',
  '    } while (0)',
];

const FAIL_MACRO_LINES = [
  '#define FAIL(message) \\',
  '    do { \\',
  '        printf("%s:%d: failed: %s\\n", __FILE__, __LINE__, message); \\',
  '        failure_count++; \\',
  '    } while (0)',
];

function formatChecks(register: Register, reference: ReferenceInput): string[] {
  const { rows: failingRows, overflowMessage } = compareReference(reference, register, 'failing');
  if (overflowMessage !== null) return [`FAIL("${overflowMessage}");`];

  const failingRowsByName = new Map(failingRows.map((row) => [row.fieldName, row]));
  const reservedFieldsByName = new Map(
    register.fields.filter(isReserved).map((field) => [field.name, field]),
  );
  const suffix = C_LITERAL_SUFFIXES[register.width];
  const rawLiteral = reference.rawValue + suffix;
  return Object.keys(reference.expected).map((fieldName) => {
    const row = failingRowsByName.get(fieldName);
    if (row?.actual === null) return `FAIL("${fieldName}: ${describeMissingValue(row)}");`;
    // The header has no macros for a reserved field.
    const field = reservedFieldsByName.get(fieldName);
    const expression = field
      ? `((${rawLiteral} & ${formatHex(getFieldMask(field))}${suffix}) >> ${field.lsb})`
      : `${register.symbolPrefix}_${fieldName}_GET(${rawLiteral})`;
    return `CHECK(${expression} == ${reference.expected[fieldName]}${suffix});`;
  });
}

function formatReference(register: Register, reference: ReferenceInput): string {
  const statements = formatChecks(register, reference);
  return [`    ${formatCComment([flattenText(reference.name)])}`].concat(statements).join('\n    ');
}

/** The compiled test fails exactly when a recheck in the app fails. */
export function generateCTest({ register, references }: ExportSource): string {
  const stem = getFileStem(register);
  const signature = `int ${stem}_check_references(void)`;
  const comment =
    `${register.name}: checks each saved reference against ${stem}.h.\n\n` +
    `Build and run this file alone, or define OMIT_MAIN and call ${stem}_check_references() ` +
    `from your own tests. It returns the number of failed checks.\n\n${GENERATED_FILE_NOTICE}`;
  const hasReferences = references.length > 0;
  return joinBlocks([
    [formatCComment(wrapText(comment, COMMENT_LINE_LENGTH))],
    ['#include <stdio.h>'],
    [`#include "${stem}.h"`],
    hasReferences ? FAIL_MACRO_LINES : [],
    hasReferences ? CHECK_MACRO_LINES : [],
    [`${signature};`],
    [signature, '{', '    int failure_count = 0;'],
    hasReferences ? [] : ['    /* The project has no saved references. */'],
    ...references.map((reference) => [formatReference(register, reference)]),
    ['    return failure_count;', '}'],
    [
      '#ifndef OMIT_MAIN',
      'int main(void)',
      '{',
      `    return ${stem}_check_references() != 0;`,
      '}',
      '#endif',
    ],
  ]);
}
