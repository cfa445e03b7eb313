import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PickedFile } from '../../api/filePicker';
import type { BitRange } from '../../utils/bits/bitRange';

/** Parameters must be JSON-serializable, so values travel as hex strings. */
export type RouteParams = {
  Library: undefined;
  NewProject: { templateId: string } | undefined;
  TemplatePreview: { templateId: string };

  Workbench: { ownerId: string };
  FieldEditor: { ownerId: string; fieldId?: string; bitRange?: BitRange; isDraftResumed?: boolean };
  Diagnostics: { ownerId: string };
  Inspector: { ownerId: string };
  Settings: { ownerId: string; isDraftResumed?: boolean };

  References: { projectId: string };
  ReferenceEditor: { projectId: string; referenceId?: string; rawValue?: string; isDraftResumed?: boolean };
  Versions: { projectId: string };
  VersionComparison: { projectId: string; versionId: string };
  Merge: { projectId: string };
  MergeFields: { projectId: string; sourceProjectId: string };
  Reviews: { projectId: string };
  ReviewEditor: { projectId: string; reviewId: string };
  ReviewLinks: { projectId: string; reviewId: string };

  Trace: { projectId: string };
  SkippedLines: { projectId: string };

  Export: { projectId: string; versionId?: string };
  SavedFiles: undefined;
  SavedFilePreview: { savedFileId: string };

  Backups: undefined;
  ImportBackup: { savedFileId: string } | { pickedFile: PickedFile };

  ImportRegisters: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
