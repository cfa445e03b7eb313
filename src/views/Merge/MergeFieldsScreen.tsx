import omit from 'lodash/omit';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { InlineError } from '../../component/inputs/InlineError';
import { BottomBar } from '../../component/layout/BottomBar';
import { RowGroup } from '../../component/layout/Card';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectFields, selectLayout, selectOwnerName } from '../../redux/layout/layoutSelectors';
import { mergeFields } from '../../redux/versions/mergeFields';
import { createUniqueFieldName } from '../../utils/layout/createField';
import { sortFields } from '../../utils/layout/sortFields';
import { findConflicts, planMerge } from '../../utils/merge/planMerge';
import { formatCount } from '../../utils/text/formatCount';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useFormGuard } from '../shared/useFormGuard';
import { useShowError } from '../shared/useShowError';
import { MergeFieldRow } from './MergeFieldRow';
import { MergePreview } from './MergePreview';

/** The second step of a merge: selecting fields and resolving their conflicts. */
export function MergeFieldsScreen({ navigation, route }: RouteProps<'MergeFields'>): ReactNode {
  const { projectId, sourceProjectId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const sourceName = useAppSelector((state) => selectOwnerName(state, sourceProjectId));
  const sourceFields = sortFields(useAppSelector((state) => selectFields(state, sourceProjectId)));
  // Held in state: during the exit animation, the merged fields would conflict with their own copies.
  const [target] = useState(useAppSelector((state) => selectLayout(state, projectId)));
  // Has an entry for each selected field id.
  const [newNames, setNewNames] = useState<Record<string, string | null>>({});
  const allowExit = useFormGuard(Object.values(newNames).some((newName) => newName !== null));

  const selectField = useCallback(
    (fieldId: string, newName: string | null) =>
      setNewNames((current) => ({ ...current, [fieldId]: newName })),
    [],
  );
  const deselectField = useCallback(
    (fieldId: string) => setNewNames((current) => omit(current, fieldId)),
    [],
  );

  const selections = sourceFields
    .filter((field) => field.id in newNames)
    .map((field) => ({ field, newName: newNames[field.id] ?? null }));
  const { items, addedFields } = planMerge(target, selections);
  const invalidField = sourceFields.find((field) => items.get(field.id)?.nameError);
  const skippedCount = selections.length - addedFields.length;
  const summary =
    formatCount(addedFields.length, 'field') + (skippedCount > 0 ? ` · ${skippedCount} skipped` : '');
  const isAllSelected = selections.length === sourceFields.length;
  const usedNames = new Set([...target.fields, ...sourceFields].map((field) => field.name));

  function toggleAllFields(): void {
    const defaultNames = Object.fromEntries(sourceFields.map((field) => [field.id, null]));
    setNewNames(isAllSelected ? {} : { ...defaultNames, ...newNames });
  }

  function submitMerge(): void {
    try {
      dispatch(mergeFields(projectId, selections));
    } catch (error) {
      return showError(error, 'Couldn’t merge these fields. Nothing was changed.');
    }
    showToast({ message: `Merged ${summary}` });
    allowExit();
    navigation.popTo('Workbench', { ownerId: projectId });
  }

  return (
    <AppScreen
      title="Merge fields"
      subtitle={`From ${sourceName}`}
      footer={
        <BottomBar variant="panel">
          <InlineError
            message={
              invalidField && `New name for ${invalidField.name}: ${items.get(invalidField.id)?.nameError}`
            }
          />
          <Button
            label={selections.length === 0 ? 'Select fields to merge' : `Merge ${summary}`}
            isDisabled={addedFields.length === 0 || invalidField !== undefined}
            onPress={submitMerge}
          />
        </BottomBar>
      }
    >
      <ScrollContent>
        <MergePreview target={target} addedFields={addedFields} />
        <View style={styles.listHeader}>
          <AppText variant="label" color="textMuted" style={styles.selectionCount}>
            {selections.length} of {sourceFields.length} selected
          </AppText>
          <Button
            label={isAllSelected ? 'Select none' : 'Select all'}
            variant="secondary"
            size="small"
            onPress={toggleAllFields}
          />
        </View>
        <RowGroup>
          {sourceFields.map((field) => (
            <MergeFieldRow
              key={field.id}
              field={field}
              item={items.get(field.id)}
              hasTargetConflict={findConflicts(field, target).length > 0}
              newName={newNames[field.id] ?? null}
              suggestedName={createUniqueFieldName(field.name, usedNames)}
              onSelect={selectField}
              onDeselect={deselectField}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  selectionCount: { flex: 1 },
});
