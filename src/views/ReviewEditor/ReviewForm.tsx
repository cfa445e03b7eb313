import { useState, type ReactNode } from 'react';

import { TextField } from '../../component/inputs/TextField';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLinkedReferences } from '../../redux/reviews/reviewSelectors';
import { editReview } from '../../redux/reviews/reviewThunks';
import { MAX_NAME_LENGTH, MAX_REVIEW_NOTES_LENGTH } from '../../utils/model/limits';
import type { ReviewRecord } from '../../utils/model/review';
import { parseName } from '../../utils/text/names';
import { Checklist } from './Checklist';
import { LinkedReferences } from './LinkedReferences';

/** Every keystroke goes to the store, so leaving the app saves text that is still being typed. */
export function ReviewForm({ review }: { review: ReviewRecord }): ReactNode {
  const dispatch = useAppDispatch();
  const references = useAppSelector((state) => selectLinkedReferences(state, review));
  // A stored title cannot be blank. While the input is, the review keeps the title that it was opened with.
  const [initialTitle] = useState(review.title);
  const [titleText, setTitleText] = useState(review.title);
  const isTitleValid = parseName(titleText).status === 'valid';

  function changeTitle(text: string): void {
    setTitleText(text);
    const parsed = parseName(text);
    dispatch(editReview(review.id, { title: parsed.status === 'valid' ? parsed.value : initialTitle }));
  }

  return (
    <ScrollContent>
      <TextField
        label="Title"
        value={titleText}
        onChangeText={changeTitle}
        error={isTitleValid ? null : `Enter a title, or it stays “${initialTitle}”.`}
        maxLength={MAX_NAME_LENGTH}
        hasCounter
      />
      <TextField
        label="Decision notes"
        placeholder="What was decided, and why"
        multiline
        isTall
        value={review.decisions}
        onChangeText={(decisions) => dispatch(editReview(review.id, { decisions }))}
        maxLength={MAX_REVIEW_NOTES_LENGTH}
      />
      <Checklist reviewId={review.id} checklist={review.checklist} />
      <LinkedReferences projectId={review.projectId} reviewId={review.id} references={references} />
    </ScrollContent>
  );
}
