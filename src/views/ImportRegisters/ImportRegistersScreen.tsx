import { useState, type ReactNode } from 'react';

import type { RegisterSource } from '../../redux/imports/readRegisterSource';
import type { SourceOptions } from '../../utils/importers/parseRegisterSource';
import { ReadingStep, type ReadingRequest } from './ReadingStep';
import { SourceStep } from './SourceStep';

/** The flow's steps share one route, because a parsed source is too large to be a route parameter. */
export function ImportRegistersScreen(): ReactNode {
  // Each round of answers adds a request, so that Back returns to the questions with the answers filled in.
  const [[request, ...earlierRequests], setRequests] = useState<ReadingRequest[]>([]);
  const selectSource = (source: RegisterSource): void => setRequests([{ source, options: {} }]);
  if (!request) return <SourceStep onSelectSource={selectSource} />;

  const submitOptions = (options: SourceOptions): void =>
    setRequests([
      { source: request.source, options },
      { ...request, submittedOptions: options },
      ...earlierRequests,
    ]);
  return (
    <ReadingStep
      {...request}
      onSelectSource={selectSource}
      onSubmitOptions={submitOptions}
      onBack={() => setRequests(earlierRequests)}
    />
  );
}
