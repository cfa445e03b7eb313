import isEqual from 'lodash/isEqual';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { NumberField } from '../../component/inputs/NumberField';
import { TextField } from '../../component/inputs/TextField';
import { WidthField } from '../../component/inputs/WidthField';
import { BottomBar } from '../../component/layout/BottomBar';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { useOverlay } from '../../component/overlay/OverlayProvider';
import { selectDraft } from '../../redux/draft/draftSelectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLayout, selectLayoutOwner } from '../../redux/layout/layoutSelectors';
import { saveSettings } from '../../redux/layout/saveSettings';
import { truncateValue } from '../../utils/bits/fieldMath';
import { formatHex } from '../../utils/bits/formatValue';
import { createSettingsForm, evaluateSettingsForm } from '../../utils/forms/settingsForm';
import type { Draft } from '../../utils/model/draft';
import { isTemplate, type LayoutOwner } from '../../utils/model/layoutOwner';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_SYMBOL_PREFIX_LENGTH } from '../../utils/model/limits';
import type { SettingsForm } from '../../utils/model/settingsForm';
import type { RouteProps } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { useFormDraft } from '../shared/useFormDraft';

type SettingsEditorProps = { owner: LayoutOwner; isDraftResumed: boolean };

type InputProps = { value: string; error: string | undefined; onChangeText: (text: string) => void };

export function SettingsScreen({ route }: RouteProps<'Settings'>): ReactNode {
  const { ownerId, isDraftResumed = false } = route.params;
  const owner = useAppSelector((state) => selectLayoutOwner(state, ownerId));
  return owner && <SettingsEditor owner={owner} isDraftResumed={isDraftResumed} />;
}

function SettingsEditor({ owner, isDraftResumed }: SettingsEditorProps): ReactNode {
  const dispatch = useAppDispatch();
  const overlay = useOverlay();
  const layout = useAppSelector((state) => selectLayout(state, owner.id));
  const resumedDraft = useAppSelector((state) => (isDraftResumed ? selectDraft(state) : null));
  const [initialForm] = useState(() => createSettingsForm(owner));
  const [form, setForm] = useState(resumedDraft?.kind === 'settings' ? resumedDraft.form : initialForm);
  const draft = useMemo(
    (): Draft | null => (isEqual(form, initialForm) ? null : { kind: 'settings', ownerId: owner.id, form }),
    [form, initialForm, owner.id],
  );
  const closeForm = useFormDraft(draft);
  const { settings, errors } = evaluateSettingsForm(form, layout);

  function getInputProps(key: Exclude<keyof SettingsForm, 'width'>): InputProps {
    return {
      value: form[key],
      error: errors[key],
      onChangeText: (text) => setForm({ ...form, [key]: text }),
    };
  }

  async function confirmValueLoss(): Promise<boolean> {
    const registerValue = BigInt(owner.currentValue);
    const truncatedValue = truncateValue(registerValue, form.width);
    if (truncatedValue === registerValue) return true;
    return overlay.confirmAction({
      title: `Cut the value to ${form.width} bits?`,
      message: `${formatHex(registerValue, owner.width)} has bits set above bit ${form.width - 1}. It becomes ${formatHex(truncatedValue, form.width)}.`,
      confirmLabel: 'Change width',
      isDestructive: true,
    });
  }

  async function submitForm(): Promise<void> {
    if (!settings || !(await confirmValueLoss())) return;
    dispatch(saveSettings(owner.id, settings));
    closeForm();
  }

  return (
    <AppScreen
      title={isTemplate(owner) ? 'Template settings' : 'Project settings'}
      subtitle={owner.name}
      backIcon="close"
      footer={
        <BottomBar>
          <Button label="Save" isExpanded isDisabled={!settings} onPress={() => void submitForm()} />
        </BottomBar>
      }
    >
      <ScrollContent>
        <TextField label="Name" maxLength={MAX_NAME_LENGTH} hasCounter {...getInputProps('name')} />
        <WidthField
          value={form.width}
          error={errors.width}
          onChange={(width) => setForm({ ...form, width })}
        />
        <TextField
          label="Description"
          multiline
          maxLength={MAX_DESCRIPTION_LENGTH}
          {...getInputProps('description')}
        />
        {!isTemplate(owner) && (
          <>
            <TextField
              label="Group"
              placeholder="None"
              hint="The peripheral or protocol. The Library can filter by it."
              autoCorrect={false}
              maxLength={MAX_NAME_LENGTH}
              {...getInputProps('groupName')}
            />
            <NumberField label="Address" placeholder="None" radix={16} {...getInputProps('address')} />
            <TextField
              label="Symbol prefix"
              isCode
              autoCapitalize="characters"
              hint="Starts every name in exported code. Changing it renames macros that your firmware may use."
              maxLength={MAX_SYMBOL_PREFIX_LENGTH}
              {...getInputProps('symbolPrefix')}
            />
          </>
        )}
      </ScrollContent>
    </AppScreen>
  );
}
