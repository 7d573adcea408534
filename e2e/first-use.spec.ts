import { signOut } from '@core/api/accounts';
import type { Page } from '@playwright/test';
import { button, input, part } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

async function askForCode(page: Page, email: string): Promise<void> {
  await input(page, 'Alamat e-mail').fill(email);
  await button(page, 'Kirim kode').click();
}

async function enterCode(page: Page, code: string): Promise<void> {
  await input(page, 'Kode masuk').fill(code);
  await button(page, 'Masuk').click();
}

test('a new manager gets zero counts and a prompt, and is led to a first tariff and customer', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Kirim kode')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await askForCode(page, 'Baru@Contoh.example ');
  await expect(shown(page, /baru@contoh.example adalah 000000/)).toBeVisible();
  await checkScreen(page, 'sign-in-code');
  await enterCode(page, '000000');

  await expect(page.getByRole('alert')).toHaveText('Akun ini belum terhubung ke layanan air.');
  await checkScreen(page, 'not-linked');
  await button(page, 'Buat layanan air').click();
  await input(page, 'Nama layanan air').fill('Tirta Contoh');
  await input(page, 'Nama Anda').fill('Sri Contoh');
  await page.getByRole('combobox', { name: 'Zona waktu' }).selectOption('Asia/Makassar');
  await checkScreen(page, 'create-utility');
  await button(page, 'Buat layanan air').click();

  await expect(shown(page, 'Tambahkan tarif pertama Anda, lalu pelanggan')).toBeVisible();
  for (const figure of [
    /^Pelanggan aktif 0$/,
    /^Pesan baru 0$/,
    /^Uang masuk Rp0/,
    /^Ditagihkan Rp0/,
    /^Tunggakan Rp0/,
  ]) {
    await expect(button(page, figure)).toBeVisible();
  }
  await checkScreen(page, 'overview-empty');

  await button(page, 'Tambah tarif').click();
  await input(page, 'Nama golongan').fill('Rumah Tangga');
  await input(page, 'Biaya admin').fill('5.000');
  await button(page, 'Tambah blok').click();
  await input(page, 'Batas blok 1').fill('10');
  await input(page, 'Harga blok 1').fill('2.000');
  await input(page, 'Harga blok 2').fill('3000');
  await expect(part(page, 'worked-example')).toContainText('Total tagihanRp40.000');
  await checkScreen(page, 'tariff-new');
  await button(page, 'Simpan').click();

  await button(page, 'Tambah pelanggan').click();
  await input(page, 'Nama').fill('Budi Contoh');
  await input(page, 'Nomor pelanggan').fill('001');
  await input(page, 'Nomor WhatsApp').fill('0812-3456-7890');
  await input(page, 'Tunggakan awal').fill('40.000');
  await button(page, 'Simpan').click();
  await expect(shown(page, 'Wajib diisi.')).toBeVisible();
  await checkScreen(page, 'customer-new');
  await input(page, 'Angka meter awal').fill('1.250');
  await button(page, 'Simpan').click();

  await expect(part(page, 'balance')).toHaveText('Rp40.000');
  await expect(shown(page, '+6281234567890')).toBeVisible();
  await expect(shown(page, '1250')).toBeVisible();
  await button(page, 'Kembali').click();
  await expect(button(page, /^Pelanggan aktif 1$/)).toBeVisible();
});

test('sign-in survives no signal and a wrong code, and remembers the language', async ({
  page,
  context,
  village,
}) => {
  await page.goto('/customers');
  await expect(button(page, 'Kirim kode')).toBeVisible();
  await context.setOffline(true);
  await askForCode(page, village.officerEmail);
  await expect(page.getByRole('alert')).toContainText('Server tidak terjangkau');
  await context.setOffline(false);
  await button(page, 'Kirim kode').click();

  await enterCode(page, '123456');
  await expect(page.getByRole('alert').first()).toContainText(/kode/i);
  await page.getByRole('radio', { name: 'English' }).click();
  await input(page, 'Sign-in code').fill('000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Hello, Petugas Contoh' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Hello, Petugas Contoh' })).toBeVisible();
});

test('a session that the server has ended leads back to Sign-in', async ({ page, village, openAs }) => {
  await openAs(village.manager, '/runs');
  await expect(shown(page, 'Bulan berjalan')).toBeVisible();
  await village.manager.call(signOut);
  await page.reload();
  await expect(shown(page, 'Sesi sudah berakhir. Silakan masuk lagi.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});
