import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../component/Button';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Notice } from '../../component/Notice';
import { SPACING } from '../../component/theme/tokens';
import type { Diagnostic } from '../../utils/layout/diagnostics/diagnostic';
import { formatCount } from '../../utils/text/formatCount';
import { useAppNavigation } from '../navigation/routes';

type RefusedExportProps = { projectId: string; errors: Diagnostic[]; isVersion: boolean };

const MAX_LISTED_ERROR_COUNT = 10;

export function RefusedExport({ projectId, errors, isVersion }: RefusedExportProps): ReactNode {
  const navigation = useAppNavigation();
  const errorCountText = formatCount(errors.length, 'error');
  const unlistedCount = errors.length - MAX_LISTED_ERROR_COUNT;
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      {isVersion ? (
        <Notice
          tone="error"
          title={`This version has ${errorCountText}`}
          message="Its code would be wrong. Choose another target, or export it as a document."
        />
      ) : (
        <Notice
          tone="error"
          title={`Fix ${errorCountText} to export code`}
          message="The generated code would be wrong. You can still export a document."
        >
          <Button
            label="Open Diagnostics"
            size="small"
            onPress={() => navigation.navigate('Diagnostics', { ownerId: projectId })}
          />
        </Notice>
      )}
      <RowGroup>
        {errors.slice(0, MAX_LISTED_ERROR_COUNT).map(({ title, message }, index) => (
          <ListRow key={index} title={title} subtitle={message} />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={formatCount(unlistedCount, 'more error')} titleColor="textMuted" />
        )}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: SPACING.md },
});
