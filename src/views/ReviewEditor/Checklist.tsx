import { useEffect, useState, type ReactNode } from 'react';

import { Icon } from '../../component/Icon';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch } from '../../redux/hooks';
import { addChecklistItem, removeChecklistItems } from '../../redux/reviews/reviewThunks';
import { isBlankItem, type ChecklistItem } from '../../utils/model/review';
import { useAppNavigation } from '../navigation/routes';
import { ChecklistProgress } from '../Reviews/ChecklistProgress';
import { useShowError } from '../shared/useShowError';
import { ChecklistItemInput, ChecklistItemRow } from './ChecklistItemRow';

export function Checklist({
  reviewId,
  checklist,
}: {
  reviewId: string;
  checklist: ChecklistItem[];
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const showError = useShowError();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(removeChecklistItems(reviewId, isBlankItem))),
    [dispatch, navigation, reviewId],
  );

  function finishEditing(): void {
    dispatch(removeChecklistItems(reviewId, isBlankItem));
    setEditedIndex(null);
  }

  function addItem(): void {
    finishEditing();
    try {
      setEditedIndex(dispatch(addChecklistItem(reviewId)));
    } catch (error) {
      showError(error, 'Couldn’t add an item.');
    }
  }

  async function removeItem(item: ChecklistItem): Promise<void> {
    const isConfirmed =
      isBlankItem(item) ||
      (await overlay.confirmAction({
        title: 'Remove this item?',
        message: item.text,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    setEditedIndex(null);
    dispatch(removeChecklistItems(reviewId, (_item, index) => index === editedIndex));
  }

  return (
    <Section title="Checklist">
      <ChecklistProgress checklist={checklist} />
      <RowGroup>
        {checklist.map((item, index) =>
          index === editedIndex ? (
            <ChecklistItemInput
              key={index}
              reviewId={reviewId}
              item={item}
              index={index}
              onSubmit={index === checklist.length - 1 && !isBlankItem(item) ? addItem : finishEditing}
              onRemove={() => void removeItem(item)}
              onDone={finishEditing}
            />
          ) : (
            <ChecklistItemRow
              key={index}
              reviewId={reviewId}
              item={item}
              index={index}
              onEdit={setEditedIndex}
            />
          ),
        )}
        <ListRow title="Add item" leading={<Icon name="plus" size={20} />} onPress={addItem} />
      </RowGroup>
    </Section>
  );
}
