import { memo, useCallback, useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';

import { LONG_PRESS_DURATION_MS } from '../../component/BitCanvas/BitCell';
import { BitGrid } from '../../component/BitCanvas/BitGrid';
import { findNearestBit, getCanvasGeometry } from '../../component/BitCanvas/canvasGeometry';
import { useMeasuredWidth } from '../../component/layout/useMeasuredWidth';
import { useAppSelector } from '../../redux/hooks';
import { selectLayout, selectRegisterValue } from '../../redux/layout/layoutSelectors';
import { createBitRange, type BitRange } from '../../utils/bits/bitRange';
import { getFieldMask } from '../../utils/bits/fieldMath';
import type { Field } from '../../utils/model/field';
import { getBitsPerRow, getPinchZoom } from './zoom';

type EditableCanvasProps = {
  ownerId: string;
  zoom: number;
  selectedRange: BitRange | undefined;
  onZoomChange: (zoom: number) => void;
  onBitPress: (bitIndex: number) => void;
  onRangeSelect: (bitRange: BitRange) => void;
  onFieldPress: (field: Field) => void;
};

type Point = { x: number; y: number };

/** Subscribes to the value here, so that a toggle does not configure the gestures again. */
function CurrentValueGrid({
  ownerId,
  ...gridProps
}: Omit<ComponentProps<typeof BitGrid>, 'registerValue'> & { ownerId: string }): ReactNode {
  const registerValue = useAppSelector((state) => selectRegisterValue(state, ownerId));
  return <BitGrid registerValue={registerValue} {...gridProps} />;
}

export const EditableCanvas = memo(function EditableCanvas({
  ownerId,
  zoom,
  selectedRange,
  onZoomChange,
  onBitPress,
  onRangeSelect,
  onFieldPress,
}: EditableCanvasProps): ReactNode {
  const layout = useAppSelector((state) => selectLayout(state, ownerId));
  const [canvasWidth, handleLayout] = useMeasuredWidth();
  const geometry = useMemo(
    () => getCanvasGeometry(layout, getBitsPerRow(zoom), canvasWidth),
    [layout, zoom, canvasWidth],
  );
  const anchorBitIndexRef = useRef(0);
  const pinchStartZoomRef = useRef(zoom);

  function setAnchor({ x, y }: Point): void {
    anchorBitIndexRef.current = findNearestBit(geometry, x, y);
  }

  function extendSelection({ x, y }: Point): void {
    onRangeSelect(createBitRange(anchorBitIndexRef.current, findNearestBit(geometry, x, y)));
  }

  const selectionConfig: PanGestureConfig = {
    maxPointers: 1,
    onBegin: setAnchor,
    onActivate: extendSelection,
    onUpdate: extendSelection,
  };
  const sidewaysDrag = usePanGesture({ ...selectionConfig, activeOffsetX: [-8, 8], failOffsetY: [-12, 12] });
  const longPressDrag = usePanGesture({ ...selectionConfig, activateAfterLongPress: LONG_PRESS_DURATION_MS });
  const pinch = usePinchGesture({
    onActivate: () => {
      pinchStartZoomRef.current = zoom;
    },
    onUpdate: ({ scale }) => onZoomChange(getPinchZoom(pinchStartZoomRef.current, scale)),
  });
  const gesture = useCompetingGestures(pinch, sidewaysDrag, longPressDrag);

  const selectBit = useCallback(
    (bitIndex: number) => onRangeSelect(createBitRange(bitIndex, bitIndex)),
    [onRangeSelect],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={handleLayout}>
        <CurrentValueGrid
          ownerId={ownerId}
          geometry={geometry}
          outlinedMask={selectedRange ? getFieldMask(selectedRange) : 0n}
          onBitPress={onBitPress}
          onBitLongPress={selectBit}
          onFieldPress={onFieldPress}
        />
      </View>
    </GestureDetector>
  );
});
