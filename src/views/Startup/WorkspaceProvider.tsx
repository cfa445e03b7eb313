import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { Services } from '../../api/services';
import { useStartup } from './useStartup';

type WorkspaceProviderProps = { services: Services; children: ReactNode };

/** Loads the workspace behind the launch screen, then provides the store to `children`. */
export function WorkspaceProvider({ services, children }: WorkspaceProviderProps): ReactNode {
  const { result } = useStartup(services);
  if (result?.status !== 'opened') return null;
  return <Provider store={result.store}>{children}</Provider>;
}
