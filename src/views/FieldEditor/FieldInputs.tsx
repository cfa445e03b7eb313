import isEqualWith from 'lodash/isEqualWith';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { BitRangeField } from '../../component/inputs/BitRangeField';
import { Dropdown } from '../../component/inputs/Dropdown';
import { InlineError, WithError } from '../../component/inputs/InlineError';
import { NumberColumns } from '../../component/inputs/NumberColumns';
import { NumberField } from '../../component/inputs/NumberField';
import { TextField } from '../../component/inputs/TextField';
import { MAX_COMPACT_FONT_SCALE } from '../../component/theme/tokens';
import { useFontScale } from '../../component/theme/useFontScale';
import { describeResetOverflow } from '../../utils/forms/fieldForm';
import type { Diagnostic } from '../../utils/layout/diagnostics/diagnostic';
import { ACCESS_KINDS, ACCESS_LABELS } from '../../utils/model/access';
import { isReserved } from '../../utils/model/field';
import { MAX_DESCRIPTION_LENGTH, MAX_FIELD_NAME_LENGTH } from '../../utils/model/limits';
import { formatCount } from '../../utils/text/formatCount';
import { ChoicesSection } from './ChoicesSection';
import { ColorPicker } from './ColorPicker';
import { NumberFormatSection } from './NumberFormatSection';
import type { FieldEditor } from './useFieldEditor';

const ACCESS_OPTIONS = ACCESS_KINDS.map((access) => ({ value: access, label: ACCESS_LABELS[access] }));

/** Holds an access label on one line. */
const MIN_ACCESS_WIDTH = 158;

function summarizeDiagnostics(
  diagnostics: Diagnostic[],
  property: Diagnostic['property'],
): string | undefined {
  const [first, ...others] = diagnostics.filter((diagnostic) => diagnostic.property === property);
  if (!first) return undefined;
  const summary = `${first.title}: ${first.message}`;
  return others.length > 0 ? `${summary} Plus ${formatCount(others.length, 'similar error')}.` : summary;
}

type DetailInputsProps = Pick<
  FieldEditor,
  'form' | 'field' | 'errors' | 'diagnostics' | 'hasSubmitted' | 'layout' | 'changeForm'
>;

function isEqualExceptName(previous: DetailInputsProps, next: DetailInputsProps): boolean {
  return isEqualWith(previous, next, (_previousValue, _nextValue, key) => key === 'name' || undefined);
}

/** The inputs below Name. They are most of the screen, and a key in Name does not render them again. */
const DetailInputs = memo(function DetailInputs({
  form,
  field,
  errors,
  diagnostics,
  hasSubmitted,
  layout,
  changeForm,
}: DetailInputsProps): ReactNode {
  const fontScale = useFontScale(MAX_COMPACT_FONT_SCALE);
  const resetError =
    errors.resetValue ??
    (field && describeResetOverflow(field)) ??
    summarizeDiagnostics(diagnostics, 'resetValue');

  return (
    <>
      <BitRangeField
        value={form}
        width={layout.width}
        error={errors.bitRange ?? summarizeDiagnostics(diagnostics, 'bitRange')}
        onChange={changeForm}
      />
      <WithError message={resetError}>
        <NumberColumns texts={[form.resetValue]} minColumnWidth={MIN_ACCESS_WIDTH * fontScale}>
          <Dropdown
            label="Access"
            options={ACCESS_OPTIONS}
            value={form.access}
            onChange={(access) => changeForm({ access })}
          />
          <NumberField
            label="Reset value"
            placeholder="Unknown"
            radix={16}
            value={form.resetValue}
            isInvalid={resetError !== undefined}
            onChangeText={(resetValue) => changeForm({ resetValue })}
          />
        </NumberColumns>
      </WithError>
      {!isReserved(form) && (
        <ColorPicker value={field?.color ?? form.color} onChange={(color) => changeForm({ color })} />
      )}
      <TextField
        label="Description"
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={form.description}
        onChangeText={(description) => changeForm({ description })}
      />
      <ChoicesSection
        choices={form.choices}
        errors={errors.choices}
        hasSubmitted={hasSubmitted}
        onChange={(choices) => changeForm({ choices })}
      />
      <InlineError message={summarizeDiagnostics(diagnostics, 'choices')} />
      <NumberFormatSection form={form} errors={errors.numberFormat} field={field} onChange={changeForm} />
    </>
  );
}, isEqualExceptName);

export function FieldInputs({ editor }: { editor: FieldEditor }): ReactNode {
  const { initialField, isNew, form, field, errors, diagnostics, hasSubmitted, layout, changeForm } = editor;

  // "Save & add next" replaces `initialField` without remounting the input, so the keyboard stays open.
  const nameInputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (isNew) nameInputRef.current?.focus();
  }, [isNew, initialField]);

  return (
    <>
      <TextField
        ref={nameInputRef}
        label="Name"
        isCode
        autoFocus={isNew}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        maxLength={MAX_FIELD_NAME_LENGTH}
        value={form.name}
        error={hasSubmitted || form.name !== '' ? errors.name : null}
        onChangeText={(name) => changeForm({ name })}
        {...(editor.isAddingNext && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: editor.saveAndAddNext,
        })}
      />
      <DetailInputs {...{ form, field, errors, diagnostics, hasSubmitted, layout, changeForm }} />
    </>
  );
}
