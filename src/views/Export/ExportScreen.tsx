import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  const insets = useSafeAreaInsets();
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

  // A footer would leave a phone in landscape with a few lines of preview, so its buttons move to the header.
  const buttonSize = isLandscape ? 'small' : 'regular';
  const buttons = exported && (
    <>
      <Button
        label="Share"
        variant="secondary"
        size={buttonSize}
        onPress={() => sendFile(exported.file, 'share')}
      />
      <Button
        label="Save to Saved Files"
        size={buttonSize}
        isExpanded={!isLandscape}
        isBusy={pendingAction === 'save'}
        onPress={() => saveFile(exported.file, projectId)}
      />
    </>
  );
  const footer = buttons && !isLandscape && <BottomBar>{buttons}</BottomBar>;
  const paddingBottom = Math.max(SPACING.md, footer ? 0 : insets.bottom);

  return (
    <AppScreen
      title="Export"
      subtitle={projectName}
      isFullWidth={isLandscape}
      actions={
        exported && (
          <>
            <IconButton
              icon="folder-download-outline"
              accessibilityLabel="Save to a folder"
              onPress={() => sendFile(exported.file, 'picker')}
            />
            {isLandscape && <View style={styles.headerButtons}>{buttons}</View>}
          </>
        )
      }
      footer={footer}
    >
      <View style={[styles.content, isLandscape && styles.panes, { paddingBottom }]}>
        {isLandscape ? <ScrollView style={styles.optionsPane}>{options}</ScrollView> : options}
        {exported && <FilePreview file={exported.file} sizeBytes={exported.sizeBytes} onCopy={copyText} />}
        {result?.status === 'refused' && (
          <RefusedExport
            projectId={projectId}
            errors={result.errors}
            isVersion={selection.versionId !== null}
            onSelectDocument={() => setSelection({ ...selection, kind: 'markdown' })}
          />
        )}
      </View>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  headerButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  panes: { flexDirection: 'row' },
  optionsPane: { flexGrow: 0, width: OPTIONS_PANE_WIDTH },
});
