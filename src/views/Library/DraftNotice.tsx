import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { FixedContent } from '../../component/layout/FixedContent';
import { Notice } from '../../component/Notice';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { selectDraft } from '../../redux/draft/draftSelectors';
import { draftDiscarded, draftSaved } from '../../redux/draft/draftSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOwnerName } from '../../redux/layout/layoutSelectors';
import type { Draft } from '../../utils/model/draft';
import { useAppNavigation } from '../navigation/routes';

/** Offers the form that was open when the system ended the app. */
export function DraftNotice(): ReactNode {
  const isFocused = useIsFocused();
  const draft = useAppSelector((state) => (isFocused ? selectDraft(state) : null));
  return draft && <DraftOffer draft={draft} />;
}

function DraftOffer({ draft }: { draft: Draft }): ReactNode {
  const { ownerId, kind, form } = draft;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const ownerName = useAppSelector((state) => selectOwnerName(state, ownerId));

  function resumeDraft(): void {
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

  function discardDraft(): void {
    dispatch(draftDiscarded());
    showToast({
      message: 'Draft discarded',
      action: { label: 'Undo', onPress: () => dispatch(draftSaved({ draft })) },
    });
  }

  return (
    <FixedContent>
      <Notice
        tone="warning"
        title={`Unsaved ${kind}`}
        message={`You were editing ${form.name.trim() || `a ${kind}`} in ${ownerName} when the app closed.`}
      >
        <Button label="Continue editing" size="small" onPress={resumeDraft} />
        <Button label="Discard" variant="secondary" size="small" onPress={discardDraft} />
      </Notice>
    </FixedContent>
  );
}
