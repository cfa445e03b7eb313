import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../component/Badge';
import { Icon, type IconName } from '../../component/Icon';
import { IconButton } from '../../component/IconButton';
import { ListRow } from '../../component/layout/ListRow';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { RADIUS } from '../../component/theme/tokens';
import { FILE_TYPES } from '../../utils/files/generatedFile';
import type { SavedFile, SavedFileKind } from '../../utils/model/savedFile';
import { formatByteSize } from '../../utils/text/byteSize';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';

type SavedFileRowProps = {
  savedFile: SavedFile;
  isMissing: boolean;
  onOpen: () => void;
  onShowMenu: () => void;
};

const FILE_ICONS: Record<SavedFileKind, IconName> = {
  c_header: 'language-c',
  c_test: 'test-tube',
  rust: 'language-rust',
  python: 'language-python',
  svd: 'chip',
  annotations: 'format-list-text',
  markdown: 'language-markdown-outline',
  csv: 'table',
  svg: 'image-outline',
  reference_report: 'check-decagram-outline',
  handoff: 'file-document-outline',
  trace_csv: 'chart-timeline-variant',
  backup: 'archive-outline',
};

export function SavedFileRow({ savedFile, isMissing, onOpen, onShowMenu }: SavedFileRowProps): ReactNode {
  const styles = useStyles();
  const { name, kind, sizeBytes, createdAt } = savedFile;
  // No-break spaces let the subtitle wrap only between its parts.
  const details = [FILE_TYPES[kind].label, formatByteSize(sizeBytes), formatRelativeTime(createdAt)].map(
    (detail) => detail.replace(/ /g, '\u00A0'),
  );
  return (
    <ListRow
      title={name}
      subtitle={details.join(' · ')}
      leading={
        <View style={styles.iconTile}>
          <Icon name={FILE_ICONS[kind]} />
        </View>
      }
      action={
        <IconButton
          icon="dots-horizontal"
          color="textMuted"
          accessibilityLabel={`Actions for ${name}`}
          onPress={onShowMenu}
        />
      }
      onPress={onOpen}
    >
      {isMissing && (
        <View style={styles.status}>
          <Badge label="Missing" tone="warning" icon="alert" />
        </View>
      )}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  status: { flexDirection: 'row', marginTop: 2 },
}));
