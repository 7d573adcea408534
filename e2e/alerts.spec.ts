import { button, expectEffect, input, manage, part, save } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

test('a manager reviews an unsure reading and a rollover from Alerts, which then empties', async ({
  page,
  village,
  openAs,
}) => {
  const unsure = await village.addCustomer({ name: 'Ragu Contoh' });
  const wrapped = await village.addCustomer({ name: 'Putar Contoh', meterDigits: 4, initialReading: 9995 });
  await village.read(unsure.id, 185, {
    source: 'officer',
    photoKey: await village.photo(185, 0.6, unsure.id),
  });
  await village.read(wrapped.id, 10, {
    askManager: true,
    photoKey: await village.photo(10, 0.99, wrapped.id),
  });
  await openAs(village.manager, '/alerts');
  await expect(page.getByRole('tab', { name: 'Peringatan 2' })).toBeVisible();
  await checkScreen(page, 'alerts');

  await button(page, /Ragu Contoh/).click();
  await expect(shown(page, '185 (yakin 60%)')).toBeVisible();
  await input(page, 'Angka di meter').fill('135');
  await expectEffect(page, 'Rp0', 'Rp40.000');
  await checkScreen(page, 'review');
  await button(page, 'Konfirmasi dan tagih').click();
  await expect(button(page, 'Lihat tagihan')).toBeVisible();
  await button(page, 'Kembali').click();

  await button(page, /Putar Contoh/).click();
  await expect(shown(page, /^Pemakaian menjadi negatif/)).toBeVisible();
  await page.getByRole('checkbox').click();
  await expectEffect(page, 'Rp0', 'Rp40.000');
  await expect(shown(page, '15 m³')).toBeVisible();
  await button(page, 'Konfirmasi dan tagih').click();
  await expect(button(page, 'Lihat tagihan')).toBeVisible();
  await button(page, 'Kembali').click();

  await expect(shown(page, 'Semua beres')).toBeVisible();
  await page.getByRole('tab', { name: 'Ringkasan' }).click();
  await expect(button(page, /^Ditagihkan Rp80.000/)).toBeVisible();
  await checkScreen(page, 'overview');
});

test('a "not read" bill is opened from its alert and voided', async ({ page, village, openAs }) => {
  const { id } = await village.addCustomer();
  await village.setClock('2027-02-02');
  await openAs(village.manager, '/alerts');
  await button(page, /^Ditagih tanpa catatan meter/).click();
  await expect(part(page, 'remaining')).toHaveText('Rp5.000');
  await checkScreen(page, 'bill-not-read');
  const sheet = await manage(page, 'Batalkan tagihan');
  await expectEffect(sheet, 'Rp5.000', 'Rp0');
  await input(sheet, 'Alasan').fill('Rumah kosong');
  await save(sheet);
  await expect(part(page, 'changes')).toContainText('Rumah kosong');
  await button(page, 'Kembali').click();
  await expect(shown(page, 'Semua beres')).toBeVisible();
  expect(await village.balance(id)).toBe(0);
});
