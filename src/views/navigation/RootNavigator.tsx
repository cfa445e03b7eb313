import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '../../component/theme/ThemeProvider';
import { useIsReduceMotionEnabled } from '../../component/theme/useIsReduceMotionEnabled';
import { BackupsScreen } from '../Backups/BackupsScreen';
import { ExportScreen } from '../Export/ExportScreen';
import { ImportBackupScreen } from '../ImportBackup/ImportBackupScreen';
import { ImportRegistersScreen } from '../ImportRegisters/ImportRegistersScreen';
import { LibraryScreen } from '../Library/LibraryScreen';
import { MergeFieldsScreen } from '../Merge/MergeFieldsScreen';
import { MergeScreen } from '../Merge/MergeScreen';
import { ReferenceEditorScreen } from '../ReferenceEditor/ReferenceEditorScreen';
import { ReferencesScreen } from '../References/ReferencesScreen';
import { ReviewEditorScreen } from '../ReviewEditor/ReviewEditorScreen';
import { ReviewLinksScreen } from '../ReviewEditor/ReviewLinksScreen';
import { ReviewsScreen } from '../Reviews/ReviewsScreen';
import { SavedFilePreviewScreen } from '../SavedFiles/SavedFilePreviewScreen';
import { SavedFilesScreen } from '../SavedFiles/SavedFilesScreen';
import { SkippedLinesScreen } from '../SkippedLines/SkippedLinesScreen';
import { TraceScreen } from '../Trace/TraceScreen';
import { VersionComparisonScreen } from '../VersionComparison/VersionComparisonScreen';
import { VersionsScreen } from '../Versions/VersionsScreen';
import { WorkbenchScreen } from '../Workbench/WorkbenchScreen';
import { TemplatePreviewScreen } from '../TemplatePreview/TemplatePreviewScreen';
import { NewProjectScreen } from '../NewProject/NewProjectScreen';
import { SettingsScreen } from '../Settings/SettingsScreen';
import { FieldEditorScreen } from '../FieldEditor/FieldEditorScreen';
import { DiagnosticsScreen } from '../Diagnostics/DiagnosticsScreen';
import { InspectorScreen } from '../Inspector/InspectorScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

// From iOS 26, swipe-back starts anywhere on the screen and would compete with a sideways drag.
const DRAG_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
};

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { isDark, colors } = useTheme();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  // No screen uses `presentation: 'modal'`: iOS would draw it above the app's sheets, dialogs and toasts.
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isReduceMotionEnabled ? 'none' : 'default' }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Inspector" component={InspectorScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
        <Stack.Screen name="Backups" component={BackupsScreen} />
        <Stack.Screen name="SkippedLines" component={SkippedLinesScreen} />
        <Stack.Screen name="ImportRegisters" component={ImportRegistersScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="SavedFiles" component={SavedFilesScreen} />
        <Stack.Screen name="SavedFilePreview" component={SavedFilePreviewScreen} />

        <Stack.Screen name="References" component={ReferencesScreen} />
        <Stack.Screen name="Versions" component={VersionsScreen} />
        <Stack.Screen name="VersionComparison" component={VersionComparisonScreen} />
        <Stack.Screen name="Merge" component={MergeScreen} />
        <Stack.Screen name="MergeFields" component={MergeFieldsScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
        <Stack.Screen name="ReviewLinks" component={ReviewLinksScreen} />

        <Stack.Group screenOptions={DRAG_SCREEN_OPTIONS}>
          <Stack.Screen name="Workbench" component={WorkbenchScreen} />
          <Stack.Screen name="Trace" component={TraceScreen} />
        </Stack.Group>

        <Stack.Group
          screenOptions={{
            animation: isReduceMotionEnabled ? 'none' : 'fade_from_bottom',
            animationDuration: 200,
          }}
        >
          <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
          <Stack.Screen name="ReferenceEditor" component={ReferenceEditorScreen} />
          <Stack.Screen name="NewProject" component={NewProjectScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
