import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Card, Divider } from '../../component/layout/Card';
import { Columns } from '../../component/layout/Columns';
import { SPACING } from '../../component/theme/tokens';
import type { ParsedBackup } from '../../utils/backup/parseBackup';
import { formatInteger } from '../../utils/text/formatCount';

function Statistic({ value, label }: { value: number; label: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="title" style={styles.centeredText}>
        {formatInteger(value)}
      </AppText>
      <AppText variant="small" color="textMuted" style={styles.centeredText}>
        {label}
      </AppText>
    </View>
  );
}

export function BackupSummary({ backup }: { backup: ParsedBackup }): ReactNode {
  const { projectCount, templateCount, schemaVersion, exportedAt } = backup;
  return (
    <Card style={styles.card}>
      <Columns>
        <Statistic value={projectCount} label={projectCount === 1 ? 'Project' : 'Projects'} />
        <Statistic value={templateCount} label={templateCount === 1 ? 'Template' : 'Templates'} />
        <Statistic value={schemaVersion} label="Schema version" />
      </Columns>
      <Divider />
      <AppText variant="small" color="textMuted" style={styles.centeredText}>
        Backed up {format(exportedAt, 'MMM d, yyyy, HH:mm')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: 10 },
  centeredText: { textAlign: 'center' },
});
