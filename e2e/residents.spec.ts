import { turnOffQris, turnOffWhatsapp } from '@core/api/channels';
import { listPayments } from '@core/api/payments';
import { createQr, settleFakeQr } from '@core/api/qris';
import type { Page } from '@playwright/test';
import { Phone } from '@server/testing/residents';
import { readFile } from 'node:fs/promises';
import { button, input } from './support/actions';
import { METER_PHOTO } from './support/round';
import { checkScreen, expect, shown, test } from './support/test';

const STRANGER = '+6289900000000';

/** Taps something that makes a QR, and gives the id of its payment. */
async function makeQr(page: Page, label: string): Promise<string> {
  const answer = page.waitForResponse(`**/api${createQr.path}`);
  await button(page, label).click();
  return ((await (await answer).json()) as { id: string }).id;
}

test('a QRIS success shows the bill as paid within 5 seconds', async ({ page, village, openAs }) => {
  const { id } = await village.addCustomer();
  await village.read(id, 135);
  await openAs(village.officer, `/collect/${id}`);
  await page.getByRole('radio', { name: 'QRIS' }).click();

  const failing = await makeQr(page, 'Tampilkan QR Rp40.000');
  await expect(shown(page, /Menunggu pembayaran · 1[45]:\d\d/)).toBeVisible();
  await checkScreen(page, 'qris');
  await village.anyone.call(settleFakeQr, { params: { paymentId: failing }, body: { status: 'failed' } });
  await expect(shown(page, /Pembayaran gagal/)).toBeVisible();

  const paymentId = await makeQr(page, 'Buat QR baru');
  await expect(page.getByRole('img', { name: 'Kode QRIS' })).toBeVisible();
  await village.anyone.call(settleFakeQr, { params: { paymentId }, body: { status: 'succeeded' } });
  await expect(shown(page, /^Lunas$/i).first()).toBeVisible({ timeout: 5000 });
  await expect(page).toHaveURL(new RegExp(`/receipts/${paymentId}`));
  expect(await village.bills(id)).toMatchObject([{ status: 'paid' }]);
});

test('a photo from an unknown number is unmatched, its sender is answered, and the manager matches it', async ({
  page,
  village,
  openAs,
}) => {
  const { id } = await village.addCustomer();
  const stranger = new Phone(village, STRANGER);
  await stranger.photograph(185, 0.7, { file: await readFile(METER_PHOTO) });
  expect(await stranger.received()).toEqual([expect.stringContaining('nomor pelanggan')]);
  await stranger.write('0001');

  await openAs(village.manager, '/inbox');
  const row = page.getByTestId('inbox-row');
  await expect(row).toContainText(STRANGER);
  await expect(row).toContainText('Belum dicocokkan');
  await checkScreen(page, 'inbox');
  await row.click();
  await expect(shown(page, 'Menurut pengirim')).toBeVisible();
  await checkScreen(page, 'inbox-unmatched');

  await button(page, /Contoh 0001/).click();
  await input(page, 'Angka di meter').fill('135');
  await expect(page.getByTestId('balance-after')).toHaveText('Rp40.000');
  await checkScreen(page, 'inbox-matched');
  await button(page, 'Terima foto').click();
  await expect(button(page, 'Lihat catatan meter')).toBeVisible();
  expect(await village.bills(id)).toMatchObject([{ total: 40_000 }]);

  await button(page, 'Kembali').click();
  await expect(shown(page, 'Tidak ada foto yang menunggu')).toBeVisible();
});

test('the manager rejects a photo, and its sender is asked for another', async ({
  page,
  village,
  openAs,
}) => {
  const phone = new Phone(village, (await village.addCustomer()).whatsapp);
  await openAs(village.manager, `/inbox/${await phone.photograph(null)}`);
  await button(page, 'Tolak foto').click();
  await button(page.getByRole('dialog'), 'Tolak foto').click();
  await expect(shown(page, 'Ditolak')).toBeVisible();
  expect((await phone.received()).at(-1)).toContain('kirim foto baru');
});

