import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { Columns } from '../../component/layout/Columns';
import { Sheet } from '../../component/overlay/Sheet';
import { formatHex } from '../../utils/bits/formatValue';
import type { ReferenceInput } from '../../utils/model/reference';
import type { Layout } from '../../utils/model/register';
import { compareReference } from '../../utils/references/compareReference';
import { formatRelativeTime } from '../../utils/text/formatRelativeTime';
import { ReferenceTable } from './ReferenceTable';

export type ReferenceAction = 'load' | 'edit' | 'delete';

type ReferenceSheetProps = {
  reference: ReferenceInput;
  layout: Layout;
  onSelect: (action: ReferenceAction) => void;
};

export function ReferenceSheet({ reference, layout, onSelect }: ReferenceSheetProps): ReactNode {
  const { name, rawValue, lastCheckedAt } = reference;
  const comparison = compareReference(reference, layout);
  const failingRowsFirst = sortBy(comparison.rows, (row) => row.outcome === 'match');
  const checkTime = lastCheckedAt ? `Last check: ${formatRelativeTime(lastCheckedAt)}` : 'Not checked yet';
  return (
    <Sheet
      title={name}
      subtitle={`${formatHex(BigInt(rawValue), layout.width)} · ${checkTime}`}
      footer={
        <>
          <Columns>
            <Button
              label="Delete"
              icon="trash-can-outline"
              variant="secondary"
              onPress={() => onSelect('delete')}
            />
            <Button label="Edit" icon="pencil-outline" variant="secondary" onPress={() => onSelect('edit')} />
          </Columns>
          <Button
            label="Load onto canvas"
            isDisabled={comparison.overflowMessage !== null}
            onPress={() => onSelect('load')}
          />
        </>
      }
    >
      <ReferenceTable comparison={{ ...comparison, rows: failingRowsFirst }} />
    </Sheet>
  );
}
