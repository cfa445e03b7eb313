import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '../../component/AppText';
import { Button } from '../../component/Button';
import { InlineError } from '../../component/inputs/InlineError';
import { NumberField } from '../../component/inputs/NumberField';
import { TextField } from '../../component/inputs/TextField';
import { BottomBar } from '../../component/layout/BottomBar';
import { RowGroup } from '../../component/layout/Card';
import type { ScreenHeaderProps } from '../../component/layout/ScreenHeader';
import { ScrollContent } from '../../component/layout/ScrollContent';
import { Section } from '../../component/layout/Section';
import { Notice } from '../../component/Notice';
import { useShowToast } from '../../component/overlay/ToastProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectReference } from '../../redux/references/referenceSelectors';
import { saveReference } from '../../redux/references/referenceThunks';
import { extractFieldValue } from '../../utils/bits/fieldMath';
import { createId } from '../../utils/model/createId';
import { MAX_NAME_LENGTH } from '../../utils/model/limits';
import type { Layout } from '../../utils/model/register';
import { getCheckableFields, migrateExpectedValues } from '../../utils/references/expectedValues';
import { parseReferenceForm } from '../../utils/references/referenceForm';
import { formatCount } from '../../utils/text/formatCount';
import { formatList } from '../../utils/text/formatList';
import type { RouteParams } from '../navigation/routes';
import { AppScreen } from '../shared/AppScreen';
import { ExpectedValueRow } from './ExpectedValueRow';
import { useReferenceForm } from './useReferenceForm';

type ReferenceFormViewProps = {
  params: RouteParams['ReferenceEditor'];
  layout: Layout;
  headerProps: ScreenHeaderProps;
};

export function ReferenceFormView({ params, layout, headerProps }: ReferenceFormViewProps): ReactNode {
  const { projectId, referenceId } = params;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const reference = useAppSelector((state) =>
    referenceId ? selectReference(state, referenceId) : undefined,
  );
  const { form, setName, setRawValue, setExpectedValue, closeForm } = useReferenceForm(
    params,
    reference,
    layout,
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // The id is fixed in advance, so a second tap on Save during the exit animation adds no duplicate.
  const [savedId] = useState(() => referenceId ?? createId());
  const nameInputRef = useRef<TextInput>(null);
  const rawValueInputRef = useRef<TextInput>(null);

  const { values, nameError, rawValue, expectedError } = parseReferenceForm(form, layout);
  const droppedFieldNames = reference ? migrateExpectedValues(reference, layout).droppedFieldNames : [];

  function submitForm(): void {
    setHasSubmitted(true);
    if (nameError) nameInputRef.current?.focus();
    else if (rawValue.status !== 'valid') rawValueInputRef.current?.focus();
    if (!values) return;
    dispatch(saveReference(projectId, values, savedId));
    showToast({ message: 'Reference saved' });
    closeForm();
  }

  return (
    <AppScreen
      {...headerProps}
      footer={
        <BottomBar variant="panel">
          <InlineError message={hasSubmitted ? expectedError : null} />
          <Button label="Save reference" onPress={submitForm} />
        </BottomBar>
      }
    >
      <ScrollContent>
        <TextField
          ref={nameInputRef}
          label="Name"
          placeholder="After reset"
          value={form.name}
          onChangeText={setName}
          error={hasSubmitted ? nameError : null}
          maxLength={MAX_NAME_LENGTH}
          hasCounter
          autoFocus={!reference}
          selectTextOnFocus={!reference}
        />
        <NumberField
          ref={rawValueInputRef}
          label="Raw value"
          radix={16}
          value={form.rawValue}
          onChangeText={setRawValue}
          error={rawValue.status === 'valid' ? null : rawValue.message}
        />
        {droppedFieldNames.length > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(droppedFieldNames.length, 'field')} can no longer be decoded`}
            message={`Saving drops what this reference expected of ${formatList(droppedFieldNames)}.`}
          />
        )}
        <Section title="Expected values">
          <AppText variant="caption" color="textMuted">
            They follow the raw value until you type your own. Clear one to leave its field unchecked.
          </AppText>
          <RowGroup>
            {getCheckableFields(layout).map((field) => (
              <ExpectedValueRow
                key={field.id}
                field={field}
                text={form.expected[field.name] ?? ''}
                actual={rawValue.status === 'valid' ? extractFieldValue(rawValue.value, field) : null}
                onChangeText={setExpectedValue}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </AppScreen>
  );
}
