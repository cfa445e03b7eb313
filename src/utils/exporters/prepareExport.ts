import type { GeneratedFile } from '../files/generatedFile';
import { diagnoseLayout } from '../layout/diagnostics/diagnoseLayout';
import type { Diagnostic } from '../layout/diagnostics/diagnostic';
import { getUtf8SizeBytes } from '../text/byteSize';
import { formatCount } from '../text/formatCount';
import { isBlockingError } from './code/blockingErrors';
import { EXPORT_FORMATS, generateExportFile, type ExportKind } from './exportFormats';
import type { ExportSource } from './exportSource';

/** Something to know before handing the file over. */
export type ExportNotice = { title: string; message: string };

export type ExportResult =
  | { status: 'exported'; file: GeneratedFile; sizeBytes: number; notice: ExportNotice | null }
  | { status: 'refused'; errors: Diagnostic[] };

function createNotice(
  kind: ExportKind,
  { references }: ExportSource,
  errors: Diagnostic[],
): ExportNotice | null {
  if ((kind === 'c_test' || kind === 'reference_report') && references.length === 0) {
    return { title: 'Nothing to check yet', message: 'Save a captured value in References first.' };
  }
  if (!errors[0]) return null;
  if (EXPORT_FORMATS[kind].category === 'document') {
    return {
      title: `The layout has ${formatCount(errors.length, 'error')}`,
      message: 'The document lists each one.',
    };
  }
  return {
    title: errors.length === 1 ? errors[0].title : formatCount(errors.length, 'overlap'),
    message: 'Setting one of the fields changes the other. A comment in the file names them.',
  };
}

export function prepareExport(kind: ExportKind, source: ExportSource): ExportResult {
  const errors = diagnoseLayout(source.register).filter(({ severity }) => severity === 'error');
  const blockingErrors = EXPORT_FORMATS[kind].category === 'code' ? errors.filter(isBlockingError) : [];
  if (blockingErrors.length > 0) return { status: 'refused', errors: blockingErrors };

  const file = generateExportFile(kind, source);
  const notice = createNotice(kind, source, errors);
  return { status: 'exported', file, sizeBytes: getUtf8SizeBytes(file.text), notice };
}
