import type { ReactNode } from 'react';

import { describeDiagnosticCounts, type DiagnosticCounts } from '../../utils/layout/diagnostics/diagnostic';
import { Badge } from '../Badge';

export function DiagnosticBadge(counts: DiagnosticCounts): ReactNode {
  const label = describeDiagnosticCounts(counts);
  if (counts.errorCount > 0) return <Badge tone="error" icon="alert-circle-outline" label={label} />;
  if (counts.warningCount > 0) return <Badge tone="warning" icon="alert-outline" label={label} />;
  return <Badge tone="success" icon="check" label={label} />;
}
