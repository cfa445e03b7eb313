import clamp from 'lodash/clamp';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

const BITS_PER_ROW_AT_MIN_ZOOM = 16;
const PINCH_EXPONENT = 1.5;

export function getDefaultZoom(width: number): number {
  return width === 64 ? 1 : 2;
}

export function getBitsPerRow(zoom: number): number {
  return BITS_PER_ROW_AT_MIN_ZOOM / zoom;
}

/** Multiplies `zoom` by `factor` and rounds to the nearest step: 1, 2 or 4. */
export function scaleZoom(zoom: number, factor: number): number {
  return clamp(2 ** Math.round(Math.log2(zoom * factor)), MIN_ZOOM, MAX_ZOOM);
}

/** Amplifies `pinchScale`, which leaves out the movement before the gesture activated. A scale of 1.26 is one step. */
export function getPinchZoom(startZoom: number, pinchScale: number): number {
  return scaleZoom(startZoom, pinchScale ** PINCH_EXPONENT);
}
