import type { SavedFileKind } from '../model/savedFile';

/** A text file in memory. `name` includes the extension. */
export type GeneratedFile = { name: string; kind: SavedFileKind; text: string };

type FileType = { label: string; extension: string; mimeType: string };

/**
 * Android's document provider appends the extension of the MIME type when the name has another, so
 * `text/plain` would save "ctrl.h" as "ctrl.h.txt". It leaves the name of this type unchanged.
 */
const SOURCE_MIME_TYPE = 'application/octet-stream';

export const FILE_TYPES: Record<SavedFileKind, FileType> = {
  c_header: { label: 'C header', extension: '.h', mimeType: SOURCE_MIME_TYPE },
  c_test: { label: 'C test', extension: '.c', mimeType: SOURCE_MIME_TYPE },
  rust: { label: 'Rust module', extension: '.rs', mimeType: SOURCE_MIME_TYPE },
  python: { label: 'Python module', extension: '.py', mimeType: SOURCE_MIME_TYPE },
  svd: { label: 'CMSIS-SVD', extension: '.svd', mimeType: SOURCE_MIME_TYPE },
  annotations: { label: 'Annotation list', extension: '.txt', mimeType: 'text/plain' },
  markdown: { label: 'Markdown spec', extension: '.md', mimeType: 'text/markdown' },
  csv: { label: 'Field CSV', extension: '.csv', mimeType: 'text/csv' },
  svg: { label: 'SVG diagram', extension: '.svg', mimeType: 'image/svg+xml' },
  reference_report: { label: 'Reference report', extension: '.md', mimeType: 'text/markdown' },
  handoff: { label: 'Design handoff', extension: '.md', mimeType: 'text/markdown' },
  trace_csv: { label: 'Trace CSV', extension: '.csv', mimeType: 'text/csv' },
  backup: { label: 'Backup', extension: '.json', mimeType: 'application/json' },
};
