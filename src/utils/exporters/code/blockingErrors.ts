import type { Diagnostic } from '../../layout/diagnostics/diagnostic';
import type { Layout } from '../../model/register';
import { listDiagnostics } from '../listDiagnostics';
import { convertPunctuationToAscii } from '../text/descriptions';

/** Whether `diagnostic` would make generated code wrong. Overlapping fields are valid aliases of their bits. */
export function isBlockingError({ severity, kind }: Diagnostic): boolean {
  return severity === 'error' && kind !== 'overlap';
}

/** Throws if `layout` has a blocking error. Otherwise returns one sentence per overlap, for a comment. */
export function validateCodeLayout(layout: Layout): string[] {
  const diagnostics = listDiagnostics(layout);
  const blockingError = diagnostics.find(isBlockingError);
  if (blockingError) {
    throw new Error(`layout must have no ${blockingError.kind} error, received: ${blockingError.message}`);
  }
  return diagnostics
    .filter(({ kind }) => kind === 'overlap')
    .map(({ title, message }) => convertPunctuationToAscii(`${title}: ${message}`));
}
