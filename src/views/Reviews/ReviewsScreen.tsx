import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { BottomBar } from '../../component/layout/BottomBar';
import { List } from '../../component/layout/List';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import { selectProjectReviews } from '../../redux/reviews/reviewSelectors';
import { createReview } from '../../redux/reviews/reviewThunks';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { ReviewCard } from './ReviewCard';

export function ReviewsScreen({ navigation, route }: RouteProps<'Reviews'>): ReactNode {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const overlay = useOverlay();
  const projectName = useAppSelector((state) => selectOwnerName(state, projectId));
  const reviews = useAppSelector((state) => selectProjectReviews(state, projectId));

  const openReview = (reviewId: string): void => navigation.navigate('ReviewEditor', { projectId, reviewId });

  async function addReview(): Promise<void> {
    const title = await overlay.promptName({
      title: 'New review',
      initialName: 'Design review',
      confirmLabel: 'Create',
    });
    if (title) openReview(dispatch(createReview(projectId, title)));
  }

  const addButton = <Button label="New review" onPress={() => void addReview()} />;
  return (
    <AppScreen
      title="Reviews"
      subtitle={projectName}
      footer={reviews.length > 0 && <BottomBar variant="panel">{addButton}</BottomBar>}
    >
      {reviews.length === 0 ? (
        <EmptyState
          icon="clipboard-check-outline"
          title="No reviews yet"
          message="Keep design decisions, a checklist and the references that support them."
        >
          {addButton}
        </EmptyState>
      ) : (
        <List
          variant="spaced"
          items={reviews}
          getKey={(review) => review.id}
          renderItem={(review) => <ReviewCard review={review} onPress={() => openReview(review.id)} />}
        />
      )}
    </AppScreen>
  );
}
