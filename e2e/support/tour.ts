import { expect, type Page, type Request } from '@playwright/test';
import { packagePath } from '@server/package-path';
import { readdirSync } from 'node:fs';

/** Every route file of the app, as its address: `/bills/[id]`. */
export function appRoutes(): string[] {
  return readdirSync(packagePath('mobile-app', 'src', 'app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);
}

/** Gives a wait that ends when the screen has its code and data, and has drawn them. */
export function watchLoading(page: Page): () => Promise<void> {
  const open = new Set<Request>();
  page.on('request', (request) => open.add(request));
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  page.on('domcontentloaded', () => open.clear());
  const skeletons = page.getByRole('progressbar', { name: /^(Memuat|Loading)/ });

  return () =>
    expect(async () => {
      await page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
      expect([...open].map((request) => request.url())).toEqual([]);
      expect(await skeletons.count()).toBe(0);
    }).toPass({ intervals: [50], timeout: 20_000 });
}

/** Changes the address as the browser's Forward does, which is much quicker than loading the app again. */
export async function goWithin(page: Page, path: string): Promise<void> {
  await page.evaluate((address) => {
    history.replaceState(history.state, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** What sticks out past the window's side. The app clips its page, so no scroll bar would give that away. */
export function cutOff(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('#root *')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOutside = width > 0 && (left < -1 || right > innerWidth + 1);
        const isContent = element.childElementCount === 0 && !element.closest('[aria-hidden="true"]');
        return isOutside && isContent && !scrollsSideways(element.parentElement);
      })
      .map((element) => element.textContent || element.outerHTML.slice(0, 200));
  });
}
