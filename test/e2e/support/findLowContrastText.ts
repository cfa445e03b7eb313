/**
 * Runs in the page. Finds visible text whose WCAG contrast is under 4.5:1, except icons and disabled controls.
 * axe-core cannot do this here: it gives no verdict on text under the app's transparent overlay layers.
 */
export function findLowContrastText() {
  const MIN_CONTRAST_RATIO = 4.5;
  const CANVAS_COLOR = [255, 255, 255];
  const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

  const getOpacity = (element) =>
    element ? getComputedStyle(element).opacity * getOpacity(element.parentElement) : 1;
  const formatColor = (color) =>
    `#${color.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
  const isInput = (element) => element.matches('input:not([type="checkbox"]), textarea');

  function getOwnText(element) {
    if (isInput(element)) return element.value || element.placeholder;
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return textNodes
      .map((node) => node.data)
      .join('')
      .replace(/\p{Private_Use}/gu, '')
      .trim();
  }

  function blendColor(baseColor, cssColor, opacity) {
    if (!cssColor.startsWith('rgb')) return baseColor;
    const channels = cssColor.match(/[\d.]+/g).map(Number);
    const alpha = (channels[3] ?? 1) * opacity;
    return baseColor.map((baseChannel, index) => baseChannel + (channels[index] - baseChannel) * alpha);
  }

  function paintBackground(baseColor, element) {
    const { backgroundColor, fill, fillOpacity } = getComputedStyle(element);
    return element instanceof SVGGeometryElement
      ? blendColor(baseColor, fill, fillOpacity * getOpacity(element))
      : blendColor(baseColor, backgroundColor, getOpacity(element));
  }

  function paintText(baseColor, element) {
    const { color, fill } = getComputedStyle(
      element,
      isInput(element) && !element.value ? '::placeholder' : null,
    );
    return blendColor(baseColor, element instanceof SVGElement ? fill : color, getOpacity(element));
  }

  function getLuminance(color) {
    const linearize = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    return color.reduce(
      (sum, channel, index) => sum + LUMINANCE_WEIGHTS[index] * linearize(channel / 255),
      0,
    );
  }

  function checkContrast(element) {
    const { x, y, width, height } = element.getClientRects()[0];
    const paintStack = document.elementsFromPoint(x + width / 2, y + height / 2);
    // An element that is scrolled out of view is not in the stack.
    if (!paintStack.includes(element)) return [];

    // A thin line that crosses the text, such as a chart's cursor, is not its background.
    const backgroundColor = paintStack
      .slice(paintStack.indexOf(element))
      .filter((layer) => layer.getBoundingClientRect().width >= width / 2)
      .reduceRight(paintBackground, CANVAS_COLOR);
    const textColor = paintText(backgroundColor, element);
    const luminances = [textColor, backgroundColor].map((color) => getLuminance(color) + 0.05);
    const ratio = Math.max(...luminances) / Math.min(...luminances);
    if (ratio >= MIN_CONTRAST_RATIO) return [];

    const colors = `${formatColor(textColor)} on ${formatColor(backgroundColor)}`;
    return [`Contrast ${ratio.toFixed(2)}:1, ${colors}: "${getOwnText(element).slice(0, 60)}"`];
  }

  // `elementsFromPoint` skips elements that ignore pointer events. A layer's `!important` overrides the app's.
  const hitTestStyle = document.head.appendChild(document.createElement('style'));
  hitTestStyle.textContent = '@layer { * { pointer-events: auto !important } }';
  const violations = [...document.body.querySelectorAll('*')]
    .filter(
      (element) => getOwnText(element) && element.getClientRects().length > 0 && getOpacity(element) > 0,
    )
    .filter((element) => !element.closest('[aria-disabled="true"], :disabled'))
    .flatMap(checkContrast);
  hitTestStyle.remove();
  return violations;
}
