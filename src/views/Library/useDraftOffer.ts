import { useEffect, useEffectEvent } from 'react';

import { useOverlay } from '../../component/overlay/OverlayProvider';
import { selectDraft } from '../../redux/draft/draftSelectors';
import { draftDiscarded } from '../../redux/draft/draftSlice';
import { useAppStore } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import type { Draft } from '../../utils/model/draft';
import { useAppNavigation } from '../navigation/routes';

function describeSubject({ kind, form }: Draft): string {
  return kind === 'settings' ? 'the settings' : form.name.trim() || `a ${kind}`;
}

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
    switch (draft.kind) {
      case 'field':
        return navigation.navigate('FieldEditor', {
          ownerId,
          fieldId: draft.fieldId ?? undefined,
          isDraftResumed: true,
        });
      case 'reference':
        navigation.navigate('References', { projectId: ownerId });
        return navigation.navigate('ReferenceEditor', {
          projectId: ownerId,
          referenceId: draft.referenceId ?? undefined,
          isDraftResumed: true,
        });
      case 'settings':
        return navigation.navigate('Settings', { ownerId, isDraftResumed: true });
    }
  }

  const offerDraft = useEffectEvent(async () => {
    const draft = selectDraft(store.getState());
    if (!draft || !navigation.isFocused()) return;
    const ownerName = selectOwnerName(store.getState(), draft.ownerId);
    const isDiscarded = await overlay.confirmAction({
      title: `Unsaved ${draft.kind}`,
      message: `You were editing ${describeSubject(draft)} in ${ownerName} when the app closed.`,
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
