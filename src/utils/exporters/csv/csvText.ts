import Papa from 'papaparse';

const LINE_END = '\r\n';
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would evaluate; a negative number is not a formula. Text that already starts with
 * the guard's apostrophe matches too, which makes the guard reversible.
 */
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?(?:e[+-]?\d+)?$)'*(?:\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Formats RFC 4180 CSV. A cell that looks like a formula gets a leading apostrophe. */
export function formatCsvRows(rows: string[][]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN }) + LINE_END;
}

/** Without a byte order mark, Excel reads non-ASCII text such as "°C" in the system's code page. */
export function addByteOrderMark(csv: string): string {
  return /[\u0080-\uFFFF]/.test(csv) ? BYTE_ORDER_MARK + csv : csv;
}

/** Returns the text that `formatCsvRows` was given for `cell`. */
export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
