import { useState, type ReactNode } from 'react';

import type { RegisterCatalog } from '../../utils/importers/registerCatalog';
import type { Register } from '../../utils/model/register';
import { BrowseNavigator } from './browse/BrowseNavigator';
import { ImportStep } from './ImportStep';
import { ReviewPage } from './preview/ReviewPage';
import { useRegisterSelection } from './useRegisterSelection';

type SelectionStepProps = { sourceName: string; catalog: RegisterCatalog; onBack: () => void };

/** Holds the selection until it is imported. A source with one register has nothing to browse. */
export function SelectionStep({
  sourceName,
  catalog: { summary, groups, soleRegisterListing },
  onBack,
}: SelectionStepProps): ReactNode {
  const selection = useRegisterSelection(soleRegisterListing?.entries ?? []);
  const [registersToImport, setRegistersToImport] = useState<Register[] | null>(null);

  if (registersToImport) {
    return (
      <ImportStep
        sourceName={sourceName}
        registers={registersToImport}
        onBack={() => setRegistersToImport(null)}
      />
    );
  }

  const pageProps = {
    subtitle: `${sourceName} · ${summary}`,
    selection,
    onImport: () => setRegistersToImport(selection.registers.map(({ register }) => register)),
    onBack,
  };
  return soleRegisterListing ? (
    <ReviewPage otherAdjustments={soleRegisterListing.adjustments} {...pageProps} />
  ) : (
    <BrowseNavigator groups={groups} {...pageProps} />
  );
}
