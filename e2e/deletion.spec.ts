import { getMe } from '@core/api/accounts';
import { getCustomer, listCustomers } from '@core/api/customers';
import { Phone } from '@server/testing/residents';
import { button, input } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

const UNDERSTOOD = 'Saya paham ini tidak bisa dibatalkan';

test("a resident's HAPUS DATA is seen with its age and carried out, keeping the debt and then writing it off", async ({
  page,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  const phone = new Phone(village, customer.whatsapp);
  await village.read(customer.id, 135);
  await phone.write('HAPUS DATA');
  await village.setClock('2027-01-28');
  await openAs(village.manager, '/settings/deletion-requests');
  await expect(button(page, /^Contoh 0001/)).toContainText('Menunggu 3 hari');
  await checkScreen(page, 'deletion-requests');
  await button(page, /^Contoh 0001/).click();
  await expect(shown(page, 'Warga meminta datanya dihapus')).toBeVisible();
  await checkScreen(page, 'deletion-customer');

  const sheet = page.getByRole('dialog');
  await button(page, 'Hapus data').click();
  await sheet.getByRole('radio', { name: /^Nonaktifkan dan hapus/ }).click();
  await sheet.getByRole('checkbox', { name: UNDERSTOOD }).click();
  await expect(button(sheet, 'Hapus sekarang')).toBeDisabled();
  await sheet.getByRole('radio', { name: /^Tetap ditagih/ }).click();
  await checkScreen(page, 'deletion-sheet');
  await button(sheet, 'Hapus sekarang').click();
  await expect(shown(page, /^Hanya nama, alamat/)).toBeVisible();
  const stored = (): Promise<unknown> => village.manager.call(getCustomer, { params: customer });
  expect(await stored()).toMatchObject({ name: 'Contoh 0001', whatsapp: '', meterNo: '', balance: 40_000 });

  await button(page, 'Hapus data').click();
  await sheet.getByRole('radio', { name: /^Hapuskan utangnya/ }).click();
  await sheet.getByRole('checkbox', { name: UNDERSTOOD }).click();
  await button(sheet, 'Hapus sekarang').click();
  await expect(shown(page, 'Data pribadi pelanggan ini sudah dihapus.')).toBeVisible();
  await expect(shown(page, /Contoh 0001/)).toHaveCount(0);
  await checkScreen(page, 'deletion-erased');
  expect(await stored()).toMatchObject({ name: '', balance: 0 });
});

test('a request made at the office is noted, and a customer with no bills is deleted', async ({
  page,
  village,
  openAs,
}) => {
  await openAs(village.manager, `/customers/${(await village.addCustomer()).id}`);
  await button(page, 'Catat permintaan untuk nanti').click();
  await expect(shown(page, 'Diminta hari ini')).toBeVisible();
  await button(page, 'Hapus data').click();
  await page.getByRole('radio', { name: /^Hapus pelanggan/ }).click();
  await page.getByRole('checkbox', { name: UNDERSTOOD }).click();
  await button(page, 'Hapus sekarang').click();
  await expect(page).toHaveURL(/customers$/);
  await expect(shown(page, /Contoh 0001/)).toHaveCount(0);
  expect((await village.manager.call(listCustomers)).items).toEqual([]);
});

test('deleting my data asks twice, keeps me signed in if it fails, and then clears the device', async ({
  page,
  context,
  village,
  openAs,
}) => {
  await openAs(village.officer, '/settings');
  await button(page, 'Hapus data saya').click();
  await expect(shown(page, 'Yang tetap ada')).toBeVisible();
  await checkScreen(page, 'delete-my-data');
  await button(page, 'Lanjutkan').click();
  await context.setOffline(true);
  await button(page, 'Ya, hapus data saya').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Server tidak terjangkau');
  await expect(page).toHaveURL(/settings/);

  await context.setOffline(false);
  await button(page, 'Ya, hapus data saya').click();
  await expect(page).toHaveURL(/sign-in/);
  expect((await village.officer.attempt(getMe)).status).toBe(401);
  await expect
    .poll(async () => JSON.stringify(await context.storageState({ indexedDB: true })))
    .not.toMatch(/Petugas Contoh|contoh\.example/);
});

test('the last manager is offered a hand-over, or closes the utility after exporting its books', async ({
  page,
  village,
  openAs,
}) => {
  await village.addCustomer();
  await openAs(village.manager, '/settings');
  await expect(button(page, 'Tutup layanan air')).toBeVisible();
  await button(page, 'Hapus data saya').click();
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'Serahkan ke pengelola lain')).toBeVisible();
  await button(sheet, 'Tutup layanan air').click();
  const close = button(sheet, 'Tutup dan hapus semuanya');
  await expect(close).toBeDisabled();

  const download = page.waitForEvent('download');
  await button(sheet, 'Unduh seluruh pembukuan').click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await input(sheet, 'Ketik nama layanan').fill('Tirta');
  await close.click();
  await expect(shown(sheet, 'Ini bukan nama layanan air Anda.')).toBeVisible();
  await checkScreen(page, 'close-utility');
  await input(sheet, 'Ketik nama layanan').fill('Tirta Contoh');
  await close.click();
  await expect(page).toHaveURL(/sign-in/);
  expect((await village.officer.attempt(getMe)).status).toBe(401);
});
