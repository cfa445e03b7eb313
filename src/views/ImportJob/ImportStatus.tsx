import type { ReactNode } from 'react';

import { Card } from '../../component/layout/Card';
import { LabeledProgress } from '../../component/LabeledProgress';
import { Notice } from '../../component/Notice';
import { useAnnouncement } from '../../component/useAnnouncement';
import { formatCount, formatInteger } from '../../utils/text/formatCount';
import type { ImportState } from './useImportJob';

type ImportStatusProps = { state: ImportState; savedCount: number; itemCount: number; itemNoun: string };

const NO_DUPLICATES = 'Nothing will be imported twice.';

export function ImportStatus({ state, savedCount, itemCount, itemNoun }: ImportStatusProps): ReactNode {
  const fraction = `${formatInteger(savedCount)} of ${formatInteger(itemCount)}`;
  const successTitle = `Imported ${formatCount(itemCount, itemNoun)}`;
  const stoppedTitle = `Import stopped after ${fraction}`;
  useAnnouncement(state.status === 'completed' ? successTitle : null);
  useAnnouncement(state.status === 'cancelled' ? stoppedTitle : null);

  switch (state.status) {
    case 'previewing':
      return savedCount === 0 ? (
        <Notice
          title="Ready to import"
          message="These are added as new copies. Nothing in your library is replaced."
        />
      ) : (
        <Notice
          title={`${fraction} already imported`}
          message={`An earlier import of this file didn’t finish. ${NO_DUPLICATES}`}
        />
      );
    case 'saving':
      return (
        <Card>
          <LabeledProgress label="Importing" detail={`${fraction} saved`} progress={savedCount / itemCount} />
        </Card>
      );
    case 'cancelled':
      return (
        <Notice
          tone="warning"
          title={stoppedTitle}
          message={`Resume now, or choose the same file later. ${NO_DUPLICATES}`}
        />
      );
    case 'failed':
      return <Notice tone="error" title={stoppedTitle} message={`${state.message} ${NO_DUPLICATES}`} />;
    case 'completed':
      return <Notice tone="success" title={successTitle} message="Everything is saved in your library." />;
  }
}
