import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const SMALL_VIEWPORT = { width: 320, height: 568 };
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const HIDE_DEV_TOOLS_CSS = '[data-testid="test-logins"] { display: none !important; }';

/** Resolves once two consecutive captures are equal, or after the last try on an animated screen. */
async function waitUntilStable(page: Page): Promise<void> {
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < 6; attempt++) {
    const current = await page.screenshot({ type: 'jpeg', quality: 30, scale: 'css' });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
}

/**
 * Writes `screenshots/<name>-<scheme>-<width>.png` for both colour schemes and both viewports, and
 * fails the test on a serious accessibility violation. `scrollTarget` is kept in view.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
    await page.setViewportSize(viewport);
    // Chromium fires no change event when a render reads the media query before the next frame.
    await waitUntilStable(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await scrollTarget?.scrollIntoViewIfNeeded();
      await waitUntilStable(page);
      const path = `screenshots/${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path, style: HIDE_DEV_TOOLS_CSS });
      if (viewport === DEFAULT_VIEWPORT)
        expect.soft(await listSeriousViolations(page), path).toEqual([]);
    }
  }
}

/** Captures once `text` is visible, and keeps it in view. */
export async function captureAfterText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  const target = page.getByText(text).filter({ visible: true }).first();
  await expect(target).toBeVisible();
  await captureScreen(page, name, target);
}

export async function captureSkeleton(page: Page, name: string): Promise<void> {
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }).filter({ visible: true }),
  ).toBeVisible();
  await captureScreen(page, name);
}
