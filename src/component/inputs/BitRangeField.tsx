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

/** Stepping one end past the other moves both, so the buttons never make a reversed range. */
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
          onStep={(bitIndex) =>
            onChange({ msb: String(bitIndex), lsb: Number(lsb) > bitIndex ? String(bitIndex) : lsb })
          }
          {...stepperProps}
        />
        <Stepper
          label="LSB"
          value={lsb}
          onChangeText={(text) => onChange({ msb, lsb: text })}
          onStep={(bitIndex) =>
            onChange({ msb: Number(msb) < bitIndex ? String(bitIndex) : msb, lsb: String(bitIndex) })
          }
          {...stepperProps}
        />
      </Columns>
    </WithError>
  );
}
