import { useEffect, useEffectEvent } from 'react';

import { useOverlay } from '../../component/overlay/OverlayProvider';
import { selectDraft } from '../../redux/draft/draftSelectors';
import { draftDiscarded } from '../../redux/draft/draftSlice';
import { useAppStore } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import type { Draft } from '../../utils/model/draft';
import { useAppNavigation } from '../navigation/routes';

/**
 * At launch, offers the form that was open when the system ended the app. It asks in a dialog because only one
 * draft is stored: editing any other form would replace it. Dismissing the dialog resumes the form.
 */
export function useDraftOffer(): void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const overlay = useOverlay();

  function resumeDraft(draft: Draft): void {
    const { ownerId } = draft;
    navigation.navigate('Workbench', { ownerId });
    if (draft.kind === 'field') {
      navigation.navigate('FieldEditor', {
        ownerId,
        fieldId: draft.fieldId ?? undefined,
        isDraftResumed: true,
      });
      return;
    }
    navigation.navigate('References', { projectId: ownerId });
    navigation.navigate('ReferenceEditor', {
      projectId: ownerId,
      referenceId: draft.referenceId ?? undefined,
      isDraftResumed: true,
    });
  }

  const offerDraft = useEffectEvent(async () => {
    const draft = selectDraft(store.getState());
    if (!draft || !navigation.isFocused()) return;
    const subject = draft.form.name.trim() || `a ${draft.kind}`;
    const ownerName = selectOwnerName(store.getState(), draft.ownerId);
    const isDiscarded = await overlay.confirmAction({
      title: `Unsaved ${draft.kind}`,
      message: `You were editing ${subject} in ${ownerName} when the app closed.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Continue editing',
      isCancelPreferred: true,
    });
    if (isDiscarded) store.dispatch(draftDiscarded());
    else resumeDraft(draft);
  });

  useEffect(() => {
    void offerDraft();
  }, []);
}
