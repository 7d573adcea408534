import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { join } from 'node:path';

const PICTURE_SIZES = [
  { width: 390, height: 1500 },
  { width: 1280, height: 900 },
];

/** Text that is on screen. Screens further back in the history stay in the page, hidden, and do not count. */
export function shown(within: Page | Locator, text: string | RegExp): Locator {
  return within.getByText(text, { exact: true }).filter({ visible: true });
}

async function savePictures(page: Page, folder: string, name: string): Promise<void> {
  const before = page.viewportSize();
  for (const size of PICTURE_SIZES) {
    await page.setViewportSize(size);
    // Only pictures for people to look at depend on this pause, while the layout settles.
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(folder, `${name}-${size.width}.png`) });
  }
  if (before) await page.setViewportSize(before);
}

/** Fails on a serious accessibility fault in what is on screen. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOTS) await savePictures(page, process.env.SCREENSHOTS, name);
  // Loading axe and describing what passes take longer than the checks do, so neither is done without need.
  const isLoaded = await page.evaluate(() => 'axe' in window && frames.length === 0);
  const { violations } = await new AxeBuilder({ page, axeSource: isLoaded ? ';' : undefined })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
    );
  expect.soft(faults, `accessibility of ${name}`).toEqual([]);
}
