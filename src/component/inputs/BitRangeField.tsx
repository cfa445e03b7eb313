import type { ReactNode } from 'react';

import type { BitRangeText } from '../../utils/bits/parseBitRange';
import { Columns } from '../layout/Columns';
import { WithError } from './InlineError';
import { Stepper } from './Stepper';

type BitRangeFieldProps = {
  value: BitRangeText;
  width: number;
  error: string | undefined;
  onChange: (value: BitRangeText) => void;
};

export function BitRangeField({
  value: { msb, lsb },
  width,
  error,
  onChange,
}: BitRangeFieldProps): ReactNode {
  const stepperProps = { min: 0, max: width - 1, isInvalid: error !== undefined };
  return (
    <WithError message={error}>
      <Columns>
        <Stepper
          label="MSB"
          value={msb}
          onChangeText={(text) => onChange({ msb: text, lsb })}
          {...stepperProps}
        />
        <Stepper
          label="LSB"
          value={lsb}
          onChangeText={(text) => onChange({ msb, lsb: text })}
          {...stepperProps}
        />
      </Columns>
    </WithError>
  );
}
