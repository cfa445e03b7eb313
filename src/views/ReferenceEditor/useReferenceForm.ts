import isEqual from 'lodash/isEqual';
import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';

import { selectDraft } from '../../redux/draft/draftSelectors';
import { useAppSelector } from '../../redux/hooks';
import { selectRegisterValue } from '../../redux/layout/layoutSelectors';
import type { Draft } from '../../utils/model/draft';
import type { ReferenceInput } from '../../utils/model/reference';
import type { ReferenceForm } from '../../utils/model/referenceForm';
import type { Layout } from '../../utils/model/register';
import { convertReferenceToForm, createReferenceForm } from '../../utils/references/referenceForm';
import type { RouteParams } from '../navigation/routes';
import { useFormDraft } from '../shared/useFormDraft';

type ReferenceFormState = {
  form: ReferenceForm;
  setForm: Dispatch<SetStateAction<ReferenceForm>>;
  /** Discards the draft and leaves without asking. */
  closeForm: () => void;
};

/** Holds the typed text, and keeps it as the workspace's draft while it differs from the initial form. */
export function useReferenceForm(
  { projectId, referenceId, rawValue, isDraftResumed }: RouteParams['ReferenceEditor'],
  reference: ReferenceInput | undefined,
  layout: Layout,
): ReferenceFormState {
  const registerValue = useAppSelector((state) => selectRegisterValue(state, projectId));
  const resumedDraft = useAppSelector((state) => (isDraftResumed ? selectDraft(state) : null));
  const [initialForm] = useState(() =>
    reference
      ? convertReferenceToForm(reference, layout)
      : createReferenceForm(layout, BigInt(rawValue ?? registerValue)),
  );
  const [form, setForm] = useState(resumedDraft?.kind === 'reference' ? resumedDraft.form : initialForm);

  const draft = useMemo(
    (): Draft | null =>
      isEqual(form, initialForm)
        ? null
        : { kind: 'reference', ownerId: projectId, referenceId: referenceId ?? null, form },
    [form, initialForm, projectId, referenceId],
  );
  return { form, setForm, closeForm: useFormDraft(draft) };
}
