import type { ReactNode } from 'react';

import { EmptyState } from '../../component/EmptyState';
import { FieldChangeRow } from '../../component/evidence/ChangeRows';
import { SelectField } from '../../component/inputs/SelectField';
import { FixedContent } from '../../component/layout/FixedContent';
import { List } from '../../component/layout/List';
import type { FieldChange } from '../../utils/diff/change';
import type { ChangedMappings } from './useChangedMappings';

/** A reference stores no field colors, so a removed field is drawn in the muted color of reserved bits. */
function muteRemovedField(fieldChange: FieldChange): FieldChange {
  if (fieldChange.kind !== 'removed') return fieldChange;
  return { ...fieldChange, field: { ...fieldChange.field, access: 'RSVD' } };
}

export function ChangedMappingsTab({
  options,
  baselineId,
  setBaselineId,
  fieldChanges,
}: ChangedMappings): ReactNode {
  if (baselineId === undefined) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title="Nothing to compare with"
        message="Add a reference or save a version. Fields that you rename, move or remove after that are listed here."
      />
    );
  }
  return (
    <>
      <FixedContent>
        <SelectField label="Compared with" options={options} value={baselineId} onChange={setBaselineId} />
      </FixedContent>
      {fieldChanges.length === 0 ? (
        <EmptyState
          icon="check"
          title="No changed mappings"
          message="Every field still has the same name and bits."
        />
      ) : (
        <List
          items={fieldChanges}
          getKey={({ field }, index) => `${field.id}:${index}`}
          renderItem={(fieldChange) => <FieldChangeRow fieldChange={muteRemovedField(fieldChange)} />}
        />
      )}
    </>
  );
}
