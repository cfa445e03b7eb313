import memoize from 'lodash/memoize';
import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../../api/services';
import { openStore, type OpenStoreResult } from '../../redux/store';

// Android remounts the root component when it recreates the activity. A second store would lack the unsaved
// changes of the first, and both would write.
const openStoreOnce = memoize(openStore);

type Startup = {
  /** `null` until the first load ends. */
  result: OpenStoreResult | null;
  reloadWorkspace: () => Promise<OpenStoreResult>;
};

export function useStartup(services: Services): Startup {
  const [result, setResult] = useState<OpenStoreResult | null>(null);

  useEffect(() => {
    void openStoreOnce(services).then(setResult);
  }, [services]);

  const hasResult = result !== null;
  useEffect(() => {
    if (hasResult) void services.launchScreen.hide();
  }, [hasResult, services]);

  const reloadWorkspace = useCallback(async () => {
    openStoreOnce.cache.delete(services);
    const reloadResult = await openStoreOnce(services);
    setResult(reloadResult);
    return reloadResult;
  }, [services]);

  return { result, reloadWorkspace };
}
