import type { ReactNode } from 'react';

import { AppText } from '../../../component/AppText';
import { LayoutStrip } from '../../../component/fields/LayoutStrip';
import { RowGroup } from '../../../component/layout/Card';
import { Section } from '../../../component/layout/Section';
import { Notice } from '../../../component/Notice';
import { Sheet } from '../../../component/overlay/Sheet';
import { formatAddress } from '../../../utils/bits/formatValue';
import type { NormalizedRegister } from '../../../utils/importers/normalizeRegister';
import { describeAdjustments } from '../../../utils/importers/registerListing';
import { describeLayout } from '../../../utils/layout/describeLayout';
import { sortFields } from '../../../utils/layout/sortFields';
import type { Register } from '../../../utils/model/register';
import { formatCount } from '../../../utils/text/formatCount';
import { AdjustmentRow } from './AdjustmentRow';
import { FieldPreviewRow } from './FieldPreviewRow';

/** The sheet is not virtualized. The review list, which is, shows every adjustment. */
const MAX_SHOWN_ADJUSTMENT_COUNT = 100;

export function describeRegister(register: Register): string {
  return [register.address && formatAddress(register.address), describeLayout(register)]
    .filter(Boolean)
    .join(' · ');
}

/** Shows a register as it will be imported. */
export function RegisterSheet({ register, adjustments }: NormalizedRegister): ReactNode {
  const hiddenCount = adjustments.length - MAX_SHOWN_ADJUSTMENT_COUNT;
  return (
    <Sheet title={register.name} subtitle={describeRegister(register)}>
      {register.description !== '' && <AppText>{register.description}</AppText>}
      <LayoutStrip layout={register} />
      {register.fields.length === 0 ? (
        <Notice title="No fields" message="You can add them after importing." />
      ) : (
        <RowGroup>
          {sortFields(register.fields).map((field) => (
            <FieldPreviewRow key={field.id} field={field} />
          ))}
        </RowGroup>
      )}
      {adjustments.length > 0 && (
        <Section title={describeAdjustments(adjustments)}>
          <RowGroup>
            {adjustments.slice(0, MAX_SHOWN_ADJUSTMENT_COUNT).map((adjustment, index) => (
              <AdjustmentRow key={index} adjustment={adjustment} />
            ))}
          </RowGroup>
          {hiddenCount > 0 && (
            <AppText variant="caption" color="textMuted">
              Select the register and tap Review for {formatCount(hiddenCount, 'more adjustment')}.
            </AppText>
          )}
        </Section>
      )}
    </Sheet>
  );
}
