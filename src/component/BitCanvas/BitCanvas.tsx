import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatHex } from '../../utils/bits/formatValue';
import type { Layout } from '../../utils/model/register';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { BitGrid } from './BitGrid';
import { getCanvasGeometry } from './canvasGeometry';

type BitCanvasProps = {
  /** Read before the value by screen readers, such as "After". */
  accessibilityLabel: string;
  layout: Layout;
  registerValue: bigint;
  /** Bits to outline, such as those that changed. */
  outlinedMask?: bigint;
};

/** Short rows leave room for field names, and long ones keep a wide register compact. */
function getBitsPerRow({ width }: Layout): number {
  return width <= 16 ? 8 : 16;
}

/** A read-only picture of a value on a layout. */
export function BitCanvas({
  accessibilityLabel,
  layout,
  registerValue,
  outlinedMask = 0n,
}: BitCanvasProps): ReactNode {
  const [canvasWidth, handleLayout] = useMeasuredWidth();
  const geometry = useMemo(
    () => getCanvasGeometry(layout, getBitsPerRow(layout), canvasWidth),
    [layout, canvasWidth],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${accessibilityLabel}, ${formatHex(registerValue, layout.width)}`}
      onLayout={handleLayout}
    >
      <BitGrid geometry={geometry} registerValue={registerValue} outlinedMask={outlinedMask} />
    </View>
  );
}
