import { parseWhole } from '@core/money';
import type { Page } from '@playwright/test';
import { button, expectEffect, input, manage, part, save } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

test.use({ villageOptions: { latePenalty: 5000 } });

async function statementTotal(page: Page): Promise<number> {
  const amounts = await part(page, 'statement-amount').allTextContents();
  return amounts.reduce((total, text) => total + (parseWhole(text) ?? NaN), 0);
}

test("a replaced meter's last water is billed once, with the new meter's", async ({
  page,
  village,
  openAs,
}) => {
  const { id } = await village.addCustomer();
  await openAs(village.manager, `/customers/${id}`);
  const sheet = await manage(page, 'Ganti meter');
  await input(sheet, 'Angka terakhir meter lama').fill('119');
  await expect(sheet).toContainText('tidak boleh di bawah catatan terakhirnya');
  await input(sheet, 'Angka terakhir meter lama').fill('128');
  await input(sheet, 'Nomor meter baru').fill('BARU-1');
  await expect(sheet).toContainText('8 m³ dari meter lama');
  await expect(sheet).toContainText('Sisa tagihan tidak berubah.');
  await checkScreen(page, 'replace-meter');
  await save(sheet);
  await expect(part(page, 'timeline')).toContainText(
    /Meter diganti25 Jan 2027 · Pengelola Contoh.*angka 128/,
  );
  await expect(shown(page, 'BARU-1')).toBeVisible();

  await village.setClock('2027-01-28');
  await village.read(id, 7);
  await page.reload();
  await expect(part(page, 'balance')).toHaveText('Rp40.000');
  await button(page, /^Tagihan Januari 2027/).click();
  await expect(shown(page, /^Termasuk 8 m³ dari meter lama/)).toBeVisible();
  await expect(part(page, 'breakdown')).toContainText(
    '10 m³ × Rp2.000Rp20.0005 m³ × Rp3.000Rp15.000Biaya adminRp5.000',
  );
});

test('a corrected reading shows its effect first, then reworks the bill and says who did it', async ({
  page,
  village,
  openAs,
}) => {
  const { id } = await village.addCustomer();
  const { billId } = await village.read(id, 150, {
    source: 'officer',
    photoKey: await village.photo(150, 0.99, id),
  });
  await village.pay(id, 20_000);
  await openAs(village.manager, `/bills/${billId}`);
  await expect(part(page, 'remaining')).toHaveText('Rp65.000');
  await expect(page.getByRole('img', { name: 'Foto meter' })).toHaveAttribute('src', /^blob:/);

  const sheet = await manage(page, 'Koreksi angka meter');
  await input(sheet, 'Angka yang benar').fill('135');
  await expectEffect(sheet, 'Rp65.000', 'Rp20.000');
  expect(await village.balance(id)).toBe(65_000);
  await checkScreen(page, 'correct-reading');
  await save(sheet);

  await expect(part(page, 'remaining')).toHaveText('Rp20.000');
  await expect(part(page, 'changes')).toContainText(
    /dikoreksi.*Pengelola Contoh.*Dari Rp85.000 menjadi Rp40.000/,
  );
  await checkScreen(page, 'bill');
});

test('a penalty is waived, cash is entered, reversed and refunded, and the statement adds up throughout', async ({
  page,
  village,
  openAs,
}) => {
  const { id } = await village.addCustomer();
  await village.read(id, 135);
  await village.setClock('2027-02-25');
  await village.read(id, 150);
  await openAs(village.manager, `/customers/${id}`);
  const expectOwed = async (text: string, amount: number): Promise<void> => {
    await expect(part(page, 'balance')).toHaveText(text);
    await expect.poll(() => statementTotal(page)).toBe(amount);
  };
  await expectOwed('Rp85.000', 85_000);

  await button(page, /^Tagihan Februari 2027/).click();
  await expect(part(page, 'breakdown')).toContainText(
    'Denda Januari 2027Rp5.000Tunggakan sebelumnyaRp40.000',
  );
  let sheet = await manage(page, 'Hapus denda');
  await expectEffect(sheet, 'Rp85.000', 'Rp80.000');
  await input(sheet, 'Alasan').fill('Sakit');
  await save(sheet);
  await button(page, 'Kembali').click();
  await expectOwed('Rp80.000', 80_000);

  sheet = await manage(page, 'Catat kuitansi kertas');
  await input(sheet, 'Jumlah').fill('50.000');
  await sheet.getByLabel('Tanggal di kuitansi').fill('2027-02-23');
  await expectEffect(sheet, 'Rp80.000', 'Rp30.000');
  await save(sheet);
  await expect(button(page, /^Pembayaran 23 Feb 2027 · Tunai/)).toBeVisible();
  await checkScreen(page, 'customer');

  sheet = await manage(page, 'Sesuaikan tagihan');
  await input(sheet, 'Jumlah').fill('40.000');
  await expectEffect(sheet, 'Rp30.000', '-Rp10.000');
  await button(sheet, 'Simpan').click();
  await expect(shown(sheet, 'Wajib diisi.')).toBeVisible();
  await input(sheet, 'Alasan').fill('Pipa bocor');
  await checkScreen(page, 'adjust');
  await save(sheet);
  await expectOwed('Rp10.000', -10_000);

  sheet = await manage(page, 'Kembalikan kelebihan bayar');
  await expectEffect(sheet, '-Rp10.000', 'Rp0');
  await input(sheet, 'Alasan').fill('Diminta');
  await save(sheet);

  sheet = await manage(page, 'Batalkan pembayaran');
  await expectEffect(sheet, 'Rp0', 'Rp50.000');
  await input(sheet, 'Alasan').fill('Salah pelanggan');
  await save(sheet);
  await expect(shown(page, 'Saldo sebelumnya')).toBeVisible();
  await expectOwed('Rp50.000', 50_000);
  await expect(part(page, 'statement')).toContainText('Pengelola Contoh · Salah pelanggan');

  await save(await manage(page, 'Putus sambungan'));
  await expect(shown(page, 'Diputus')).toBeVisible();
  await save(await manage(page, 'Sambung kembali'));
  await expect(shown(page, 'Aktif')).toBeVisible();
  await button(page, 'Kelola').click();
  await checkScreen(page, 'manage-menu');
});

test('a mended tariff changes no bill until the manager reprices', async ({ page, village, openAs }) => {
  const { id } = await village.addCustomer();
  await village.read(id, 135);
  await openAs(village.manager, '/tariffs');
  await button(page, /^Rumah Tangga/).click();
  await input(page, 'Harga blok 2').fill('2.500');
  await button(page, 'Simpan').click();
  await expect(button(page, /^Rumah Tangga/)).toContainText('Rp2.500/m³');
  await checkScreen(page, 'tariffs');
  expect(await village.balance(id)).toBe(40_000);

  await button(page, 'Hitung ulang tagihan').click();
  await expectEffect(page, 'Rp40.000', 'Rp37.500');
  await save(page.getByRole('dialog'));
  expect(await village.balance(id)).toBe(37_500);
});
