/** The distance at which the app's pan gestures activate. */
const DRAG_THRESHOLD_PX = 8;

/**
 * On a phone, a gesture cancels the press under it. A browser still sends a click at the end of a mouse drag,
 * which would toggle the bit that a selection started on.
 */
export function suppressClickAfterDrag(): void {
  let origin = { x: 0, y: 0 };
  let hasDragged = false;

  function handlePointerDown({ x, y }: PointerEvent): void {
    origin = { x, y };
    hasDragged = false;
  }

  function handlePointerMove({ x, y, pointerType, buttons }: PointerEvent): void {
    if (pointerType !== 'mouse' || buttons === 0) return;
    hasDragged ||= Math.hypot(x - origin.x, y - origin.y) >= DRAG_THRESHOLD_PX;
  }

  function handleClick(event: MouseEvent): void {
    // `detail` is 0 for a click that the keyboard or a script caused.
    if (hasDragged && event.detail > 0) event.stopPropagation();
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('pointermove', handlePointerMove, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
