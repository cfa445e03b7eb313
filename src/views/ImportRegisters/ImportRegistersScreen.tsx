import { useState, type ReactNode } from 'react';

import type { RegisterSource } from '../../redux/imports/readRegisterSource';
import type { SourceOptions } from '../../utils/importers/parseRegisterSource';
import { ReadingStep } from './ReadingStep';
import { SourceStep } from './SourceStep';

/** The flow's steps share one route, because a parsed source is too large to be a route parameter. */
export function ImportRegistersScreen(): ReactNode {
  const [request, setRequest] = useState<{ source: RegisterSource; options: SourceOptions } | null>(null);
  const selectSource = (source: RegisterSource): void => setRequest({ source, options: {} });

  if (!request) return <SourceStep onSelectSource={selectSource} />;
  return (
    <ReadingStep
      {...request}
      onSelectSource={selectSource}
      onChangeOptions={(options) => setRequest({ ...request, options })}
      onBack={() => setRequest(null)}
    />
  );
}
