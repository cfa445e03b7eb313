import isEqual from 'lodash/isEqual';
import { useCallback, useMemo, useState } from 'react';

import { useShowToast } from '../../component/overlay/ToastProvider';
import { selectDraft } from '../../redux/draft/draftSelectors';
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks';
import { deleteField, saveField } from '../../redux/layout/fieldThunks';
import { selectLayout } from '../../redux/layout/layoutSelectors';
import type { RootState } from '../../redux/types';
import {
  createBlankField,
  createFieldForm,
  evaluateFieldForm,
  type EvaluatedFieldForm,
} from '../../utils/forms/fieldForm';
import { formatFieldLabel } from '../../utils/layout/formatFieldLabel';
import { suggestBitRange } from '../../utils/layout/suggestBitRange';
import type { Draft } from '../../utils/model/draft';
import type { Field } from '../../utils/model/field';
import type { FieldForm } from '../../utils/model/fieldForm';
import type { Layout } from '../../utils/model/register';
import type { RouteParams } from '../navigation/routes';
import { useFormDraft } from '../shared/useFormDraft';
import { useShowError } from '../shared/useShowError';

type EditorState = {
  /** The stored field, or the blank one that the form started from. */
  initialField: Field;
  isNew: boolean;
  form: FieldForm;
  hasSubmitted: boolean;
  /** The form follows a "Save & add next", so the return key repeats that. Before, it only closes the keyboard. */
  isAddingNext: boolean;
};

export type FieldEditor = EditorState &
  EvaluatedFieldForm & {
    layout: Layout;
    changeForm: (changes: Partial<FieldForm>) => void;
    saveAndClose: () => void;
    saveAndAddNext: () => void;
    deleteAndClose: () => void;
  };

const FIRST_BIT = { lsb: 0, msb: 0 };

function createEditorState(initialField: Field, isNew: boolean): EditorState {
  return {
    initialField,
    isNew,
    form: createFieldForm(initialField),
    hasSubmitted: false,
    isAddingNext: false,
  };
}

function getInitialState(state: RootState, params: RouteParams['FieldEditor']): EditorState {
  const layout = selectLayout(state, params.ownerId);
  const storedField = layout.fields.find((field) => field.id === params.fieldId);
  const initialField =
    storedField ?? createBlankField(params.bitRange ?? suggestBitRange(layout) ?? FIRST_BIT);
  const editorState = createEditorState(initialField, !storedField);
  const draft = params.isDraftResumed ? selectDraft(state) : null;
  return draft?.kind === 'field' ? { ...editorState, form: draft.form } : editorState;
}

export function useFieldEditor(params: RouteParams['FieldEditor']): FieldEditor {
  const { ownerId } = params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useShowToast();
  const showError = useShowError();
  const layout = useAppSelector((state) => selectLayout(state, ownerId));
  const [editorState, setEditorState] = useState(() => getInitialState(store.getState(), params));
  const { initialField, isNew, form } = editorState;
  const evaluatedForm = useMemo(
    () => evaluateFieldForm(form, initialField.id, layout),
    [form, initialField, layout],
  );

  const draft = useMemo((): Draft | null => {
    if (isEqual(form, createFieldForm(initialField))) return null;
    return { kind: 'field', ownerId, fieldId: isNew ? null : initialField.id, form };
  }, [form, initialField, isNew, ownerId]);
  const closeForm = useFormDraft(draft);

  const changeForm = useCallback((changes: Partial<FieldForm>) => {
    setEditorState((current) => ({ ...current, form: { ...current.form, ...changes } }));
  }, []);

  /** Returns `field`, or `null` after showing why it was not saved. */
  function storeField(field: Field): Field | null {
    try {
      dispatch(saveField(ownerId, field));
      return field;
    } catch (error) {
      showError(error, 'The field couldn’t be saved.');
      return null;
    }
  }

  function submitField(): Field | null {
    const { field, blockingError } = evaluatedForm;
    setEditorState((current) => ({ ...current, hasSubmitted: true }));
    if (field && !blockingError) return storeField(field);
    // A double tap on "Save & add next" submits the blank form. "Not saved" would be misleading then.
    if (draft) showToast({ tone: 'error', message: `Not saved. ${blockingError}` });
    return null;
  }

  function saveAndClose(): void {
    if (submitField()) closeForm();
  }

  function saveAndAddNext(): void {
    const savedField = submitField();
    if (!savedField) return;
    const savedLayout = selectLayout(store.getState(), ownerId);
    const bitRange = suggestBitRange(savedLayout, savedField);
    showToast({ message: bitRange ? `Added ${formatFieldLabel(savedField)}` : 'Every bit is assigned' });
    if (!bitRange) return closeForm();
    const nextField = { ...createBlankField(bitRange), access: savedField.access };
    setEditorState({ ...createEditorState(nextField, true), isAddingNext: true });
  }

  function deleteAndClose(): void {
    dispatch(deleteField(ownerId, initialField.id));
    closeForm();
    showToast({
      message: `Deleted ${initialField.name}`,
      action: { label: 'Restore', onPress: () => storeField(initialField) },
    });
  }

  return {
    ...editorState,
    ...evaluatedForm,
    layout,
    changeForm,
    saveAndClose,
    saveAndAddNext,
    deleteAndClose,
  };
}
