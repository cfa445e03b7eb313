import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMaskRanges } from '../../utils/bits/bitRange';
import { createThemedStyles } from '../theme/createThemedStyles';
import { BitRow, type CanvasCallbacks } from './BitRow';
import { getCellRadius, getRangeFrames, type CanvasGeometry } from './canvasGeometry';

type BitGridProps = CanvasCallbacks & {
  geometry: CanvasGeometry;
  registerValue: bigint;
  outlinedMask: bigint;
};

const OUTLINE_OFFSET = 3;

export function BitGrid({ geometry, registerValue, outlinedMask, ...callbacks }: BitGridProps): ReactNode {
  const styles = useStyles();
  const outlineFrames = getMaskRanges(outlinedMask).flatMap((bitRange) => getRangeFrames(geometry, bitRange));
  const borderRadius = getCellRadius(geometry.cellWidth) + OUTLINE_OFFSET;
  return (
    <View style={{ height: geometry.height }}>
      {geometry.rows.map((row) => (
        <BitRow key={row.msb} row={row} shownValue={registerValue & row.shownMask} {...callbacks} />
      ))}
      {outlineFrames.map(({ left, top, width, height }, index) => (
        <View
          key={index}
          style={[
            styles.outline,
            {
              left,
              top,
              width: width + 2 * OUTLINE_OFFSET,
              height: height + 2 * OUTLINE_OFFSET,
              borderRadius,
            },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    position: 'absolute',
    margin: -OUTLINE_OFFSET,
    borderWidth: 2,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
}));
