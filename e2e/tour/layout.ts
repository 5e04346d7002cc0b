import type { Page } from '@playwright/test';

export const LOOKS = {
  phone: { width: 390, height: 844, fontSize: 16 },
  small: { width: 320, height: 568, fontSize: 16 },
  'large-text': { width: 390, height: 844, fontSize: 32 },
  desktop: { width: 1280, height: 800, fontSize: 16 },
};

export type Look = (typeof LOOKS)[keyof typeof LOOKS];

/** Resizes the window, and sets the font size as the browser's settings do. */
export async function wear(page: Page, { width, height, fontSize }: Look): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.evaluate(async (size) => {
    document.documentElement.style.fontSize = `${size}px`;
    // The app hears of both in one frame, and draws in the next.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, fontSize);
}

/** Controls that are too small for a thumb, and whatever sticks out of the screen or its own box. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TARGET = 44;
    const CONTROLS =
      'a[href], input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

    return [...document.body.querySelectorAll('*')].flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      if (width * height === 0 || element.closest('[aria-hidden=true], svg, .leaflet-container')) {
        return [];
      }
      const name = `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
      if (element.matches(CONTROLS) && Math.round(Math.min(width, height)) < TARGET) {
        return [`${name} is a target of ${Math.round(width)} × ${Math.round(height)}`];
      }

      const holdsText = [...element.childNodes].some((node) => node instanceof Text);
      if (!holdsText && !element.matches(CONTROLS)) return [];
      for (let box = element.parentElement; box; box = box.parentElement) {
        if (getComputedStyle(box).overflowX === 'auto') return [];
        const edges = box.getBoundingClientRect();
        if (edges.width > 0 && (left < edges.left - 1 || right > edges.right + 1)) {
          return [`${name} overflows sideways`];
        }
      }
      return [];
    });
  });
}

/** A picture of the whole screen, with the window made tall enough that nothing needs scrolling. */
export async function saveWholeScreen(page: Page, path: string): Promise<void> {
  const size = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...(document.querySelector('[role=dialog]') ?? document).querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        // A sheet that shares the screen with a map would only grow with it.
        .filter(({ clientHeight }) => clientHeight > innerHeight / 2)
        .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight),
    ),
  );
  await page.setViewportSize({ ...size, height: size.height + hidden });
  await page.screenshot({ path });
  await page.setViewportSize(size);
}
