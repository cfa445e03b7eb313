import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLayout } from '../../redux/layout/layoutSelectors';
import { setRegisterValue } from '../../redux/layout/valueThunks';
import { referenceDeleted } from '../../redux/references/referencesSlice';
import { updateExpectedValues } from '../../redux/references/referenceThunks';
import { selectProjectReviews } from '../../redux/reviews/reviewSelectors';
import type { ReferenceInput } from '../../utils/model/reference';
import { findOverwrittenFieldNames } from '../../utils/references/expectedValues';
import { formatCount } from '../../utils/text/formatCount';
import { formatList } from '../../utils/text/formatList';
import { useAppNavigation } from '../navigation/routes';
import { ReferenceSheet, type ReferenceAction } from './ReferenceSheet';

const MAX_LISTED_FIELD_COUNT = 4;

type ReferenceActions = Record<
  'openReference' | 'acceptDecode',
  (reference: ReferenceInput) => Promise<void>
>;

export function useReferenceActions(projectId: string): ReferenceActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overlay = useOverlay();
  const showToast = useShowToast();
  const layout = useAppSelector((state) => selectLayout(state, projectId));
  const reviews = useAppSelector((state) => selectProjectReviews(state, projectId));

  async function deleteReference({ id, name }: ReferenceInput): Promise<void> {
    const reviewCount = reviews.filter((review) => review.referenceIds.includes(id)).length;
    const unlinkMessage =
      reviewCount > 0 ? ` It will be unlinked from ${formatCount(reviewCount, 'review')}.` : '';
    const isConfirmed = await overlay.confirmAction({
      title: `Delete “${name}”?`,
      message: `Its raw value and expected values will be lost.${unlinkMessage}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(referenceDeleted({ projectId, referenceId: id }));
  }

  async function openReference(reference: ReferenceInput): Promise<void> {
    const action = await overlay.showSheet<ReferenceAction>((close) => (
      <ReferenceSheet reference={reference} layout={layout} onSelect={close} />
    ));
    switch (action) {
      case 'load':
        dispatch(setRegisterValue(projectId, BigInt(reference.rawValue)));
        return navigation.popTo('Workbench', { ownerId: projectId });
      case 'edit':
        return navigation.navigate('ReferenceEditor', { projectId, referenceId: reference.id });
      case 'delete':
        return deleteReference(reference);
    }
  }

  async function acceptDecode(reference: ReferenceInput): Promise<void> {
    const fieldNames = findOverwrittenFieldNames(reference, layout);
    const fieldList =
      fieldNames.length > MAX_LISTED_FIELD_COUNT
        ? formatCount(fieldNames.length, 'field')
        : formatList(fieldNames);
    const isConfirmed =
      fieldNames.length === 0 ||
      (await overlay.confirmAction({
        title: 'Update expected values?',
        message: `“${reference.name}” will expect what the layout decodes now. What it expected of ${fieldList} will be lost.`,
        confirmLabel: 'Update',
      }));
    if (!isConfirmed) return;
    dispatch(updateExpectedValues(reference.id));
    showToast({ message: 'Expected values updated' });
  }

  return { openReference, acceptDecode };
}
