import times from 'lodash/times';

import { defineProject } from '../../dev/samples/defineProject';
import { DMA_CONTROL } from '../../dev/samples/dmaControl';
import { combineProjectBundles, generateRegister, generateValue } from '../../dev/samples/generateWorkspace';
import { generateNoiseLog } from '../../dev/samples/sampleTraces';
import { listBackupItems } from '../../src/utils/backup/backupItem';
import { parseBackup } from '../../src/utils/backup/parseBackup';
import { serializeBackup } from '../../src/utils/backup/serializeBackup';
import { decodeBytes, encodeBytes } from '../../src/utils/bits/byteOrder';
import { extractFieldValue, insertFieldValue } from '../../src/utils/bits/fieldMath';
import { formatDigits, groupDigits } from '../../src/utils/bits/formatValue';
import { parseValue } from '../../src/utils/bits/parseValue';
import { EXPORT_KINDS, generateExportFile } from '../../src/utils/exporters/exportFormats';
import { parseCHeader } from '../../src/utils/importers/cHeader/parseCHeader';
import { indexSvdDevice } from '../../src/utils/importers/svd/indexSvdDevice';
import { parseSvdPeripheral } from '../../src/utils/importers/svd/parseSvdPeripheral';
import { parseFieldTable } from '../../src/utils/importers/table/parseFieldTable';
import { diagnoseLayout } from '../../src/utils/layout/diagnostics/diagnoseLayout';
import { deriveSymbolPrefix } from '../../src/utils/model/symbolPrefix';
import { parseScaledValue } from '../../src/utils/numberFormat/parseScaledValue';
import { getScaledValue } from '../../src/utils/numberFormat/scaledValue';
import { lexMarkdownBlock } from '../../src/utils/preview/lexMarkdownBlock';
import { parsePreview } from '../../src/utils/preview/parsePreview';
import { RECIPES } from '../../src/utils/recipes/recipes';
import { runTaskSync } from '../../src/utils/tasks/runTask';
import { analyzeTrace } from '../../src/utils/trace/analyzeTrace';
import { generateTraceCsv } from '../../src/utils/trace/generateTraceCsv';
import { parseTrace } from '../../src/utils/trace/reader/parseTrace';
import { resolveFormat } from '../../src/utils/trace/reader/formatOptions';
import { surveyTrace } from '../../src/utils/trace/reader/surveyTrace';

const EDITED_AT = new Date('2027-01-09T12:00:00Z');
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const SPECIAL_TEXT = 'Größe µ°C 温度 😀 <a href="x">&amp; */ | =1+1 \\';

const VALUES = [
  0n,
  1n,
  0x1fffffffffffffn,
  1n << 63n,
  (1n << 64n) - 1n,
  ...times(40, (seed) => generateValue(seed, 64)),
];
const BIT_RANGES = [
  { lsb: 0, msb: 63 },
  { lsb: 63, msb: 63 },
  { lsb: 28, msb: 35 },
  { lsb: 0, msb: 31 },
];

const PROJECTS = [
  DMA_CONTROL,
  { ...DMA_CONTROL, id: 'special-text', name: SPECIAL_TEXT, description: SPECIAL_TEXT },
  ...RECIPES.map((recipe, index) => ({
    ...generateRegister({}, index),
    ...recipe,
    value: 0n,
    references: [{ name: 'Capture', value: generateValue(index, recipe.width), check: 'current' }],
  })),
].map((project) => ({ ...project, symbolPrefix: deriveSymbolPrefix(project.name), editedAt: EDITED_AT }));

function exportProjects(kind) {
  return PROJECTS.map((register) => {
    const { references, reviews, versions } = defineProject(register);
    const source = { register, references, reviews, versionName: null, earlierVersions: versions.reverse() };
    return generateExportFile(kind, source).text;
  });
}

function roundTripScaledValues(encoding, scale) {
  return [16, 32, 64].flatMap((fieldWidth) => {
    const field = {
      lsb: 0,
      msb: fieldWidth - 1,
      numberFormat: { encoding, scale, valueOffset: '0', unit: '°C' },
    };
    return VALUES.map((value) => {
      const scaledValue = getScaledValue(field, extractFieldValue(value, field));
      return [scaledValue, parseScaledValue(scaledValue, fieldWidth, field.numberFormat)];
    });
  });
}

function importSvd(text) {
  const deviceIndex = indexSvdDevice(text);
  return deviceIndex.peripherals.map(({ name }) => parseSvdPeripheral(deviceIndex, name));
}

function roundTripBackup() {
  const items = listBackupItems(combineProjectBundles(PROJECTS.map(defineProject)));
  const text = runTaskSync(serializeBackup(items, EDITED_AT.toISOString()));
  return runTaskSync(parseBackup('backup.json', text));
}

function* convertTraceToCsv(text) {
  const { format } = resolveFormat(yield* surveyTrace(text), { lineFilter: '' }, 64);
  const trace = yield* parseTrace(text, format, 64);
  const analysis = yield* analyzeTrace(trace, generateRegister({ width: 64, fieldCount: 5 }));
  return yield* generateTraceCsv(analysis, Uint32Array.from(times(trace.sampleCount)));
}

const COMPUTATIONS = {
  'Markdown lexing': () =>
    exportProjects('handoff')
      .flatMap((text) => parsePreview({ kind: 'handoff', text }).content.blocks)
      .map(lexMarkdownBlock),
  'field extraction': () => VALUES.map((value) => BIT_RANGES.map((range) => extractFieldValue(value, range))),
  'field insertion': () =>
    VALUES.map((value) => BIT_RANGES.map((range) => insertFieldValue(value, range, ~value))),
  'value formatting and parsing': () =>
    VALUES.map((value) =>
      [2, 10, 16].map((radix) => parseValue(groupDigits(formatDigits(value, radix)), radix, 63)),
    ),
  'byte order': () => VALUES.map((value) => decodeBytes(encodeBytes(value, 64, 'LE'), 'BE')),
  'unsigned scaling': () => roundTripScaledValues('unsigned', '0.1'),
  'signed scaling': () => roundTripScaledValues('signed', '0.0625'),
  'float decoding': () => roundTripScaledValues('float', '1'),
  diagnostics: () => diagnoseLayout({ width: 16, fields: RECIPES.flatMap((recipe) => recipe.fields) }),
  ...Object.fromEntries(EXPORT_KINDS.map((kind) => [`${kind} export`, () => exportProjects(kind)])),
  'SVD import': () => exportProjects('svd').map(importSvd),
  'C header import': () => exportProjects('c_header').map((text) => parseCHeader(text)),
  'table import': () =>
    [...exportProjects('csv'), ...exportProjects('markdown')].map((text) => parseFieldTable(text)),
  'trace decoding': () => runTaskSync(convertTraceToCsv(generateNoiseLog(200, 64))),
  'backup round trip': roundTripBackup,
};

export const COMPUTATION_NAMES = Object.keys(COMPUTATIONS);

/** Returns the result as JSON, without the random ids that importers assign. */
export function runComputation(name) {
  const serializeBigInt = (_key, value) => (typeof value === 'bigint' ? `${value}n` : value);
  return JSON.stringify(COMPUTATIONS[name](), serializeBigInt, 1).replace(UUID_PATTERN, 'id');
}
