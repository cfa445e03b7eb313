import type { InitialState } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './api/services';
import { KeyboardProvider } from './component/keyboard/KeyboardProvider';
import { OverlayProvider } from './component/overlay/OverlayProvider';
import { ToastProvider } from './component/overlay/ToastProvider';
import { ThemeProvider } from './component/theme/ThemeProvider';
import { clearOutgoingFiles } from './redux/savedFiles/outgoingFiles';
import { RootNavigator } from './views/navigation/RootNavigator';
import { WorkspaceProvider } from './views/Startup/WorkspaceProvider';

type AppProps = {
  /** The screens to open on. Defaults to the Library. */
  initialNavigationState?: InitialState;
};

export function createApp(services: Services): ComponentType<AppProps> {
  void clearOutgoingFiles(services);

  return function App({ initialNavigationState }: AppProps): ReactNode {
    return (
      <GestureHandlerRootView>
        <ThemeProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ToastProvider>
                <WorkspaceProvider services={services}>
                  <OverlayProvider moveScreenReaderFocus={services.screenReader.moveFocus}>
                    <RootNavigator initialState={initialNavigationState} />
                  </OverlayProvider>
                </WorkspaceProvider>
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </ThemeProvider>
      </GestureHandlerRootView>
    );
  };
}
