const MOVE_STEP_COUNT = 10;
const LONG_PRESS_DURATION_MS = 700;
const RELEASE_DELAY_MS = 200;
const MIN_PINCH_RADIUS = 40;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Scrolls to the element and waits until it is stationary and uncovered, as a tap would. */
async function getStartPoint(locator) {
  await locator.hover({ trial: true });
  return getCenter(locator);
}

/** Multi-step touch gestures, which Playwright lacks, sent through the Chrome DevTools Protocol. */
export function createTouch(page, cdpSession) {
  /** Each stroke is the `{ start, end }` of one finger. */
  async function performGesture(strokes, { holdMs = 0, stepCount = MOVE_STEP_COUNT } = {}) {
    const dispatchTouches = (type, progress) =>
      cdpSession.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: strokes.map(({ start, end }, id) => ({
          id,
          x: start.x + (end.x - start.x) * progress,
          y: start.y + (end.y - start.y) * progress,
        })),
      });

    await dispatchTouches('touchStart', 0);
    await page.waitForTimeout(holdMs);
    for (let step = 1; step <= stepCount; step++) await dispatchTouches('touchMove', step / stepCount);
    // Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it.
    await page.waitForTimeout(RELEASE_DELAY_MS);
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  return {
    async drag(source, target, { isAfterLongPress = false } = {}) {
      const stroke = { start: await getStartPoint(source), end: await getCenter(target) };
      await performGesture([stroke], { holdMs: isAfterLongPress ? LONG_PRESS_DURATION_MS : 0 });
    },

    async dragBy(source, { x = 0, y = 0 }) {
      const start = await getStartPoint(source);
      await performGesture([{ start, end: { x: start.x + x, y: start.y + y } }]);
    },

    async longPress(locator) {
      const start = await getStartPoint(locator);
      await performGesture([{ start, end: start }], { holdMs: LONG_PRESS_DURATION_MS, stepCount: 0 });
    },

    /** A `scale` above 1 spreads the fingers. They move horizontally around the element's center. */
    async pinch(locator, scale) {
      const { x, y } = await getStartPoint(locator);
      const startRadius = MIN_PINCH_RADIUS / Math.min(scale, 1);
      const strokes = [-startRadius, startRadius].map((offset) => ({
        start: { x: x + offset, y },
        end: { x: x + offset * scale, y },
      }));
      await performGesture(strokes);
    },
  };
}
