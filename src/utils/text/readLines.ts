import type { Task } from '../tasks/runTask';

const CHUNK_LENGTH = 8_192;

/** LF also ends each line of CRLF text. */
export function detectNewline(text: string): '\n' | '\r' {
  return text.includes('\n') ? '\n' : '\r';
}

/** Visits each line of `text` without its LF, CRLF or CR terminator. `lineNumber` starts at 1. */
export function* readLines(text: string, visitLine: (line: string, lineNumber: number) => void): Task<void> {
  const terminator = detectNewline(text);
  let lineNumber = 0;
  for (let startIndex = 0; startIndex < text.length;) {
    const terminatorIndex = text.indexOf(terminator, Math.min(startIndex + CHUNK_LENGTH, text.length - 1));
    const endIndex = terminatorIndex === -1 ? text.length : terminatorIndex;
    for (const line of text.slice(startIndex, endIndex).split(terminator)) {
      visitLine(line.endsWith('\r') ? line.slice(0, -1) : line, ++lineNumber);
    }
    startIndex = endIndex + 1;
    yield endIndex / text.length;
  }
}