test('a resident goes from a photo to a paid bill on the demo phone, with no staff action', async ({
  page,
  village,
}) => {
  const { id } = await village.addCustomer();
  await page.goto('/demo/phone');
  await page.getByLabel('Foto meter').setInputFiles(METER_PHOTO);
  await button(page, 'Kirim').click();
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: /\/p\// }).click();

  const bill = await opened;
  await expect(bill.locator('.figure')).toHaveText('Rp40.000');
  await checkScreen(bill, 'resident-bill');
  await button(bill, 'Bayar dengan QRIS').click();
  const download = bill.waitForEvent('download');
  await bill.getByRole('link', { name: 'Simpan gambar QR' }).click();
  expect((await readFile(await (await download).path())).subarray(1, 4).toString()).toBe('PNG');
  await checkScreen(bill, 'resident-qr');

  await expect(button(page, 'Bayar QR ini')).toBeVisible();
  await checkScreen(page, 'demo-phone');
  await button(page, 'Bayar QR ini').click();
  await expect(bill.locator('.badge')).toHaveText('Lunas');
  await checkScreen(bill, 'resident-paid');
  expect((await village.manager.call(listPayments, { query: { customerId: id } })).items).toMatchObject([
    { amount: 40_000, status: 'succeeded' },
  ]);
});

test('a bill can be sent again from its customer', async ({ page, village, openAs }) => {
  const { id, whatsapp } = await village.addCustomer();
  await village.read(id, 135);
  await openAs(village.officer, `/customers/${id}`);
  await button(page, 'Kirim ulang tagihan').click();
  await expect.poll(() => new Phone(village, whatsapp).received()).toHaveLength(2);
});

test('with neither channel set up, bills go by hand or as slips, and QRIS is not offered', async ({
  page,
  village,
  openAs,
}) => {
  await village.manager.call(turnOffWhatsapp);
  await village.manager.call(turnOffQris);
  const { id } = await village.addCustomer({ address: 'RT 10 Krajan' });
  await village.addCustomer({ address: 'RT 2 Krajan', whatsapp: '' });
  const { billId } = await village.read(id, 135);
  await village.setClock('2027-02-01');

  await openAs(village.manager, `/bills/${billId}`);
  await expect(shown(page, 'Tidak dikirim')).toBeVisible();
  // The address is caught before it is opened, so that no request leaves this machine.
  await page.evaluate(() => {
    window.open = (address) => ((document.body.dataset.opened = String(address)), null);
  });
  await button(page, 'Kirim dari WhatsApp saya').click();
  const chat = new URL((await page.locator('body').getAttribute('data-opened')) ?? '');
  expect(chat.origin + chat.pathname).toBe('https://wa.me/6281200000001');
  expect(chat.searchParams.get('text')).toMatch(/^Sisa tagihan air Anda: \*Rp40.000\*/);

  await page.goto(`/collect/${id}`);
  await expect(shown(page, 'Rp40.000').first()).toBeVisible();
  await expect(page.getByRole('radio', { name: 'QRIS' })).toHaveCount(0);

  await page.goto('/runs/2027-01');
  await expect(shown(page, /WhatsApp belum aktif/)).toBeVisible();
  await checkScreen(page, 'run-without-whatsapp');
  await button(page, /slip/i).click();
  const slips = page.frameLocator('iframe');
  await expect(slips.locator('h2')).toHaveText(['Contoh 0002 (0002)', 'Contoh 0001 (0001)']);
  await checkScreen(page, 'slips');
  await page.locator('iframe').evaluate((frame: HTMLIFrameElement) => {
    frame.contentWindow?.addEventListener('beforeprint', () => (document.body.dataset.printed = 'yes'));
  });
  await button(page, 'Cetak 2 slip').click();
  await expect(page.locator('body')).toHaveAttribute('data-printed', 'yes');
});
