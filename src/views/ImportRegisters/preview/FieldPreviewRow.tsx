import type { ReactNode } from 'react';

import { AppText } from '../../../component/AppText';
import { FieldRow } from '../../../component/fields/FieldRow';
import { formatBitRange } from '../../../utils/bits/bitRange';
import type { Field } from '../../../utils/model/field';
import { formatCount } from '../../../utils/text/formatCount';

function describeField(field: Field): string {
  const parts = [formatBitRange(field), field.access, `reset ${field.resetValue ?? 'unknown'}`];
  if (field.choices.length > 0) parts.push(formatCount(field.choices.length, 'choice'));
  return parts.join(' · ');
}

export function FieldPreviewRow({ field }: { field: Field }): ReactNode {
  return (
    <FieldRow field={field} subtitle={describeField(field)}>
      {field.description !== '' && (
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {field.description}
        </AppText>
      )}
    </FieldRow>
  );
}
