import { checkScreen, expect, test } from './support/test';

test('an officer is not offered Tariffs, and its address leads back to the Dashboard', async ({
  page,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  await openAs(village.officer);
  const menu = page.getByRole('navigation').getByRole('link');
  await expect(menu).toHaveText(['Beranda', 'Pelanggan', 'Antrean', 'Pengaturan']);
  await checkScreen(page, 'officer-overview');

  for (const path of [
    '/tariffs',
    `/tariffs/${village.tariffId}`,
    '/runs',
    `/customers/${customer.id}/edit`,
  ]) {
    await page.goto(path);
    await expect(page).toHaveURL('/');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Halo, Petugas Contoh');
  }
});
