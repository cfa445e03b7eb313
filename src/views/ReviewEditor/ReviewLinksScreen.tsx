import xor from 'lodash/xor';
import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { ReferenceStatusBadge } from '../../component/evidence/ReferenceStatusBadge';
import { CheckboxRow } from '../../component/inputs/Checkbox';
import { BottomBar } from '../../component/layout/BottomBar';
import { List } from '../../component/layout/List';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProjectReferences } from '../../redux/references/referenceSelectors';
import { selectReview } from '../../redux/reviews/reviewSelectors';
import { editReview } from '../../redux/reviews/reviewThunks';
import { REFERENCE_STATUS_LABELS } from '../../utils/model/reference';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useGoBack } from '../shared/useGoBack';
import { RawValueText } from './RawValueText';

export function ReviewLinksScreen({ navigation, route }: RouteProps<'ReviewLinks'>): ReactNode {
  const { projectId, reviewId } = route.params;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const review = useAppSelector((state) => selectReview(state, reviewId));
  const references = useAppSelector((state) => selectProjectReferences(state, projectId));
  const linkedIds = review?.referenceIds ?? [];
  return (
    <AppScreen
      title="Linked references"
      subtitle={review?.title}
      footer={
        references.length > 0 && (
          <BottomBar>
            <Button label="Done" isExpanded onPress={goBack} />
          </BottomBar>
        )
      }
    >
      {references.length === 0 ? (
        <EmptyState
          icon="link-variant"
          title="No references to link"
          message="A reference is a known value with what each field should read. Add one, then link it as evidence."
        >
          <Button
            label="Add reference"
            onPress={() => navigation.navigate('ReferenceEditor', { projectId })}
          />
        </EmptyState>
      ) : (
        <List
          items={references}
          getKey={(reference) => reference.id}
          renderItem={(reference) => (
            <CheckboxRow
              title={reference.name}
              accessibilityHint={REFERENCE_STATUS_LABELS[reference.lastStatus]}
              trailing={<ReferenceStatusBadge status={reference.lastStatus} />}
              isChecked={linkedIds.includes(reference.id)}
              onChange={() =>
                dispatch(editReview(reviewId, { referenceIds: xor(linkedIds, [reference.id]) }))
              }
            >
              <RawValueText reference={reference} />
            </CheckboxRow>
          )}
        />
      )}
    </AppScreen>
  );
}
