import type { ReactNode } from 'react';

import { AppText } from '../../component/AppText';
import { useAppSelector } from '../../redux/hooks';
import { selectWidth } from '../../redux/layout/layoutSelectors';
import { formatHex } from '../../utils/bits/formatValue';
import type { ReferenceInput } from '../../utils/model/reference';

export function RawValueText({ reference }: { reference: ReferenceInput }): ReactNode {
  const width = useAppSelector((state) => selectWidth(state, reference.projectId));
  return (
    <AppText variant="monoSmall" color="textMuted">
      {formatHex(BigInt(reference.rawValue), width)}
    </AppText>
  );
}
