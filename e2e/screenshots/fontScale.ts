import type { Page } from '@playwright/test';

/** The multiple of the default text size that the system reports. */
export const FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Multiplies the font size and line height of every Text and TextInput, as React Native does. */
function scaleTextElements(fontScale: number): void {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

  // react-native-web does not pass the scaling props to the DOM, so they are read from the element's component.
  function getMultiplier(element: HTMLElement): number {
    const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let fiber = hostFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier !== undefined) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleElement(element: HTMLElement): void {
    element.removeAttribute('data-scaled');
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = getMultiplier(element);
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`;
    element.style.setProperty('--font-size', `${parseFloat(fontSize) * multiplier}px`);
    element.style.setProperty('--line-height', scaledLineHeight);
    element.setAttribute('data-scaled', '');
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(
    '[data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important }',
  );
  document.adoptedStyleSheets.push(styleSheet);

  const observer = new MutationObserver((mutations) => {
    for (const { type, target } of mutations) {
      if (type === 'attributes' && target instanceof HTMLElement && target.matches(TEXT_SELECTOR)) scaleElement(target);
    }
    if (mutations.some(({ type }) => type === 'childList')) {
      document.querySelectorAll<HTMLElement>(`:is(${TEXT_SELECTOR}):not([data-scaled])`).forEach(scaleElement);
    }
    // Discards the mutations of `scaleElement`, which would call the observer again.
    observer.takeRecords();
  });
  observer.observe(document, { subtree: true, childList: true, attributeFilter: ['style', 'class'] });
}

/** Emulates the system text size, which a browser does not have. Call it before the page loads. */
export async function emulateFontScale(page: Page): Promise<void> {
  await page.addInitScript(scaleTextElements, FONT_SCALE);
  // react-native-web's Dimensions module reports a constant `fontScale`.
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
}
