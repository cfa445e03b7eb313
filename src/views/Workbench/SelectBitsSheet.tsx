import { useState, type ReactNode } from 'react';

import { Button } from '../../component/Button';
import { BitRangeField } from '../../component/inputs/BitRangeField';
import { Sheet } from '../../component/overlay/Sheet';
import type { BitRange } from '../../utils/bits/bitRange';
import { parseBitRange } from '../../utils/bits/parseBitRange';
import { getParseError } from '../../utils/errors/parseResult';

type SelectBitsSheetProps = { width: number; onSubmit: (bitRange: BitRange) => void };

/** The button equivalent of dragging across the canvas. */
export function SelectBitsSheet({ width, onSubmit }: SelectBitsSheetProps): ReactNode {
  const [rangeText, setRangeText] = useState({ msb: String(width - 1), lsb: '0' });
  const result = parseBitRange(rangeText, width);

  function submitRange(): void {
    if (result.status === 'valid') onSubmit(result.value);
  }

  return (
    <Sheet
      title="Select bits"
      subtitle="You can also drag across the canvas."
      footer={<Button label="Select" isDisabled={result.status !== 'valid'} onPress={submitRange} />}
    >
      <BitRangeField value={rangeText} width={width} error={getParseError(result)} onChange={setRangeText} />
    </Sheet>
  );
}
