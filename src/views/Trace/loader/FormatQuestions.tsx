import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../component/inputs/SegmentedControl';
import { SelectField } from '../../../component/inputs/SelectField';
import { Section } from '../../../component/layout/Section';
import type { FormatAnswers, FormatSelection } from '../../../utils/trace/reader/formatOptions';
import type { ColumnCandidate } from '../../../utils/trace/reader/profileColumn';
import type { TraceRadix } from '../../../utils/trace/reader/traceFormat';

type FormatQuestionsProps = {
  candidates: ColumnCandidate[];
  selection: FormatSelection;
  answers: FormatAnswers;
  /** Whether reading the whole log found an origin that the survey may have missed. */
  hasOtherOrigins: boolean;
  onChange: (answers: FormatAnswers) => void;
};

const RADIX_OPTION_LABELS: Record<TraceRadix, string> = {
  16: 'Hex',
  10: 'Decimal',
  2: 'Binary',
  prefixed: 'Skip',
};

/** No origin's name contains a line break. */
const ANY_ORIGIN_OPTION = {
  value: '\n',
  label: 'Any source',
  description: 'If they are all the same register',
};

export function FormatQuestions({
  candidates,
  selection,
  answers,
  hasOtherOrigins,
  onChange,
}: FormatQuestionsProps): ReactNode {
  const { candidate, origins, origin, radix, packingOptions, packingOption } = selection;
  return (
    <>
      {candidates.length > 1 && (
        <SelectField
          label="Register value"
          options={candidates.map(({ key, title, exampleTokens }) => ({
            value: key,
            label: title,
            description: exampleTokens.join(', '),
          }))}
          value={candidate.key}
          onChange={(columnKey) => onChange({ columnKey, lineFilter: answers.lineFilter })}
        />
      )}
      {(origins.length > 1 || origin === null || hasOtherOrigins) && (
        <SelectField
          label="Source"
          options={[
            ...origins.map(({ name }) => ({ value: name, label: name || 'Unnamed' })),
            ANY_ORIGIN_OPTION,
          ]}
          value={origin?.name ?? ANY_ORIGIN_OPTION.value}
          onChange={(name) =>
            onChange({ ...answers, originName: name === ANY_ORIGIN_OPTION.value ? null : name })
          }
        />
      )}
      {candidate.radixOptions.length > 1 && (
        <Section title="Radix of numbers without 0x">
          <SegmentedControl
            accessibilityLabel="Radix"
            segments={candidate.radixOptions.map((value) => ({ value, label: RADIX_OPTION_LABELS[value] }))}
            value={radix}
            onChange={(value) => onChange({ ...answers, radix: value })}
          />
        </Section>
      )}
      {packingOptions.length > 1 && (
        <SelectField
          label="Byte order"
          options={packingOptions.map(({ label, detail }) => ({ value: label, label, description: detail }))}
          value={packingOption?.label ?? ''}
          onChange={(packingLabel) => onChange({ ...answers, packingLabel })}
        />
      )}
    </>
  );
}
