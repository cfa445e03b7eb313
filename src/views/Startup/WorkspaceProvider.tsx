import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { Services } from '../../api/services';
import { OverlayProvider } from '../../component/overlay/OverlayProvider';
import { RecoveryScreen } from '../Recovery/RecoveryScreen';
import { useStartup } from './useStartup';

type WorkspaceProviderProps = { services: Services; children: ReactNode };

/** Loads the workspace behind the launch screen, then renders `children` with the store, or Recovery. */
export function WorkspaceProvider({ services, children }: WorkspaceProviderProps): ReactNode {
  const { result, reloadWorkspace } = useStartup(services);
  if (!result) return null;
  if (result.status === 'opened') return <Provider store={result.store}>{children}</Provider>;
  return (
    <OverlayProvider moveScreenReaderFocus={services.screenReader.moveFocus}>
      <RecoveryScreen services={services} failure={result} reloadWorkspace={reloadWorkspace} />
    </OverlayProvider>
  );
}
