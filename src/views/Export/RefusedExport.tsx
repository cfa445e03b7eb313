import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../component/Button';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Notice } from '../../component/Notice';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../redux/hooks';
import { selectFields } from '../../redux/layout/layoutSelectors';
import type { Diagnostic } from '../../utils/layout/diagnostics/diagnostic';
import { formatCount } from '../../utils/text/formatCount';
import { DiagnosticRow } from '../Diagnostics/DiagnosticRow';
import { useAppNavigation } from '../navigation/routes';

type RefusedExportProps = {
  projectId: string;
  errors: Diagnostic[];
  isVersion: boolean;
  onSelectDocument: () => void;
};

const MAX_LISTED_ERROR_COUNT = 10;

export function RefusedExport({
  projectId,
  errors,
  isVersion,
  onSelectDocument,
}: RefusedExportProps): ReactNode {
  const navigation = useAppNavigation();
  const fields = useAppSelector((state) => selectFields(state, projectId));
  const errorCountText = formatCount(errors.length, 'error');
  const unlistedCount = errors.length - MAX_LISTED_ERROR_COUNT;
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <Notice
        tone="error"
        title={isVersion ? `This version has ${errorCountText}` : `Fix ${errorCountText} to export code`}
        message="The generated code would be wrong. You can still export a document."
      >
        {!isVersion && (
          <Button
            label="Open Diagnostics"
            size="small"
            onPress={() => navigation.navigate('Diagnostics', { ownerId: projectId })}
          />
        )}
        <Button label="Use Markdown" variant="secondary" size="small" onPress={onSelectDocument} />
      </Notice>
      <RowGroup>
        {errors.slice(0, MAX_LISTED_ERROR_COUNT).map((error, index) => (
          <DiagnosticRow
            key={index}
            diagnostic={error}
            // A version's fields cannot be edited.
            fields={isVersion ? [] : fields}
            onEditField={(field) =>
              navigation.navigate('FieldEditor', { ownerId: projectId, fieldId: field.id })
            }
          />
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
