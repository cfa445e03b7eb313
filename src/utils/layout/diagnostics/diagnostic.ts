import type { BitRange } from '../../bits/bitRange';

export type DiagnosticKind =
  'invalid_range' | 'overlap' | 'naming_collision' | 'conflicting_reset' | 'unassigned_bits';

export type Diagnostic = {
  kind: DiagnosticKind;
  severity: 'error' | 'warning';
  title: string;
  message: string;
  /** The fields involved, in creation order. Empty for unassigned bits. */
  fieldIds: string[];
  bitRanges: BitRange[];
};

export type DiagnosticCounts = { errorCount: number; warningCount: number };

export function countDiagnostics(diagnostics: readonly Diagnostic[]): DiagnosticCounts {
  const errorCount = diagnostics.filter((diagnostic) => diagnostic.severity === 'error').length;
  return { errorCount, warningCount: diagnostics.length - errorCount };
}
