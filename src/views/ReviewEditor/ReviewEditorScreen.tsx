import type { ReactNode } from 'react';

import { IconButton } from '../../component/IconButton';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { selectReview } from '../../redux/reviews/reviewSelectors';
import { reviewDeleted } from '../../redux/reviews/reviewsSlice';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { SaveStatusText } from '../shared/SaveStatusText';
import { ReviewForm } from './ReviewForm';

export function ReviewEditorScreen({ navigation, route }: RouteProps<'ReviewEditor'>): ReactNode {
  const { projectId, reviewId } = route.params;
  const dispatch = useAppDispatch();
  const overlay = useOverlay();
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const review = useAppSelector((state) => selectReview(state, reviewId));

  async function confirmDelete(title: string): Promise<void> {
    const isConfirmed = await overlay.confirmAction({
      title: `Delete “${title}”?`,
      message: 'Its decision notes and checklist will be lost. Linked references are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    dispatch(reviewDeleted({ reviewId }));
  }

  return (
    <AppScreen
      title="Review"
      subtitle={
        <>
          <SaveStatusText /> · {projectName}
        </>
      }
      actions={
        review && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel="Delete review"
            onPress={() => void confirmDelete(review.title)}
          />
        )
      }
    >
      {review && <ReviewForm review={review} />}
    </AppScreen>
  );
}
