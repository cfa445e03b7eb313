import clamp from 'lodash/clamp';

/** The visible interval, in samples. Sample `i` spans `i` to `i + 1`. Both values may be fractional. */
export type Viewport = { start: number; span: number };

export const MIN_VIEWPORT_SPAN = 8;

function clampViewport({ start, span }: Viewport, sampleCount: number): Viewport {
  return { start: clamp(start, 0, sampleCount - span), span };
}

/** Magnifies by `scale`. The sample position `anchor` stays at the same point on screen. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  anchor: number,
  sampleCount: number,
): Viewport {
  const span = Math.min(Math.max(viewport.span / scale, MIN_VIEWPORT_SPAN), sampleCount);
  return clampViewport({ start: anchor - getViewportFraction(viewport, anchor) * span, span }, sampleCount);
}

/** Moves by `fraction` of the visible span; a positive fraction moves toward later samples. */
export function panViewport({ start, span }: Viewport, fraction: number, sampleCount: number): Viewport {
  return clampViewport({ start: start + fraction * span, span }, sampleCount);
}

export function getSampleCenter(sampleIndex: number): number {
  return sampleIndex + 0.5;
}

/** Returns 0 for the left edge and 1 for the right edge. */
export function getViewportFraction({ start, span }: Viewport, position: number): number {
  return (position - start) / span;
}

export function getViewportPosition({ start, span }: Viewport, fraction: number): number {
  return start + fraction * span;
}

export function getSampleAtFraction(viewport: Viewport, fraction: number, sampleCount: number): number {
  const lastIndex = Math.min(Math.ceil(viewport.start + viewport.span), sampleCount) - 1;
  return clamp(Math.floor(getViewportPosition(viewport, fraction)), Math.floor(viewport.start), lastIndex);
}

export function isSampleVisible(viewport: Viewport, sampleIndex: number): boolean {
  const fraction = getViewportFraction(viewport, getSampleCenter(sampleIndex));
  return fraction >= 0 && fraction <= 1;
}

/** Centers the sample, unless it is already visible. */
export function revealSample(viewport: Viewport, sampleIndex: number, sampleCount: number): Viewport {
  if (isSampleVisible(viewport, sampleIndex)) return viewport;
  const { span } = viewport;
  return clampViewport({ start: getSampleCenter(sampleIndex) - span / 2, span }, sampleCount);
}

/**
 * Returns a power of two. Buckets start at its multiples, so that a lane keeps its shape while it is panned.
 */
export function getBucketSize({ span }: Viewport, maxBucketCount: number): number {
  return 2 ** Math.max(0, Math.ceil(Math.log2(span / maxBucketCount)));
}
