/** Runs in the page. `text-size-adjust` scales the font size and line height and nothing else, as a phone does. */
function scaleText(fontScale) {
  const TEXT_SELECTOR = '[dir], span, input, textarea';

  // react-native-web drops the two props that limit scaling, so they are read from the React tree.
  function findInheritedProp(element, propName) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.[propName] === undefined) fiber = fiber.return;
    return fiber?.memoizedProps[propName];
  }

  function getTextScale(element) {
    if (findInheritedProp(element, 'allowFontScaling') === false) return 1;
    return Math.min(fontScale, findInheritedProp(element, 'maxFontSizeMultiplier') ?? Infinity);
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      element.style.textSizeAdjust ||= `${100 * getTextScale(element)}%`;
    }
  }).observe(document, { subtree: true, childList: true });
}

/** Emulates the system text size, with `allowFontScaling` and `maxFontSizeMultiplier`. Call it before loading. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleText, fontScale);

  // react-native-web reports a constant `fontScale` of 1 in `useWindowDimensions`.
  await page.route('**/assets/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1,/g, `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
