import { formatBitRange } from '../../src/utils/bits/bitRange';
import { removeFormulaGuard } from '../../src/utils/exporters/csv/csvText';
import { parseChoicesCell } from '../../src/utils/exporters/csv/fieldCsvFormat';
import { splitTextLines } from '../../src/utils/exporters/text/plainText';
import { sortFields } from '../../src/utils/layout/sortFields';
import { parseMarkdown } from '../support/parseMarkdown';
import { runToolchain } from '../support/toolchain';
import { exportSources, generateFiles } from './exportSources';

const registers = exportSources.map(({ register }) => register);
const allFields = registers.flatMap(({ fields }) => sortFields(fields));

function runOnFiles(kind, command) {
  const files = generateFiles(kind);
  return runToolchain(files, [...command, ...files.map(({ name }) => name)]);
}

function getPrintableText(text) {
  return splitTextLines(text).join('\n');
}

describe('xmllint', () => {
  test.each(['svd', 'svg'])('every %s file is well-formed', (kind) => {
    expect(runOnFiles(kind, ['xmllint', '--noout'])).toEqual([]);
  });

  test('finds every field in each SVD file', () => {
    const fieldCounts = runOnFiles('svd', ['xmllint', '--xpath', 'count(//field)']).map(Number);
    expect(fieldCounts).toEqual(registers.map(({ fields }) => fields.length));
  });
});

describe('the csv module of Python', () => {
  const readerScript = `
import csv, json, sys
for path in sys.argv[1:]:
    with open(path, encoding="utf-8-sig", newline="") as file:
        for record in csv.DictReader(file, strict=True):
            print(json.dumps(record))`;
  const readRecords = () =>
    runOnFiles('csv', ['python3', '-c', readerScript]).map((line) => JSON.parse(line));

  test('reads back every field property', () => {
    const fields = readRecords().map((record) => ({
      id: expect.any(String),
      name: record.Name,
      msb: Number(record.MSB),
      lsb: Number(record.LSB),
      access: record.Access,
      resetValue: record.Reset || null,
      description: removeFormulaGuard(record.Description),
      choices: parseChoicesCell(record.Choices),
      color: record.Color,
      numberFormat: record.Encoding
        ? {
            encoding: record.Encoding,
            scale: record.Scale,
            valueOffset: record['Value offset'],
            unit: removeFormulaGuard(record.Unit),
          }
        : null,
    }));
    expect(fields).toEqual(allFields);
  });

  test('finds no cell that starts like a formula and is not a number', () => {
    const cells = readRecords().flatMap(Object.values);
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell) && Number.isNaN(Number(cell)))).toEqual([]);
  });
});

describe('markdown-it', () => {
  const parseFiles = (kind) => generateFiles(kind).map(({ text }) => parseMarkdown(text));
  const findRows = (documents, firstTitle) =>
    documents
      .flatMap(({ tables }) => tables)
      .filter(([titles]) => titles[0] === firstTitle)
      .flatMap((rows) => rows.slice(1));

  describe.each(['markdown', 'handoff'])('%s', (kind) => {
    const documents = parseFiles(kind);

    test('reads back the cells of every field', () => {
      const fieldRows = findRows(documents, 'Bits').filter(([, name]) => !name.includes('Unassigned'));
      expect(fieldRows).toEqual(
        allFields.map((field) => [
          formatBitRange(field),
          field.name,
          expect.stringMatching(/^0x[0-9A-F]+$/),
          field.access,
          field.resetValue ?? 'Unknown',
          field.numberFormat
            ? expect.stringContaining(getPrintableText(field.description))
            : getPrintableText(field.description),
        ]),
      );
    });

    test('reads back every choice', () => {
      const choices = allFields.flatMap((field) => field.choices);
      expect(findRows(documents, 'Value')).toEqual(
        choices.map(({ value, label }) => [value, getPrintableText(label)]),
      );
    });

    test('finds no code, HTML or rule block other than the diagram', () => {
      expect(documents.flatMap(({ otherBlockTypes }) => otherBlockTypes)).toEqual(
        registers.map(() => 'fence'),
      );
    });
  });

  test('reads back the register name as the title of the specification', () => {
    const titles = parseFiles('markdown').map(({ headings }) => headings[0]);
    expect(titles).toEqual(registers.map(({ name }) => getPrintableText(name)));
  });

  test('reads back every line of the register description', () => {
    const lineLists = parseFiles('markdown').map(({ paragraphs }) => paragraphs.join('\n').split('\n'));
    expect(lineLists).toEqual(
      registers.map(({ description }) => expect.arrayContaining(splitTextLines(description).filter(Boolean))),
    );
  });

  test('reads back the name and result of every reference', () => {
    const rows = findRows(parseFiles('reference_report'), 'Reference').map(([name, , result]) => [
      name,
      result,
    ]);
    const references = exportSources.flatMap((source) => source.references);
    expect(rows).toEqual(references.map(({ name }) => [getPrintableText(name), 'Pass']));
  });
});
