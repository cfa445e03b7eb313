import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Button } from '../../../component/Button';
import { SegmentedControl } from '../../../component/inputs/SegmentedControl';
import { LabeledProgress } from '../../../component/LabeledProgress';
import { Notice } from '../../../component/Notice';
import { Sheet } from '../../../component/overlay/Sheet';
import { getUserMessage } from '../../../utils/errors/UserFacingError';
import { runTask } from '../../../utils/tasks/runTask';
import { formatInteger } from '../../../utils/text/formatCount';
import type { TraceAnalysis } from '../../../utils/trace/analyzeTrace';
import { generateTraceCsv } from '../../../utils/trace/generateTraceCsv';

export type CsvExport = { text: string; destination: 'savedFiles' | 'share' };

type CsvSheetProps = {
  analysis: TraceAnalysis;
  rows: Uint32Array;
  onGenerated: (csvExport: CsvExport) => void;
};

export function CsvSheet({ analysis, rows, onGenerated }: CsvSheetProps): ReactNode {
  const [scope, setScope] = useState<'all' | 'listed'>('all');
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function generateCsv(destination: CsvExport['destination']): Promise<void> {
    abortControllerRef.current = new AbortController();
    setProgress(0);
    setErrorMessage(null);
    try {
      const task = generateTraceCsv(analysis, scope === 'listed' ? rows : null);
      const outcome = await runTask(task, {
        signal: abortControllerRef.current.signal,
        onProgress: setProgress,
      });
      if (outcome.status === 'completed') onGenerated({ text: outcome.result, destination });
    } catch (error) {
      setErrorMessage(getUserMessage(error, 'Try again with fewer samples.'));
    }
    setProgress(null);
  }

  const footer =
    progress === null ? (
      <>
        <Button label="Save to Saved Files" onPress={() => void generateCsv('savedFiles')} />
        <Button label="Share" variant="secondary" onPress={() => void generateCsv('share')} />
      </>
    ) : (
      <Button label="Cancel" variant="secondary" onPress={() => abortControllerRef.current?.abort()} />
    );

  return (
    <Sheet title="Export CSV" subtitle="One row per sample, with every field decoded." footer={footer}>
      {progress === null ? (
        <SegmentedControl
          accessibilityLabel="Samples"
          segments={[
            { value: 'all', label: `All ${formatInteger(analysis.trace.sampleCount)}` },
            { value: 'listed', label: `${formatInteger(rows.length)} listed`, isDisabled: rows.length === 0 },
          ]}
          value={scope}
          onChange={setScope}
        />
      ) : (
        <LabeledProgress label="Writing the CSV" progress={progress} />
      )}
      {errorMessage !== null && (
        <Notice tone="error" title="The CSV wasn’t exported" message={errorMessage} />
      )}
    </Sheet>
  );
}
