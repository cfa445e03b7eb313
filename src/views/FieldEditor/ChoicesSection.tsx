import { useState, type ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { Icon } from '../../component/Icon';
import { RowGroup } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { useStableCallback } from '../../component/useStableCallback';
import { createNextChoiceForm, type ChoiceForm } from '../../utils/forms/choicesForm';
import { MAX_CHOICE_COUNT } from '../../utils/model/limits';
import { formatCount } from '../../utils/text/formatCount';
import { ChoiceRow } from './ChoiceRow';

type ChoicesSectionProps = {
  choices: ChoiceForm[];
  errors: Record<string, string>;
  hasSubmitted: boolean;
  onChange: (choices: ChoiceForm[]) => void;
};

/** Each row has two native inputs, so a long list is collapsed to keep the editor quick to open. */
const COLLAPSED_ROW_COUNT = 16;

export function ChoicesSection({ choices, errors, hasSubmitted, onChange }: ChoicesSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(choices.length <= COLLAPSED_ROW_COUNT);
  const [addedKey, setAddedKey] = useState<string | null>(null);
  const isEveryRowShown = isExpanded || (hasSubmitted && Object.keys(errors).length > 0);
  const shownChoices = isEveryRowShown ? choices : choices.slice(0, COLLAPSED_ROW_COUNT);
  const isFull = choices.length >= MAX_CHOICE_COUNT;

  const changeChoice = useStableCallback((changed: ChoiceForm) =>
    onChange(choices.map((choice) => (choice.key === changed.key ? changed : choice))),
  );
  const removeChoice = useStableCallback((removed: ChoiceForm) =>
    onChange(choices.filter((choice) => choice.key !== removed.key)),
  );

  function addChoice(): void {
    const choice = createNextChoiceForm(choices);
    setIsExpanded(true);
    setAddedKey(choice.key);
    onChange([...choices, choice]);
  }

  return (
    <Section title="Choices">
      <RowGroup>
        {shownChoices.map((choice, index) => (
          <ChoiceRow
            key={choice.key}
            choice={choice}
            choiceNumber={index + 1}
            error={hasSubmitted || choice.label !== '' ? errors[choice.key] : undefined}
            isAutoFocused={choice.key === addedKey}
            onChange={changeChoice}
            onRemove={removeChoice}
          />
        ))}
        {shownChoices.length < choices.length && (
          <ListRow
            title={`Show all ${formatCount(choices.length, 'choice')}`}
            leading={<Icon name="chevron-down" size={20} />}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {!isFull && (
          <ListRow
            accessibilityLabel="Add choice"
            title="Add choice"
            leading={<Icon name="plus" size={20} />}
            onPress={addChoice}
          />
        )}
      </RowGroup>
      {isFull && (
        <AppText variant="caption" color="textMuted">
          A field holds at most {MAX_CHOICE_COUNT} choices.
        </AppText>
      )}
    </Section>
  );
}
