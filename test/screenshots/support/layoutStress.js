const LONG_SUFFIX = ' Konstantynopolitańczykowianeczka-Вернигоренко Międzynarodowa';
const LENGTHENED_FIELDS = /^(name|title|[a-z]+(Name|Title))$/;

/** Appends a long suffix to every name and title that the server sends, without changing its data. */
function lengthenNames(page, serverUrl) {
  const appendSuffix = (key, value) =>
    typeof value === 'string' && value !== '' && LENGTHENED_FIELDS.test(key) ? value + LONG_SUFFIX : value;
  return page.route(`${serverUrl}/**`, async (route) => {
    const url = route.request().url();
    const isRead = route.request().method() === 'GET' || url.endsWith('/carry-over');
    if (!isRead || url.includes('/files/')) {
      return route.fallback();
    }
    const response = await route.fetch();
    return route.fulfill({ response, json: JSON.parse(await response.text(), appendSuffix) });
  });
}

/**
 * Scales the text on screen as a phone's 200% font size does. React Native Web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React element above each DOM node. Returns a handle to the
 * function that restores the sizes.
 */
function enlargeText(page) {
  return page.evaluateHandle(() => {
    function getFontScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
          return 1;
        }
        if (maxFontSizeMultiplier) {
          return maxFontSizeMultiplier;
        }
      }
      return 2;
    }

    const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
    const applyStyles = (styles) =>
      elements.forEach(({ style }, index) => Object.assign(style, styles[index]));
    const originalStyles = elements.map(({ style: { fontSize, lineHeight } }) => ({ fontSize, lineHeight }));
    const scaledStyles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleSize = (size) => `${parseFloat(size) * getFontScale(element)}px`;
      return { fontSize: scaleSize(fontSize), lineHeight: scaleSize(lineHeight) };
    });
    applyStyles(scaledStyles);
    return () => applyStyles(originalStyles);
  });
}

/** Lists the controls on screen that lack a role or a label, or whose target is under 44 points. */
function listControlFaults(page) {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 43.5;
    // A chart is one image, and WCAG exempts a link inside a sentence and a small target that repeats a large
    // one: a message's time opens the same actions as a long press on its bubble. An empty presentation
    // element is the focus trap of React Native Web's modal.
    const EXEMPT_SELECTOR =
      '[aria-hidden=true], [role=img], [dir=auto] [role=link], [data-testid=messageTime], [role=presentation]:empty';
    const controls = [...document.querySelectorAll('button, input, textarea, [tabindex="0"]')].filter(
      (element) => element.checkVisibility() && !element.closest(EXEMPT_SELECTOR),
    );
    return controls.flatMap((element) => {
      const label = element.ariaLabel ?? element.innerText.trim();
      const { width, height } = element.getBoundingClientRect();
      const faults = [
        !element.role && !element.matches('button, input, textarea') && 'no role',
        !label && 'no label',
        /^[a-z]\w*([.:][a-z]\w*)+$|\{\{/.test(label) && element.ariaLabel && 'untranslated label',
        Math.min(width, height) < MIN_TARGET_SIZE && `target ${Math.round(width)} × ${Math.round(height)}`,
      ];
      return faults.filter(Boolean).map((fault) => `${fault}: ${element.role} "${label.slice(0, 30)}"`);
    });
  });
}

module.exports = { enlargeText, lengthenNames, listControlFaults };
