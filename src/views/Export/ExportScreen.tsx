import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../component/Button';
import { FilePreview } from '../../component/FilePreview/FilePreview';
import { IconButton } from '../../component/IconButton';
import { BottomBar } from '../../component/layout/BottomBar';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { selectExportSource } from '../../redux/exports/exportSelectors';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { prepareExport } from '../../utils/exporters/prepareExport';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useCopyText } from '../shared/useCopyText';
import { useFileActions } from '../shared/useFileActions';
import { ExportOptions, type ExportSelection } from './ExportOptions';
import { RefusedExport } from './RefusedExport';

const OPTIONS_PANE_WIDTH = 240;

export function ExportScreen({ route }: RouteProps<'Export'>): ReactNode {
  const { projectId, versionId = null } = route.params;
  const [selection, setSelection] = useState<ExportSelection>({ kind: 'c_header', versionId });
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const source = useAppSelector((state) => selectExportSource(state, projectId, selection.versionId));
  // Not deferred: Save and Share must never act on the file of the previous selection.
  const result = useMemo(() => source && prepareExport(selection.kind, source), [selection.kind, source]);
  const { pendingAction, sendFile, saveFile } = useFileActions();
  const copyText = useCopyText();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const exported = result?.status === 'exported' ? result : null;

  const options = (
    <ExportOptions
      projectId={projectId}
      selection={selection}
      notice={exported?.notice ?? null}
      onChange={setSelection}
    />
  );

  return (
    <AppScreen
      title="Export"
      subtitle={projectName}
      isFullWidth={isLandscape}
      actions={
        exported && (
          <IconButton
            icon="folder-download-outline"
            accessibilityLabel="Save to a folder"
            onPress={() => sendFile(exported.file, 'picker')}
          />
        )
      }
      footer={
        exported && (
          <BottomBar>
            <Button label="Share" variant="secondary" onPress={() => sendFile(exported.file, 'share')} />
            <Button
              label="Save to Saved Files"
              isExpanded
              isBusy={pendingAction === 'save'}
              onPress={() => saveFile(exported.file, projectId)}
            />
          </BottomBar>
        )
      }
    >
      <View style={[styles.content, isLandscape && styles.panes]}>
        {isLandscape ? <ScrollView style={styles.optionsPane}>{options}</ScrollView> : options}
        {exported && <FilePreview file={exported.file} sizeBytes={exported.sizeBytes} onCopy={copyText} />}
        {result?.status === 'refused' && (
          <RefusedExport
            projectId={projectId}
            errors={result.errors}
            isVersion={selection.versionId !== null}
          />
        )}
      </View>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  panes: { flexDirection: 'row' },
  optionsPane: { flexGrow: 0, width: OPTIONS_PANE_WIDTH },
});
