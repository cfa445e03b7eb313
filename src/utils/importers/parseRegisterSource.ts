import { BACKUP_FORMAT_NAME } from '../backup/backupFormat';
import { UserFacingError } from '../errors/UserFacingError';
import { MAX_SVD_SIZE_BYTES, MAX_TEXT_SIZE_BYTES } from '../model/limits';
import type { Task } from '../tasks/runTask';
import { formatByteSize } from '../text/byteSize';
import { createCHeaderTask, isCHeader } from './cHeader/parseCHeader';
import { createParsedCatalog, createSvdCatalog, type RegisterCatalog } from './registerCatalog';
import { assertSvdSize, createSvdIndexTask } from './svd/indexSvdDevice';
import { createFieldTableTask } from './table/parseFieldTable';
import type { TableAnswers, TableQuestion } from './table/tableQuestions';

/** What the user has said about a table. `defaultRegisterName` names a register that the table does not. */
export type SourceOptions = { answers?: TableAnswers; defaultRegisterName?: string };

/** `catalog` is provisional while there are questions or a name is needed. */
export type ParsedSource = { catalog: RegisterCatalog; questions: TableQuestion[]; isNameNeeded: boolean };

const PREFIX_LENGTH = 1024;

export class BackupSourceError extends UserFacingError {
  constructor() {
    super(
      'text is a backup, not a register source',
      'This is a Maskwork backup. Import it as a backup file to get its projects back.',
    );
  }
}

/** The content is unknown until the file is read, so its extension selects the limit. */
export function assertSourceFileSize(fileName: string, sizeBytes: number): void {
  if (/\.(?:svd|xml)\b/i.test(fileName)) return assertSvdSize(sizeBytes);
  if (sizeBytes <= MAX_TEXT_SIZE_BYTES) return;
  throw new UserFacingError(
    `sizeBytes must be at most ${MAX_TEXT_SIZE_BYTES}, received ${sizeBytes}`,
    `This file is too large. The limit is ${formatByteSize(MAX_TEXT_SIZE_BYTES)}, ` +
      `or ${formatByteSize(MAX_SVD_SIZE_BYTES)} for a file named .svd or .xml.`,
  );
}

/** Markdown can also start with a comment or a tag, so "<" alone does not identify XML. */
function isXml(text: string, prefix: string): boolean {
  if (/^<(?:\?xml|!doctype|html|peripheral|register)/i.test(prefix)) return true;
  return prefix.startsWith('<') && (text.includes('<device') || text.includes(':device'));
}

/** Recognizes the format of `text` by its content, and parses it. */
export function* parseRegisterSource(text: string, options: SourceOptions): Task<ParsedSource> {
  if (!/\S/.test(text)) throw new UserFacingError('text is blank', 'This file is empty.');

  const prefix = text.slice(0, PREFIX_LENGTH).trimStart();
  if (prefix.includes('\0')) {
    throw new UserFacingError(
      'text contains a null character',
      'This file isn’t UTF-8 text. Unpack an archive, save a spreadsheet as CSV, or copy the rows from a PDF.',
    );
  }
  if (prefix.startsWith('{') && prefix.includes(`"${BACKUP_FORMAT_NAME}"`)) throw new BackupSourceError();
  if (isXml(text, prefix)) {
    return { catalog: createSvdCatalog(yield* createSvdIndexTask(text)), questions: [], isNameNeeded: false };
  }
  if (isCHeader(text)) {
    const catalog = createParsedCatalog('C header', yield* createCHeaderTask(text));
    return { catalog, questions: [], isNameNeeded: false };
  }
  const result = yield* createFieldTableTask(text, options);
  return {
    catalog: createParsedCatalog('Field table', result),
    questions: result.questions,
    isNameNeeded: result.hasUnnamedRegister && options.defaultRegisterName === undefined,
  };
}
