import axe from 'axe-core';

import {
  findHorizontalOverflow,
  findLowContrastText,
  findUnlabelledControls,
  waitUntilStable,
} from './pageAudits';

/** Returns one line for each layout or accessibility violation in the page's current state. */
export async function auditPage(page) {
  await page.evaluate(waitUntilStable);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);

  const violations = [];
  for (const findViolations of [findHorizontalOverflow, findUnlabelledControls, findLowContrastText]) {
    violations.push(...(await page.evaluate(findViolations)));
  }
  return [...new Set(violations)];
}
