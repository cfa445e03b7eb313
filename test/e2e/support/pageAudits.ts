// Playwright serializes each of these functions and runs it in the page, so they share nothing.

/** Resolves when the DOM has not changed for a few frames. A spinner never stops, hence the timeout. */
export function waitUntilStable() {
  const STABLE_DURATION_MS = 120;
  const TIMEOUT_MS = 1_500;
  return new Promise((resolve) => {
    const stopWaiting = () => {
      observer.disconnect();
      requestAnimationFrame(resolve);
    };
    let timer = setTimeout(stopWaiting, STABLE_DURATION_MS);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(stopWaiting, STABLE_DURATION_MS);
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    setTimeout(stopWaiting, TIMEOUT_MS);
  });
}

/** Finds text and controls that the screen's edge or a clipping parent cuts off sideways. */
export function findHorizontalOverflow() {
  const TOLERANCE = 1;
  const hasText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);

  function isCutOff(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, textOverflow, display } = getComputedStyle(parent);
      if (overflowX === 'visible' || display === 'contents') continue;
      if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis')
        return isCutOff(parent);
      const bounds = parent.getBoundingClientRect();
      if (left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE) return true;
    }
    return false;
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => hasText(element) || element.matches('button, input, textarea, [tabindex="0"][role]'))
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter(isCutOff)
    .map((element) => `Horizontal overflow: "${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`);
}

/** Neither an icon font's glyph nor a placeholder counts as a label. */
export function findUnlabelledControls() {
  const ROLES = ['button', 'link', 'switch', 'checkbox', 'radio', 'tab', 'slider', 'menuitem', 'combobox'];
  const controlSelector = `button, input, textarea, ${ROLES.map((role) => `[role="${role}"]`).join()}`;
  const getName = (element) =>
    (element.ariaLabel ?? (element.ariaLabelledByElements?.[0] ?? element).innerText ?? '')
      .replace(/\p{Private_Use}/gu, '')
      .trim();

  return [...document.querySelectorAll(`${controlSelector}, [tabindex="0"]:not([role])`)]
    .filter(
      (element) => element.getBoundingClientRect().height > 0 && !element.closest('[aria-hidden="true"]'),
    )
    .flatMap((element) => {
      if (!getName(element))
        return [`No label: ${element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`];
      return element.matches(controlSelector) ? [] : [`No role: "${getName(element)}"`];
    });
}
