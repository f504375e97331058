import type { Page } from '@playwright/test';

/** Scales text, but not icons, as a phone's largest supported font setting does. Returns the undo function. */
export async function enlargeFonts(page: Page): Promise<() => Promise<void>> {
  // An animation overrides the styles that React owns without changing them.
  const animations = await page.evaluateHandle(() =>
    Array.from(document.querySelectorAll('[dir="auto"]:not([aria-hidden]), span, input, textarea'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontSize: `calc(${fontSize} * 1.5)`,
          lineHeight: `calc(${lineHeight} * 1.5)`,
        };
      })
      .map(({ element, ...style }) => element.animate(style, { fill: 'forwards' })),
  );

  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
