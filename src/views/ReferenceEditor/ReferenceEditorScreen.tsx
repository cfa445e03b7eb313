import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import type { ScreenHeaderProps } from '../../component/layout/ScreenHeader';
import { useAppSelector } from '../../redux/hooks';
import { selectLayout, selectOwnerName } from '../../redux/layout/layoutSelectors';
import { getCheckableFields } from '../../utils/references/expectedValues';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { ReferenceFormView } from './ReferenceFormView';

export function ReferenceEditorScreen({
  navigation,
  route: { params },
}: RouteProps<'ReferenceEditor'>): ReactNode {
  const { projectId, referenceId } = params;
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const layout = useAppSelector((state) => selectLayout(state, projectId));
  const headerProps: ScreenHeaderProps = {
    title: referenceId ? 'Edit reference' : 'New reference',
    subtitle: projectName,
    backIcon: 'close',
  };

  if (getCheckableFields(layout).length > 0) {
    return <ReferenceFormView params={params} layout={layout} headerProps={headerProps} />;
  }
  return (
    <AppScreen {...headerProps}>
      <EmptyState
        icon="view-week-outline"
        title="No fields to check"
        message="A reference records what each field should read, so the layout needs a field first."
      >
        <Button
          label="Add field"
          onPress={() => navigation.navigate('FieldEditor', { ownerId: projectId })}
        />
      </EmptyState>
    </AppScreen>
  );
}
