import { listReadings } from '@core/api/readings';
import { setNextOcr } from '@core/api/system';
import type { Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { button, input, part } from './support/actions';
import { METER_PHOTO, meterField, takeFullAmount, withCamera } from './support/round';
import { checkScreen, expect, shown, test } from './support/test';

withCamera();

async function chooseFromGallery(page: Page, name: string, bytes: Buffer) {
  const path = test.info().outputPath(name);
  writeFileSync(path, bytes);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Galeri').click();
  await (await chooser).setFiles(path);
}

test('three taps from Tasks bill 15 m³ at Rp40.000, and then come payment and the next door', async ({
  page,
  village,
  openAs,
}) => {
  await village.addCustomer({ name: 'Contoh Sepuluh', address: 'RT 01 No. 10' });
  await village.addCustomer({ name: 'Contoh Lain', address: 'RT 11 No. 1', openingBalance: 25_000 });
  const customer = await village.addCustomer({ name: 'Contoh Dua', address: 'RT 01 No. 2' });
  await village.addCustomer({ name: 'Contoh Nonaktif', status: 'inactive' });
  await openAs(village.officer, '/tasks');
  await expect(part(page, 'task')).toContainText(['Contoh Dua', 'Contoh Sepuluh', 'Contoh Lain']);
  await checkScreen(page, 'tasks');
  await page.getByRole('searchbox').fill('rt 1');
  await page.reload();
  await expect(part(page, 'task')).toContainText(['RT 01 No. 2 · Meter M-0003', 'RT 01 No. 10']);
  await expect(part(page, 'task')).toHaveCount(2);

  await part(page, 'task').first().click();
  await button(page, 'Nyalakan senter').waitFor();
  await checkScreen(page, 'camera');
  await button(page, 'Ambil foto').click();
  await expect(meterField(page)).toHaveValue('135');
  await expect(page.getByTestId('ocr-window')).toBeAttached();
  await expect(shown(page, '15 m³')).toBeVisible();
  await expect(page.getByTestId('bill-outlook')).toContainText('Harus dibayarRp40.000');
  await checkScreen(page, 'reading');
  await button(page, 'Konfirmasi').dblclick();

  await expect(shown(page, 'Tagihan terbit')).toBeVisible();
  await checkScreen(page, 'reading-saved');
  expect(await village.bills(customer.id)).toMatchObject([{ usageM3: 15, total: 40_000 }]);
  expect((await village.manager.call(listReadings)).items).toMatchObject([
    { source: 'officer', ocrValue: 135 },
  ]);

  await button(page, 'Terima pembayaran').click();
  await page.getByRole('radio', { name: 'Rp50.000' }).click();
  await expect(page.getByTestId('change')).toHaveText('KembalianRp10.000');
  await checkScreen(page, 'collect');
  await expect(await takeFullAmount(page)).toContainText('Lunas');
  await checkScreen(page, 'receipt');
  expect(await village.bills(customer.id)).toMatchObject([{ status: 'paid' }]);

  await button(page, 'Pelanggan berikutnya').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Contoh Sepuluh');
  await button(page, 'Ambil foto').click();
  await expect(meterField(page)).toHaveValue('135');
  await button(page, 'Konfirmasi').click();
  await button(page, 'Kembali ke Tugas').click();
  await expect(shown(page, '2 dari 3 dicatat')).toBeVisible();
});

test('a value below the previous one is blocked, and an officer can send it to the manager', async ({
  page,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  await village.anyone.call(setNextOcr, { body: { value: 135, confidence: 0.99 } });
  await openAs(village.officer, `/read/${customer.id}`);
  await button(page, 'Ambil foto').click();
  await expect(meterField(page)).toHaveValue('135');
  await meterField(page).fill('110');
  await button(page, 'Konfirmasi').click();

  await expect(shown(page, /^Pemakaian menjadi negatif.*\(120\)/)).toBeVisible();
  await checkScreen(page, 'reading-negative');
  expect((await village.manager.call(listReadings)).items).toEqual([]);

  await page.getByRole('checkbox', { name: /kirim ke pengelola/ }).click();
  await button(page, 'Simpan untuk diperiksa').click();
  await expect(shown(page, 'Menunggu diperiksa')).toBeVisible();
  await checkScreen(page, 'reading-pending');
  expect((await village.manager.call(listReadings)).items).toMatchObject([
    { value: 110, state: 'pending_review', reviewReasons: ['below_previous'], photoKey: expect.any(String) },
  ]);
});

test('a manager marks a rollover', async ({ page, village, openAs }) => {
  const customer = await village.addCustomer({ initialReading: 9995, meterDigits: 4 });
  await village.anyone.call(setNextOcr, { body: { value: 10, confidence: 0.99 } });
  await openAs(village.manager, `/read/${customer.id}`);
  await button(page, 'Ambil foto').click();
  await page.getByRole('checkbox', { name: /berputar/ }).click();
  await button(page, 'Konfirmasi').click();
  await expect(shown(page, 'Tagihan terbit')).toBeVisible();
  expect(await village.bills(customer.id)).toMatchObject([{ usageM3: 15, total: 40_000 }]);
});

test('a photo read with confidence 0.6 waits in Alerts until the officer types the digits', async ({
  page,
  context,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  await village.anyone.call(setNextOcr, { body: { value: 136, confidence: 0.6 } });
  await openAs(village.officer, `/read/${customer.id}`);
  await button(page, 'Ambil foto').click();
  await expect(shown(page, 'Kurang jelas, periksa')).toBeVisible();
  await checkScreen(page, 'reading-unsure');
  await button(page, 'Simpan untuk diperiksa').click();

  await expect(shown(page, 'Menunggu diperiksa')).toBeVisible();
  await checkScreen(page, 'reading-settle');
  expect((await village.manager.call(listReadings)).items).toMatchObject([{ state: 'pending_review' }]);
  expect(await village.bills(customer.id)).toEqual([]);
  const alerts = await context.newPage();
  await alerts.goto('/alerts');
  await expect(shown(alerts, /Contoh 0001/)).toBeVisible();
  await alerts.close();

  await input(page, 'Angka di meter').fill('135');
  await button(page, 'Konfirmasi angka').click();
  await expect(shown(page, 'Tagihan terbit')).toBeVisible();
  expect(await village.bills(customer.id)).toMatchObject([{ total: 40_000 }]);
  expect(await village.alerts()).toEqual([]);
});

test('with the camera denied, manual entry opens and needs a note', async ({
  page,
  context,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer({ initialReading: 1235 });
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openAs(village.officer, '/tasks');
  await part(page, 'task').click();

  await expect(shown(page, /^Kamera tidak bisa dipakai/)).toBeVisible();
  await meterField(page).fill('1.250');
  await button(page, 'Konfirmasi').click();
  await expect(shown(page, 'Tanpa foto, keterangan wajib diisi.')).toBeVisible();
  await checkScreen(page, 'reading-manual');
  expect(await village.bills(customer.id)).toEqual([]);

  await input(page, 'Keterangan (wajib)').fill('Kamera rusak');
  await button(page, 'Konfirmasi').click();
  await expect(shown(page, 'Tagihan terbit')).toBeVisible();
  expect((await village.manager.call(listReadings)).items).toMatchObject([
    { value: 1250, source: 'manual', note: 'Kamera rusak' },
  ]);
});

test('the gallery refuses what is no photo, and a photo with no digits leaves the field empty', async ({
  page,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  const photo = readFileSync(METER_PHOTO);
  await openAs(village.officer, `/read/${customer.id}`);

  await chooseFromGallery(page, 'catatan.jpg', Buffer.from('bukan foto'));
  await expect(shown(page, /^Berkas ini bukan foto/)).toBeVisible();
  await chooseFromGallery(page, 'potong.jpg', photo.subarray(0, photo.length / 2));
  await expect(shown(page, /^Foto terpotong atau rusak/)).toBeVisible();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Galeri').click()]);
  await chooser.setFiles({
    name: 'IMG_1.HEIC',
    mimeType: 'image/heic',
    buffer: Buffer.from('\0\0\0\x18ftypheic'),
  });
  await expect(shown(page, /^Foto HEIC tidak didukung/)).toBeVisible();
  await chooseFromGallery(page, 'besar.jpg', Buffer.concat([photo, Buffer.alloc(21 * 1024 * 1024)]));
  await expect(shown(page, /^Foto melebihi 20 MB/)).toBeVisible();

  await village.anyone.call(setNextOcr, { body: { value: null } });
  await chooseFromGallery(page, 'meter.jpg', photo);
  await expect(shown(page, /^Angka tidak ditemukan/)).toBeVisible();
  await expect(meterField(page)).toHaveValue('');
  await checkScreen(page, 'reading-nothing-found');
});

test('until the 10th, someone not read last month is offered that month first', async ({
  page,
  village,
  openAs,
}) => {
  const [missed, read] = [await village.addCustomer(), await village.addCustomer()];
  await village.read(read.id, 130);
  await village.setClock('2027-02-03');
  await openAs(village.officer, '/tasks');
  await expect(part(page, 'task')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Januari 2027 (1)' }).click();
  await checkScreen(page, 'tasks-last-month');
  await part(page, 'task').click();
  await button(page, 'Ambil foto').click();
  await expect(input(page, 'Angka meter Januari 2027')).toHaveValue('135');
  await checkScreen(page, 'reading-last-month');
  await button(page, 'Konfirmasi').click();

  await expect(shown(page, 'Tagihan terbit')).toBeVisible();
  expect(await village.bills(missed.id)).toMatchObject([{ period: '2027-01', total: 40_000 }]);
});

test('a slow upload gives way to typing, and the queue brings the photo later', async ({
  page,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  await page.route('**/api/media', () => undefined, { times: 1 });
  await openAs(village.officer, `/read/${customer.id}`);
  await button(page, 'Ambil foto').click();
  await expect(shown(page, /^Sinyal lemah/)).toBeVisible();
  await meterField(page).fill('135');
  await button(page, 'Konfirmasi').click();

  await expect(shown(page, 'Tagihan terbit')).toBeVisible();
  expect((await village.manager.call(listReadings)).items).toMatchObject([
    { source: 'manual', ocrValue: 135, state: 'confirmed' },
  ]);
});
