import { useCallback, useEffect, useRef } from 'react';

import { draftDiscarded, draftSaved } from '../../redux/draft/draftSlice';
import { useAppDispatch } from '../../redux/hooks';
import type { Draft } from '../../utils/model/draft';
import { useFormGuard } from './useFormGuard';
import { useGoBack } from './useGoBack';

/**
 * Keeps a changed form in the workspace and asks before it is left. `draft` is memoized, and `null` while the
 * form is unchanged. Returns a function to call after saving, which discards the draft and closes the form.
 *
 * Unmounting keeps the draft, because Android unmounts every screen when it destroys the activity.
 */
export function useFormDraft(draft: Draft | null): () => void {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  // Opening a form must not discard the draft of another one.
  const hasStoredDraftRef = useRef(false);

  const discardDraft = useCallback(() => {
    if (hasStoredDraftRef.current) dispatch(draftDiscarded());
    hasStoredDraftRef.current = false;
  }, [dispatch]);

  useEffect(() => {
    if (!draft) return discardDraft();
    hasStoredDraftRef.current = true;
    dispatch(draftSaved({ draft }));
  }, [discardDraft, dispatch, draft]);

  const allowExit = useFormGuard(draft !== null, discardDraft);

  return function closeForm() {
    discardDraft();
    allowExit();
    goBack();
  };
}
