/**
 * Suspends the next `runTask` call for good after `stepCount` steps, so that its progress state can be captured.
 * Until then, the clock advances fast enough to end each time slice after one step.
 */
export function suspendNextTask(page, stepCount) {
  return page.evaluate((remainingStepCount) => {
    const { now } = Date;
    const { setTimeout } = window;
    let clockSkewMs = 0;
    Date.now = () => now() + (clockSkewMs += 20);
    window.setTimeout = (...timerArguments) => {
      const isTaskTimer = new Error().stack.includes('yieldToEventLoop');
      if (!isTaskTimer || --remainingStepCount > 0) return setTimeout(...timerArguments);
      Date.now = now;
      window.setTimeout = setTimeout;
    };
  }, stepCount);
}
