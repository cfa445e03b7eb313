import type { ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { BitCanvas } from '../../component/BitCanvas/BitCanvas';
import { Button } from '../../component/Button';
import { BottomBar } from '../../component/layout/BottomBar';
import { List } from '../../component/layout/List';
import { useAppDispatch } from '../../redux/hooks';
import { selectTemplate } from '../../redux/templates/templateSelectors';
import { duplicateTemplate } from '../../redux/templates/templateThunks';
import { describeLayout } from '../../utils/layout/describeLayout';
import { sortFields } from '../../utils/layout/sortFields';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useFocusedSelector } from '../shared/useFocusedSelector';
import { FieldDefinitionRow } from './FieldDefinitionRow';

export function TemplatePreviewScreen({ navigation, route }: RouteProps<'TemplatePreview'>): ReactNode {
  const { templateId } = route.params;
  const dispatch = useAppDispatch();
  const template = useFocusedSelector((state) => selectTemplate(state, templateId));
  if (!template) return null;
  const { name, description, builtIn, currentValue, fields } = template;

  function editTemplate(): void {
    // A double tap must not make two copies.
    if (!navigation.isFocused()) return;
    if (builtIn) navigation.replace('Workbench', { ownerId: dispatch(duplicateTemplate(templateId)) });
    else navigation.navigate('Workbench', { ownerId: templateId });
  }

  return (
    <AppScreen
      title={name}
      subtitle={`${builtIn ? 'Recipe' : 'Template'} · ${describeLayout(template)}`}
      footer={
        <BottomBar>
          <Button
            label={builtIn ? 'Duplicate to edit' : 'Edit'}
            variant="secondary"
            isExpanded
            onPress={editTemplate}
          />
          <Button
            label="Create project"
            isExpanded
            onPress={() => navigation.navigate('NewProject', { templateId })}
          />
        </BottomBar>
      }
    >
      <List
        items={sortFields(fields)}
        getKey={(field) => field.id}
        renderItem={(field) => <FieldDefinitionRow field={field} />}
        header={
          <>
            {description !== '' && <AppText color="textMuted">{description}</AppText>}
            <BitCanvas accessibilityLabel={name} layout={template} registerValue={BigInt(currentValue)} />
          </>
        }
      />
    </AppScreen>
  );
}
