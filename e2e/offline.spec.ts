import { getMe } from '@core/api/accounts';
import { listPayments } from '@core/api/payments';
import { eraseCustomer } from '@core/api/privacy';
import { correctReading, listReadings } from '@core/api/readings';
import type { Page } from '@playwright/test';
import { button, input, part } from './support/actions';
import {
  deviceContents,
  meterField,
  photographAndType,
  readyForOffline,
  takeFullAmount,
  withCamera,
} from './support/round';
import { checkScreen, expect, shown, test } from './support/test';

withCamera();
test.use({ serviceWorkers: 'allow' });

async function expectEmptyQueue(page: Page) {
  await expect(shown(page, 'Semua sudah terkirim')).toBeVisible({ timeout: 60_000 });
}

test('a reading and cash saved in airplane mode each sync once on reconnecting', async ({
  page,
  context,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  await openAs(village.officer, '/tasks');
  await readyForOffline(page);
  await context.setOffline(true);

  await part(page, 'task').click();
  await photographAndType(page, 135);
  await checkScreen(page, 'offline-saved');
  await button(page, 'Terima pembayaran').click();
  await expect(await takeFullAmount(page)).toContainText('Belum terkirim');
  await checkScreen(page, 'offline-receipt');
  await button(page, 'Kembali ke Tugas').click();
  await expect(shown(page, 'Semua meter sudah dicatat')).toBeVisible();
  await expect(shown(page, /^Data di HP ini per 25 Jan 2027, 10\.0/)).toBeVisible();
  await checkScreen(page, 'offline-tasks');
  await button(page, 'Antrean: 2 belum terkirim').click();
  await expect(part(page, 'queue-item')).toContainText(['Angka meter 135', 'Tunai Rp40.000']);
  await checkScreen(page, 'queue');
  expect(await village.bills(customer.id)).toEqual([]);

  await context.setOffline(false);
  await expectEmptyQueue(page);
  await checkScreen(page, 'queue-empty');
  expect(await village.bills(customer.id)).toMatchObject([{ total: 40_000, status: 'paid' }]);
  expect((await village.manager.call(listReadings)).items).toMatchObject([{ photoKey: expect.any(String) }]);
  expect(
    (await village.manager.call(listPayments, { query: { customerId: customer.id } })).items,
  ).toHaveLength(1);
});

test('with no signal the app starts cold, searches, reads and collects, and reloads lose nothing', async ({
  page,
  context,
  village,
  openAs,
}) => {
  await village.addCustomer();
  const customer = await village.addCustomer({ name: 'Contoh Dicari', openingBalance: 10_000 });
  await openAs(village.officer, '/tasks');
  await readyForOffline(page);
  await context.setOffline(true);

  await page.goto('/customers');
  await page.getByRole('searchbox').fill('dicari');
  await expect(shown(page, 'Contoh 0001')).toBeHidden();
  await shown(page, 'Contoh Dicari').click();
  await button(page, 'Catat meter').click();
  await photographAndType(page, 135);
  await page.reload();
  await expect(shown(page, 'Meter ini sudah dicatat untuk bulan tersebut.')).toBeVisible();
  await button(page, 'Terima pembayaran').click();
  await takeFullAmount(page);
  await page.reload();
  await expect(page.getByTestId('receipt')).toContainText(/Rp50\.000.*Belum terkirim/);
  await page.goto(`/collect/${customer.id}`);
  await expect(shown(page, 'Tidak ada tagihan')).toBeVisible();
  await page.goto('/sync');
  await expect(part(page, 'queue-item')).toHaveCount(2);

  await context.setOffline(false);
  await expectEmptyQueue(page);
  expect(await village.bills(customer.id)).toMatchObject([{ total: 50_000, status: 'paid' }]);
  expect(await village.balance(customer.id)).toBe(0);
  expect((await village.manager.call(listReadings)).items).toMatchObject([{ photoKey: expect.any(String) }]);
});

test('two officers take cash for one bill with no signal: both are kept, and the manager sees the credit', async ({
  page,
  browser,
  village,
  openAs,
  baseURL,
}) => {
  const customer = await village.addCustomer();
  await village.read(customer.id, 135);
  const colleague = await village.addStaff('officer');
  const otherPhone = await browser.newContext({ baseURL });
  const other = await otherPhone.newPage();
  await other.goto('/api/health');
  const session = {
    'session-token': colleague.token,
    'session-account': JSON.stringify(await colleague.call(getMe)),
  };
  await other.evaluate((items) => void Object.assign(localStorage, items), session);
  await Promise.all([openAs(village.officer, '/tasks'), other.goto('/tasks')]);

  for (const phone of [page, other]) {
    await readyForOffline(phone);
    await phone.context().setOffline(true);
    await phone.goto(`/collect/${customer.id}`);
    await expect(await takeFullAmount(phone)).toContainText('Belum terkirim');
  }
  for (const phone of [page, other]) await phone.context().setOffline(false);
  await expect.poll(() => village.balance(customer.id), { timeout: 60_000 }).toBe(-40_000);
  await otherPhone.close();

  await openAs(village.manager, '/alerts');
  await expect(button(page, /Kelebihan bayar/)).toContainText('Rp40.000');
});

test('two tabs see and keep each other’s items', async ({ page, context, village, openAs }) => {
  const customer = await village.addCustomer({ openingBalance: 40_000 });
  await openAs(village.officer, '/tasks');
  await readyForOffline(page);
  await context.setOffline(true);
  const second = await context.newPage();
  for (const tab of [page, second]) await tab.goto(`/collect/${customer.id}`);
  await button(second, 'Terima tunai Rp40.000').waitFor();

  await input(page, 'Jumlah dibayar').fill('15.000');
  await takeFullAmount(page);
  await button(second, 'Terima tunai Rp25.000').waitFor();
  await takeFullAmount(second);
  await page.goto('/sync');
  await expect(part(page, 'queue-item')).toHaveCount(2);

  await context.setOffline(false);
  await expectEmptyQueue(page);
  await expect(second.getByTestId('receipt')).not.toContainText('Belum terkirim');
  expect(await village.balance(customer.id)).toBe(0);
});

test('refused readings say why; one is mended and one discarded, and cash passes them', async ({
  page,
  context,
  village,
  openAs,
}) => {
  const [corrected, readTwice] = [await village.addCustomer(), await village.addCustomer()];
  const january = await village.read(corrected.id, 125);
  await village.setClock('2027-02-25');
  await openAs(village.officer, '/tasks');
  await readyForOffline(page);
  await context.setOffline(true);
  await part(page, 'task').first().click();
  await photographAndType(page, 128);
  await button(page, 'Pelanggan berikutnya').click();
  await photographAndType(page, 135);
  await button(page, 'Terima pembayaran').click();
  await takeFullAmount(page);
  await village.manager.call(correctReading, { params: { id: january.id }, body: { value: 130 } });
  await village.read(readTwice.id, 135);

  await page.goto('/sync');
  await context.setOffline(false);
  await expect(part(page, 'queue-item')).toHaveText([/Ditolak.*Dicoba \d kali/, /Ditolak/], {
    timeout: 60_000,
  });
  await expect(shown(page, /^Pemakaian menjadi negatif.*\(130\)/)).toBeVisible();
  await expect(shown(page, 'Meter ini sudah dicatat untuk bulan tersebut.')).toBeVisible();
  expect(await village.balance(readTwice.id)).toBe(0);
  await checkScreen(page, 'queue-refused');

  await button(page, 'Buang').last().click();
  await button(page.getByRole('dialog'), 'Buang').click();
  await button(page, 'Perbaiki').click();
  await meterField(page).fill('135');
  await checkScreen(page, 'queue-mend');
  await button(page.getByRole('dialog'), 'Kirim ulang').click();
  await expectEmptyQueue(page);
  expect((await village.bills(corrected.id))[1]).toMatchObject({ period: '2027-02', usageM3: 5 });
});

test('an erased customer leaves the officer’s phone at its next sync, and their cash still arrives', async ({
  page,
  context,
  village,
  openAs,
}) => {
  const traces = /Rahasia|Tersembunyi|99990001|Anjingnya|\.jpg/g;
  const { id } = await village.addCustomer({
    name: 'Contoh Rahasia',
    address: 'Gang Tersembunyi',
    whatsapp: '+6281299990001',
  });
  await openAs(village.officer, '/tasks');
  await readyForOffline(page);
  await context.setOffline(true);
  await part(page, 'task').click();
  await button(page, 'Ambil foto').click();
  await meterField(page).fill('135');
  await input(page, 'Keterangan (boleh kosong)').fill('Anjingnya galak');
  await button(page, 'Konfirmasi').click();
  await button(page, 'Terima pembayaran').click();
  await takeFullAmount(page);
  expect(new Set((await deviceContents(page)).match(traces)).size).toBe(5);

  await village.manager.call(eraseCustomer, { params: { id }, body: { toldInPerson: true } });
  await context.setOffline(false);

  await expect.poll(() => village.balance(id), { timeout: 60_000 }).toBe(-40_000);
  await expect.poll(() => deviceContents(page)).not.toMatch(new RegExp(traces.source));
  await expect(page.getByTestId('receipt')).not.toContainText('Rahasia');
});

test('the app can be installed, and takes a new release between doors with its queue intact', async ({
  page,
  context,
  village,
  openAs,
}) => {
  await village.addCustomer();
  await openAs(village.officer, '/tasks');
  await readyForOffline(page);
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data ?? '')]).toMatchObject([[], { display: 'standalone', start_url: '/' }]);

  await part(page, 'task').click();
  await button(page, 'Ketik').click();
  await meterField(page).fill('135');
  await input(page, 'Keterangan (wajib)').fill('Kaca buram');
  // The same worker under another address is, to the browser, a new release.
  await page.evaluate(() => void navigator.serviceWorker.register('/sw.js?release=2'));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
    .toBe(true);
  await context.setOffline(true);
  await button(page, 'Konfirmasi').click();
  await expect(shown(page, 'Tersimpan di HP')).toBeVisible();

  const reloaded = page.waitForEvent('load');
  await button(page, 'Kembali ke Tugas').click();
  await reloaded;
  await expect(button(page, 'Antrean: 1 belum terkirim')).toBeVisible();
});
