import intersection from 'lodash/intersection';

import { findLowContrastText } from './findLowContrastText';
import { findHorizontalOverflow, findUnlabelledControls, waitUntilStable } from './pageAudits';

async function findViolations(page) {
  await page.evaluate(waitUntilStable);
  const audits = [findHorizontalOverflow, findUnlabelledControls, findLowContrastText];
  return (await Promise.all(audits.map((audit) => page.evaluate(audit)))).flat();
}

/** Returns one line for each layout or accessibility violation in the page's current state. */
export async function auditPage(page) {
  const violations = await findViolations(page);
  // A second pass excludes a state that lasted one frame, such as a toast that began to fade.
  return violations.length === 0 ? [] : intersection(violations, await findViolations(page));
}
