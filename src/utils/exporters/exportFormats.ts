import { FILE_TYPES, type GeneratedFile } from '../files/generatedFile';
import type { SavedFileKind } from '../model/savedFile';
import { generateCHeader } from './code/generateCHeader';
import { generateCTest } from './code/generateCTest';
import { generatePythonModule } from './code/generatePythonModule';
import { generateRustModule } from './code/generateRustModule';
import { generateSvd } from './code/generateSvd';
import { generateFieldCsv } from './csv/generateFieldCsv';
import { generateSvgDiagram } from './diagram/generateSvgDiagram';
import { generateAnnotationList } from './documents/generateAnnotationList';
import { generateDesignHandoff } from './documents/generateDesignHandoff';
import { generateMarkdownSpecification } from './documents/generateMarkdownSpecification';
import { generateReferenceReport } from './documents/generateReferenceReport';
import type { ExportSource } from './exportSource';
import { getFileStem } from './fileStem';

export type ExportKind = Exclude<SavedFileKind, 'trace_csv' | 'backup'>;

/** Code is refused while the layout has a blocking error. A document always exports. */
export type ExportCategory = 'code' | 'document';

type ExportFormat = {
  category: ExportCategory;
  purpose: string;
  /** Distinguishes the file names of formats that share an extension. */
  stemSuffix?: string;
  generateText: (source: ExportSource) => string;
};

export const EXPORT_FORMATS: Record<ExportKind, ExportFormat> = {
  c_header: {
    category: 'code',
    purpose: 'Masks, choices and accessors for C and C++',
    generateText: ({ register }) => generateCHeader(register),
  },
  c_test: {
    category: 'code',
    purpose: 'Checks your references against the header',
    stemSuffix: '_test',
    generateText: generateCTest,
  },
  rust: {
    category: 'code',
    purpose: 'Constants and accessors for no_std crates',
    generateText: ({ register }) => generateRustModule(register),
  },
  python: {
    category: 'code',
    purpose: 'Constants and accessors for test scripts',
    generateText: ({ register }) => generatePythonModule(register),
  },
  svd: {
    category: 'code',
    purpose: 'For debuggers and svd2rust',
    generateText: ({ register }) => generateSvd(register),
  },
  annotations: {
    category: 'document',
    purpose: 'One line per field, for a comment or ticket',
    generateText: ({ register }) => generateAnnotationList(register),
  },
  markdown: {
    category: 'document',
    purpose: 'Diagram and tables for a repository or wiki',
    generateText: generateMarkdownSpecification,
  },
  csv: {
    category: 'document',
    purpose: 'Every field property, for a spreadsheet',
    generateText: ({ register }) => generateFieldCsv(register),
  },
  svg: {
    category: 'document',
    purpose: 'A datasheet-style picture of the layout',
    generateText: ({ register }) => generateSvgDiagram(register),
  },
  reference_report: {
    category: 'document',
    purpose: 'Expected beside actual for each reference',
    stemSuffix: '_references',
    generateText: generateReferenceReport,
  },
  handoff: {
    category: 'document',
    purpose: 'Spec, changes, reviews and evidence',
    stemSuffix: '_handoff',
    generateText: generateDesignHandoff,
  },
};

/** In menu order. */
export const EXPORT_KINDS = Object.keys(EXPORT_FORMATS) as ExportKind[];

export function generateExportFile(kind: ExportKind, source: ExportSource): GeneratedFile {
  const { stemSuffix = '', generateText } = EXPORT_FORMATS[kind];
  const name = getFileStem(source.register) + stemSuffix + FILE_TYPES[kind].extension;
  return { name, kind, text: generateText(source) };
}
