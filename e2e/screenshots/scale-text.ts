import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Approximates the system's text size setting, which browsers lack. react-native-web drops the
 * props that limit the scale, so they are read from React's tree.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((requestedScale) => {
    function getScale(element: HTMLElement) {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
      }
      return requestedScale;
    }

    const elements = document.querySelectorAll<HTMLElement>(
      'main :is([dir], span, input, textarea)',
    );
    for (const element of elements) {
      const scale = getScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
