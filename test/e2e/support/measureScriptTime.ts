const START_MARK = 'interaction';
const PAINT_MARK = 'painted';
const SCRIPT_EVENT_NAMES = ['FunctionCall', 'RunMicrotasks'];

/** Sums the CPU time of scripts from each start mark to its paint mark. A nested trace event counts once. */
function sumScriptDurations(traceEvents) {
  const { pid, tid } = traceEvents.find((event) => event.name === START_MARK);
  const mainThreadEvents = traceEvents
    .filter((event) => event.pid === pid && event.tid === tid)
    .sort((first, second) => first.ts - second.ts);

  const samples = [];
  let isMeasuring = false;
  let scriptEndTime = 0;
  let domEvent = { type: '', endTime: 0 };
  for (const { name, ts, dur, tdur = 0, args } of mainThreadEvents) {
    if (name === START_MARK) samples.push([]);
    if (name === START_MARK || name === PAINT_MARK) isMeasuring = name === START_MARK;
    if (!isMeasuring || ts < scriptEndTime) continue;
    if (name === 'EventDispatch') domEvent = { type: args.data.type, endTime: ts + dur };
    if (!SCRIPT_EVENT_NAMES.includes(name)) continue;
    scriptEndTime = ts + dur;
    samples.at(-1).push({ eventType: ts < domEvent.endTime ? domEvent.type : '', durationMs: tdur / 1_000 });
  }
  return samples;
}

/**
 * Runs each of `interactions` and waits for the next paint. Returns, for each, the scripts that ran:
 * `{ eventType, durationMs }`, where `eventType` is the DOM event that a script handled, or empty.
 */
export async function measureScriptTime(page, interactions) {
  const browser = page.context().browser();
  await browser.startTracing(page, { categories: ['devtools.timeline', 'v8.execute', 'blink.user_timing'] });
  for (const interact of interactions) {
    await page.evaluate((markName) => void performance.mark(markName), START_MARK);
    await interact();
    await page.evaluate(async (markName) => {
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      performance.mark(markName);
    }, PAINT_MARK);
  }
  return sumScriptDurations(JSON.parse(await browser.stopTracing()).traceEvents);
}
