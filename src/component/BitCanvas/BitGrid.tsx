import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMaskRanges } from '../../utils/bits/bitRange';
import { extractFieldValue, isBitSet } from '../../utils/bits/fieldMath';
import type { Field } from '../../utils/model/field';
import { createThemedStyles } from '../theme/createThemedStyles';
import { BitCell } from './BitCell';
import { getCellRadius, getRangeFrames, type CanvasGeometry } from './canvasGeometry';
import { FieldTrack, isValueShownOnTrack } from './FieldTrack';

type BitGridProps = {
  geometry: CanvasGeometry;
  registerValue: bigint;
  outlinedMask: bigint;
  /** The callbacks must keep their identity between renders, so that only changed cells render again. */
  onBitPress?: (bitIndex: number) => void;
  onBitLongPress?: (bitIndex: number) => void;
  onFieldPress?: (field: Field) => void;
};

const OUTLINE_OFFSET = 3;

export function BitGrid({
  geometry,
  registerValue,
  outlinedMask,
  onBitPress,
  onBitLongPress,
  onFieldPress,
}: BitGridProps): ReactNode {
  const styles = useStyles();
  const outlineFrames = getMaskRanges(outlinedMask).flatMap((bitRange) => getRangeFrames(geometry, bitRange));
  const borderRadius = getCellRadius(geometry.cellWidth) + OUTLINE_OFFSET;
  return (
    <View style={{ height: geometry.height }}>
      {geometry.cells.map((cell) => (
        <BitCell
          key={cell.bitIndex}
          cell={cell}
          isSet={isBitSet(registerValue, cell.bitIndex)}
          onPress={onBitPress}
          onLongPress={onBitLongPress}
        />
      ))}
      {geometry.tracks.map((track) => (
        <FieldTrack
          key={`${track.field.id}:${track.bitRange.msb}`}
          track={track}
          fieldValue={isValueShownOnTrack(track.field) ? extractFieldValue(registerValue, track.field) : null}
          onPress={onFieldPress}
        />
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
