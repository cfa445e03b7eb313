import type { ReactNode } from 'react';

import { Button } from '../../component/Button';
import { BottomBar } from '../../component/layout/BottomBar';
import { Columns } from '../../component/layout/Columns';
import { MIN_TOUCH_SIZE } from '../../component/theme/tokens';
import { useCharacterWidth } from '../../component/theme/useCharacterWidth';
import { formatHex } from '../../utils/bits/formatValue';
import { CopyRow } from './CopyRow';

type ResultBarProps = {
  label: string;
  /** `null` while an input is invalid. */
  value: bigint | null;
  width: number;
  applyLabel: string;
  onApply: () => void;
};

/** The room that the label and the button need, in characters of the value. */
const MIN_CHARACTER_COUNT = 12;

/** Keeps the result in view while the inputs above it are edited or scrolled. */
export function ResultBar({ label, value, width, applyLabel, onApply }: ResultBarProps): ReactNode {
  const characterWidth = useCharacterWidth('monoStrong');
  const characterCount = Math.max(formatHex(0n, width).length, MIN_CHARACTER_COUNT);
  return (
    <BottomBar variant="panel">
      <Columns minColumnWidth={characterCount * characterWidth + MIN_TOUCH_SIZE} isCentered>
        <CopyRow
          label={label}
          noun="value"
          variant="monoStrong"
          text={value === null ? null : formatHex(value, width)}
        />
        <Button label={applyLabel} isDisabled={value === null} onPress={onApply} />
      </Columns>
    </BottomBar>
  );
}
