import { diagnoseLayout } from '../layout/diagnostics/diagnoseLayout';
import type { Diagnostic } from '../layout/diagnostics/diagnostic';
import { sortFields } from '../layout/sortFields';
import type { Layout } from '../model/register';

/** Diagnoses the fields in bit order, so that an export does not depend on the order of their creation. */
export function listDiagnostics({ width, fields }: Layout): Diagnostic[] {
  return diagnoseLayout({ width, fields: sortFields(fields) });
}
