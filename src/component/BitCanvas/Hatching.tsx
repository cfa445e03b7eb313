import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Frame } from './canvasGeometry';

const STRIPE_SPACING = 10;

/** Diagonal stripes that fill a cell. */
export function Hatching({ frame: { width, height }, color }: { frame: Frame; color: string }): ReactNode {
  const stripes = range(0, width + height + STRIPE_SPACING, STRIPE_SPACING).map(
    (x) => `M${x} -2l${-height - 4} ${height + 4}`,
  );
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={stripes.join('')} fill="none" stroke={color} strokeWidth={3} strokeOpacity={0.3} />
    </Svg>
  );
}
