import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { IconButton } from '../../component/IconButton';
import { BottomBar } from '../../component/layout/BottomBar';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { Notice } from '../../component/Notice';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { MAX_FIELD_COUNT } from '../../utils/model/limits';
import { formatCount } from '../../utils/text/formatCount';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { FieldInputs } from './FieldInputs';
import { FieldPreview } from './FieldPreview';
import { useFieldEditor } from './useFieldEditor';

export function FieldEditorScreen({ route }: RouteProps<'FieldEditor'>): ReactNode {
  const ownerName = useAppSelector((state) => selectOwnerName(state, route.params.ownerId));
  const editor = useFieldEditor(route.params);
  const { isNew, layout, field, diagnostics, blockingError } = editor;
  const saveLabel =
    diagnostics.length === 0 || blockingError
      ? 'Save'
      : `Save with ${formatCount(diagnostics.length, 'error')}`;

  return (
    <AppScreen
      title={isNew ? 'New field' : 'Edit field'}
      subtitle={ownerName}
      backIcon="close"
      actions={
        !isNew && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel="Delete field"
            onPress={editor.deleteAndClose}
          />
        )
      }
      footer={
        <BottomBar>
          {isNew && (
            <Button label="Save & add next" variant="secondary" isExpanded onPress={editor.saveAndAddNext} />
          )}
          <Button label={saveLabel} isExpanded onPress={editor.saveAndClose} />
        </BottomBar>
      }
    >
      <ScrollContent>
        {isNew && layout.fields.length >= MAX_FIELD_COUNT && (
          <Notice
            tone="error"
            title="This layout is full"
            message={`It holds at most ${MAX_FIELD_COUNT} fields. Delete one first.`}
          />
        )}
        <FieldPreview layout={layout} field={field} />
        <FieldInputs editor={editor} />
      </ScrollContent>
    </AppScreen>
  );
}
