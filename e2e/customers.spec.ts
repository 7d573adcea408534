import { getCustomer } from '@core/api/customers';
import { button, input, manage } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

test('a manager finds a customer and edits them without losing what was typed', async ({
  page,
  village,
  openAs,
}) => {
  const siti = await village.addCustomer({ name: 'Siti Contoh', meterNo: 'AX-77' });
  await village.addCustomer({ name: 'Budi Contoh', status: 'inactive', openingBalance: -10_000 });
  await village.addCustomer({
    name: 'Raden Ayu Contoh Kusumaningtyas Prameswari Hadiningrat',
    openingBalance: 1_250_000,
  });
  await village.read(siti.id, 135);
  await openAs(village.manager, '/customers');
  const rows = button(page, /Contoh/);
  await expect(rows).toHaveCount(3);
  await checkScreen(page, 'customers');

  const status = page.getByRole('combobox', { name: 'Status' });
  await status.selectOption('inactive');
  await expect(rows).toHaveText([/^Budi/]);
  await page.getByRole('searchbox').fill('ax-77');
  await expect(shown(page, 'Tidak ada yang cocok')).toBeVisible();
  await status.selectOption('');
  await expect(rows).toHaveText([/^Siti.*Rp40.000/]);

  await rows.click();
  await manage(page, 'Ubah data pelanggan');
  await expect(input(page, 'Angka meter awal')).not.toBeEditable();
  await input(page, 'Nama').fill('Siti Aminah Contoh');
  await input(page, 'Nomor pelanggan').fill('0002');
  await button(page, 'Simpan').click();
  await expect(shown(page, 'Nomor ini sudah dipakai pelanggan lain.')).toBeVisible();

  await button(page, 'Kembali').click();
  await button(page, 'Lanjut mengisi').click();
  await input(page, 'Nomor pelanggan').fill('0009');
  await button(page, 'Simpan').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Siti Aminah Contoh');
  await button(page, 'Kembali').click();
  await expect(rows).toHaveText([/^Siti Aminah Contoh0009/]);
  expect(await village.manager.call(getCustomer, { params: { id: siti.id } })).toMatchObject({
    customerNo: '0009',
    balance: 40_000,
  });
});

test('leaving a form asks first, by the Back button, the sidebar or the browser', async ({
  page,
  village,
  openAs,
}) => {
  await openAs(village.manager, '/customers');
  await button(page, 'Tambah pelanggan').click();
  await input(page, 'Nama').fill('Batal Contoh');
  await button(page, 'Kembali').click();
  await button(page, 'Buang').click();
  await expect(page).toHaveURL('/customers');
  await expect(shown(page, 'Belum ada pelanggan')).toBeVisible();

  await page.setViewportSize({ width: 1280, height: 800 });
  await button(page, 'Tambah pelanggan').click();
  await input(page, 'Nama').fill('Batal Contoh');
  await page.getByRole('link', { name: 'Tarif' }).click();
  await button(page, 'Buang').click();
  await expect(page).toHaveURL('/tariffs');

  await button(page, 'Tambah tarif').click();
  await input(page, 'Nama golongan').fill('Batal');
  await page.goBack();
  await button(page, 'Lanjut mengisi').click();
  await expect(input(page, 'Nama golongan')).toHaveValue('Batal');
  await expect(page).toHaveURL('/tariffs/new');
  await page.goBack();
  await button(page, 'Buang').click();
  await expect(page).toHaveURL('/tariffs');

  await page.getByRole('link', { name: 'Beranda' }).click();
  await page.getByRole('link', { name: 'Tarif' }).click();
  await button(page, 'Hitung ulang tagihan').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/tariffs');
});

test('what came over from the book is named as debt or as credit', async ({ page, village, openAs }) => {
  const owing = await village.addCustomer({ openingBalance: 40_000 });
  const ahead = await village.addCustomer({ openingBalance: -10_000 });
  await openAs(village.officer, `/customers/${owing.id}`);
  // Once in what is owed, and once in the statement.
  await expect(shown(page, 'Tunggakan awal')).toHaveCount(2);
  await page.goto(`/customers/${ahead.id}`);
  await expect(shown(page, 'Kelebihan bayar awal')).toBeVisible();
  await expect(shown(page, 'Tunggakan awal')).toHaveCount(0);
});
