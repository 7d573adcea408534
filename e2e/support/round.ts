import { expect, test, type Locator, type Page } from '@playwright/test';
import { packagePath } from '@server/package-path';
import { copyFileSync, mkdirSync, renameSync } from 'node:fs';
import { button } from './actions';
import { shown } from './screen';

/** A drawn meter that shows 135. */
export const METER_PHOTO = packagePath('server', 'assets', 'sample-meters', '00135.jpg');

/** Chromium plays a JPEG as its camera if the file is named as a film. */
function cameraFlags(): string[] {
  const film = packagePath('dist', 'camera.mjpeg');
  mkdirSync(packagePath('dist'), { recursive: true });
  // Moved into place, since another worker's browser may be playing it.
  copyFileSync(METER_PHOTO, `${film}.${process.pid}`);
  renameSync(`${film}.${process.pid}`, film);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
}

/** For the top of a file whose tests photograph a meter. */
export function withCamera(): void {
  test.use({
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    launchOptions: async ({ launchOptions }, provide) => provide({ ...launchOptions, args: cameraFlags() }),
  });
}

export function meterField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Angka meter/ });
}

/** Waits until the app and its round are both on the device, so that the signal may go. */
export async function readyForOffline(page: Page): Promise<void> {
  await expect(shown(page, 'Data di HP ini baru diperbarui')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
}

/** From the camera to a saved reading, for when the server is not going to read the photo. */
export async function photographAndType(page: Page, value: number): Promise<void> {
  await button(page, 'Ambil foto').click();
  await expect(shown(page, /^Sinyal lemah atau tidak ada/)).toBeVisible();
  await meterField(page).fill(String(value));
  await button(page, 'Konfirmasi').click();
  await expect(shown(page, 'Tersimpan di HP')).toBeVisible();
}

export async function takeFullAmount(page: Page): Promise<Locator> {
  await button(page, /^Terima tunai Rp/).click();
  const receipt = page.getByTestId('receipt');
  await expect(receipt).toBeVisible();
  return receipt;
}

/** Everything that the browser holds for the round: the queue's keys, and each file's name and text. */
export function deviceContents(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const settled = <Value>(request: IDBRequest<Value>): Promise<Value> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await settled(indexedDB.open('round'))).transaction('files').objectStore('files');
    return JSON.stringify([
      localStorage,
      ...(await Promise.all([store.getAllKeys(), store.getAll()].map(settled))),
    ]);
  });
}
