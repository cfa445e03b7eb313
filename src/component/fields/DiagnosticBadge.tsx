import type { ReactNode } from 'react';

import type { DiagnosticCounts } from '../../utils/layout/diagnostics/diagnostic';
import { formatCount } from '../../utils/text/formatCount';
import { Badge } from '../Badge';

/** Shows the count of the highest severity present. */
export function DiagnosticBadge({ errorCount, warningCount }: DiagnosticCounts): ReactNode {
  if (errorCount > 0)
    return <Badge tone="error" icon="alert-circle-outline" label={formatCount(errorCount, 'error')} />;
  if (warningCount > 0)
    return <Badge tone="warning" icon="alert-outline" label={formatCount(warningCount, 'warning')} />;
  return <Badge tone="success" icon="check" label="No issues" />;
}
