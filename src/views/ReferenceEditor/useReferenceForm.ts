import isEqual from 'lodash/isEqual';
import { useCallback, useMemo, useState } from 'react';

import { selectDraft } from '../../redux/draft/draftSelectors';
import { useAppSelector } from '../../redux/hooks';
import { selectRegisterValue } from '../../redux/layout/layoutSelectors';
import { selectProjectReferences } from '../../redux/references/referenceSelectors';
import type { Draft } from '../../utils/model/draft';
import type { ReferenceInput } from '../../utils/model/reference';
import type { ReferenceForm } from '../../utils/model/referenceForm';
import type { Layout } from '../../utils/model/register';
import {
  convertReferenceToForm,
  createReferenceForm,
  findTypedValues,
  setFormRawValue,
} from '../../utils/references/referenceForm';
import { suggestNumberedName } from '../../utils/text/suggestNumberedName';
import type { RouteParams } from '../navigation/routes';
import { useFormDraft } from '../shared/useFormDraft';

type ReferenceFormState = {
  form: ReferenceForm;
  setName: (text: string) => void;
  setRawValue: (text: string) => void;
  setExpectedValue: (fieldName: string, text: string) => void;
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
  const references = useAppSelector((state) => selectProjectReferences(state, projectId));
  const resumedDraft = useAppSelector((state) => (isDraftResumed ? selectDraft(state) : null));
  const [initialForm] = useState(() =>
    reference
      ? convertReferenceToForm(reference, layout)
      : createReferenceForm(
          suggestNumberedName('Capture ', references),
          layout,
          BigInt(rawValue ?? registerValue),
        ),
  );
  const [form, setForm] = useState(resumedDraft?.kind === 'reference' ? resumedDraft.form : initialForm);
  // Not derived from `form`: a partly typed raw value can decode to a typed value by chance.
  const [typedValues, setTypedValues] = useState(() => findTypedValues(form, layout));

  const setExpectedValue = useCallback((fieldName: string, text: string) => {
    setTypedValues((current) => ({ ...current, [fieldName]: text }));
    setForm((current) => ({ ...current, expected: { ...current.expected, [fieldName]: text } }));
  }, []);

  const draft = useMemo(
    (): Draft | null =>
      isEqual(form, initialForm)
        ? null
        : { kind: 'reference', ownerId: projectId, referenceId: referenceId ?? null, form },
    [form, initialForm, projectId, referenceId],
  );
  return {
    form,
    setName: (name) => setForm({ ...form, name }),
    setRawValue: (text) => setForm(setFormRawValue(form, text, layout, typedValues)),
    setExpectedValue,
    closeForm: useFormDraft(draft),
  };
}
