import { memo, type ReactNode } from 'react';

import { extractFieldValue, isBitSet } from '../../utils/bits/fieldMath';
import type { Field } from '../../utils/model/field';
import { BitCell } from './BitCell';
import type { RowGeometry } from './canvasGeometry';
import { FieldTrack, isValueShownOnTrack } from './FieldTrack';

/** They must keep their identity between renders, so that only changed cells render again. */
export type CanvasCallbacks = {
  onBitPress?: (bitIndex: number) => void;
  onBitLongPress?: (bitIndex: number) => void;
  onFieldPress?: (field: Field) => void;
};

type BitRowProps = CanvasCallbacks & {
  row: RowGeometry;
  /** The register value masked with `row.shownMask`. */
  shownValue: bigint;
};

export const BitRow = memo(function BitRow({
  row,
  shownValue,
  onBitPress,
  onBitLongPress,
  onFieldPress,
}: BitRowProps): ReactNode {
  return (
    <>
      {row.cells.map(({ bitIndex, claim, frame }) => (
        <BitCell
          key={bitIndex}
          {...frame}
          bitIndex={bitIndex}
          claim={claim}
          isSet={isBitSet(shownValue, bitIndex)}
          onPress={onBitPress}
          onLongPress={onBitLongPress}
        />
      ))}
      {row.tracks.map(({ field, frame }) => (
        <FieldTrack
          key={field.id}
          {...frame}
          field={field}
          fieldValue={isValueShownOnTrack(field) ? extractFieldValue(shownValue, field) : null}
          onPress={onFieldPress}
        />
      ))}
    </>
  );
});
