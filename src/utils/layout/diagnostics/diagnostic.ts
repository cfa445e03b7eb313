import type { BitRange } from '../../bits/bitRange';
import { formatCount } from '../../text/formatCount';

type DiagnosticKind =
  'invalid_range' | 'overlap' | 'naming_collision' | 'conflicting_reset' | 'unassigned_bits';

export type Diagnostic = {
  kind: DiagnosticKind;
  severity: 'error' | 'warning';
  /** The part of a field to correct. The Field Editor shows the message beside that input. */
  property: 'name' | 'bitRange' | 'resetValue' | 'choices';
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

/** Names the count of the highest severity present: "2 errors", "1 warning" or "No issues". */
export function describeDiagnosticCounts({ errorCount, warningCount }: DiagnosticCounts): string {
  if (errorCount > 0) return formatCount(errorCount, 'error');
  return warningCount > 0 ? formatCount(warningCount, 'warning') : 'No issues';
}
