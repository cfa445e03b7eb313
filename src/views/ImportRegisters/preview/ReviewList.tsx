import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../component/Badge';
import { List } from '../../../component/layout/List';
import { ListRow } from '../../../component/layout/ListRow';
import { SPACING } from '../../../component/theme/tokens';
import { formatAddress } from '../../../utils/bits/formatValue';
import type { Adjustment } from '../../../utils/importers/importResult';
import type { NormalizedRegister } from '../../../utils/importers/normalizeRegister';
import { countChanges } from '../../../utils/importers/registerListing';
import { sortFields } from '../../../utils/layout/sortFields';
import type { Field } from '../../../utils/model/field';
import { AdjustmentRow } from './AdjustmentRow';
import { FieldPreviewRow } from './FieldPreviewRow';
import { LayoutSummary } from './LayoutSummary';
import { PreviewButton } from './PreviewButton';

/** `otherAdjustments` are about parts of the source that became no register. */
export type ReviewProps = {
  registers: readonly NormalizedRegister[];
  otherAdjustments: readonly Adjustment[];
};

type Row =
  | { kind: 'register'; normalizedRegister: NormalizedRegister }
  | { kind: 'other'; name: string }
  | { kind: 'adjustment'; adjustment: Adjustment }
  | { kind: 'field'; field: Field }
  | { kind: 'gap' };

function createCardRows(titleRow: Row, adjustments: readonly Adjustment[]): Row[] {
  return [
    titleRow,
    ...adjustments.map((adjustment): Row => ({ kind: 'adjustment', adjustment })),
    { kind: 'gap' },
  ];
}

function createFieldRows({ register }: NormalizedRegister): Row[] {
  return [...sortFields(register.fields).map((field): Row => ({ kind: 'field', field })), { kind: 'gap' }];
}

function renderRow(row: Row): ReactNode {
  switch (row.kind) {
    case 'register': {
      const { register, adjustments } = row.normalizedRegister;
      return (
        <ListRow
          isCode
          title={register.name}
          titleDetail={register.address && formatAddress(register.address)}
          action={<PreviewButton {...row.normalizedRegister} />}
        >
          <LayoutSummary
            layout={register}
            badge={
              countChanges(adjustments) === 0 && <Badge tone="success" icon="check" label="No adjustments" />
            }
          />
        </ListRow>
      );
    }
    case 'other':
      return <ListRow title={row.name} trailing={<Badge label="Not imported" />} />;
    case 'adjustment':
      return <AdjustmentRow adjustment={row.adjustment} />;
    case 'field':
      return <FieldPreviewRow field={row.field} />;
    case 'gap':
      return <View style={styles.gap} />;
  }
}

/** Lists the selected registers, each with all of its adjustments. A single register also shows its fields. */
export function ReviewList({ registers, otherAdjustments }: ReviewProps): ReactNode {
  const registerRows = registers.flatMap((normalizedRegister) =>
    createCardRows({ kind: 'register', normalizedRegister }, normalizedRegister.adjustments),
  );
  const fieldRows = registers.length === 1 ? registers.flatMap(createFieldRows) : [];
  const otherRows = Object.entries(groupBy(otherAdjustments, ({ registerName }) => registerName)).flatMap(
    ([name, adjustments]) => createCardRows({ kind: 'other', name }, adjustments),
  );
  return (
    <List
      items={registerRows.concat(fieldRows, otherRows)}
      getKey={(_, index) => String(index)}
      getItemType={(row) => row.kind}
      isHeading={(row) => row.kind === 'gap'}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING.md },
});
