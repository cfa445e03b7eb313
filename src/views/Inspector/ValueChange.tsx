import { memo, useDeferredValue, type ReactNode } from 'react';

import { BitCanvas } from '../../component/BitCanvas/BitCanvas';
import { FieldValueChanges } from '../../component/fields/FieldValueChanges';
import { Section } from '../../component/layout/Section';
import { countRangeBits } from '../../utils/bits/bitRange';
import { formatHex } from '../../utils/bits/formatValue';
import { diffValues } from '../../utils/diff/diffValues';
import type { Layout } from '../../utils/model/register';
import { formatCount } from '../../utils/text/formatCount';
import { ValueHeading } from './ValueHeading';

type ValueChangeProps = { layout: Layout; before: bigint; after: bigint };

export function ChangedFields({ layout, before, after }: ValueChangeProps): ReactNode {
  const { fieldChanges } = diffValues(layout, before, after);
  const title =
    fieldChanges.length === 0
      ? 'No field changes'
      : formatCount(fieldChanges.length, 'field changes', 'fields change');
  return (
    <Section title={title}>
      <FieldValueChanges changes={fieldChanges} />
    </Section>
  );
}

const ValueAfter = memo(function ValueAfter({ layout, before, after }: ValueChangeProps): ReactNode {
  const { changedMask, changedRanges } = diffValues(layout, before, after);
  const changeText = formatCount(countRangeBits(changedRanges), 'bit changes', 'bits change');
  return (
    <>
      <ValueHeading label={`After · ${changeText}`} valueText={formatHex(after, layout.width)} />
      <BitCanvas
        accessibilityLabel="After"
        layout={layout}
        registerValue={after}
        outlinedMask={changedMask}
      />
      <ChangedFields layout={layout} before={before} after={after} />
    </>
  );
});

/** Draws both values as bits and lists the changed fields. `after` is `null` while there is no result. */
export function ValueChange({
  layout,
  before,
  after,
}: Omit<ValueChangeProps, 'after'> & { after: bigint | null }): ReactNode {
  // The footer shows the result at once. Its bits can follow, so that they delay neither a key nor the screen.
  const deferredAfter = useDeferredValue(after, null);
  return (
    <>
      <ValueHeading label="Before" valueText={formatHex(before, layout.width)} />
      <BitCanvas accessibilityLabel="Before" layout={layout} registerValue={before} />
      {deferredAfter !== null && <ValueAfter layout={layout} before={before} after={deferredAfter} />}
    </>
  );
}
