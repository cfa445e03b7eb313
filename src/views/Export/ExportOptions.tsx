import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectField } from '../../component/inputs/SelectField';
import { Notice } from '../../component/Notice';
import { SPACING } from '../../component/theme/tokens';
import { useFontScale } from '../../component/theme/useFontScale';
import { useAppSelector } from '../../redux/hooks';
import { selectProjectVersions } from '../../redux/versions/versionSelectors';
import {
  EXPORT_FORMATS,
  EXPORT_KINDS,
  type ExportCategory,
  type ExportKind,
} from '../../utils/exporters/exportFormats';
import type { ExportNotice } from '../../utils/exporters/prepareExport';
import { FILE_TYPES } from '../../utils/files/generatedFile';
import { useVersionOptions } from '../Versions/useVersionOptions';

/** `versionId` is `null` for the project's current state. */
export type ExportSelection = { kind: ExportKind; versionId: string | null };

type ExportOptionsProps = {
  projectId: string;
  selection: ExportSelection;
  notice: ExportNotice | null;
  onChange: (selection: ExportSelection) => void;
};

// The inputs share a row on a 320-point screen. They wrap with large text and in the landscape side pane.
const FORMAT_INPUT_WIDTH = 170;
const TARGET_INPUT_WIDTH = 110;

const CATEGORY_TITLES: Record<ExportCategory, string> = { code: 'Code', document: 'Documents' };

const FORMAT_OPTIONS = EXPORT_KINDS.map((kind) => ({
  value: kind,
  label: FILE_TYPES[kind].label,
  description: EXPORT_FORMATS[kind].purpose,
  groupTitle: CATEGORY_TITLES[EXPORT_FORMATS[kind].category],
}));

/** No version has an empty id. */
const CURRENT_OPTION = { value: '', label: 'Current', description: 'The layout as it is now' };

export function ExportOptions({ projectId, selection, notice, onChange }: ExportOptionsProps): ReactNode {
  const fontScale = useFontScale();
  const versions = useAppSelector((state) => selectProjectVersions(state, projectId));
  const versionOptions = useVersionOptions(versions);
  return (
    <View style={styles.options}>
      <View style={styles.inputs}>
        <View style={[styles.formatInput, { flexBasis: FORMAT_INPUT_WIDTH * fontScale }]}>
          <SelectField
            label="Format"
            options={FORMAT_OPTIONS}
            value={selection.kind}
            onChange={(kind) => onChange({ ...selection, kind })}
          />
        </View>
        <View style={[styles.targetInput, { flexBasis: TARGET_INPUT_WIDTH * fontScale }]}>
          <SelectField
            label="Target"
            options={[CURRENT_OPTION, ...versionOptions]}
            value={selection.versionId ?? CURRENT_OPTION.value}
            onChange={(versionId) => onChange({ ...selection, versionId: versionId || null })}
          />
        </View>
      </View>
      {notice && <Notice tone="warning" {...notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  formatInput: { flexGrow: 1, flexShrink: 1 },
  targetInput: { flexGrow: 2, flexShrink: 1 },
});
