import { keepSampleBooks } from '@server/features/reports/sample-books';
import { readFile } from 'node:fs/promises';
import { checkScreen, expect, shown, test } from './support/test';

test.use({ villageOptions: { latePenalty: 0 } });

test('shows the figures worked out on paper, follows a new payment, and exports them', async ({
  page,
  village,
  openAs,
}) => {
  const { budi } = await keepSampleBooks(village);
  await openAs(village.manager, '/reports');

  await expect(shown(page, 'Maret 2027')).toBeVisible();
  await expect(page.getByTestId('billed')).toHaveText('DitagihkanRp45.000');
  await expect(page.getByTestId('received')).toContainText('Uang masukRp22.000');
  await expect(page.getByTestId('cash-by-staff')).toContainText('Petugas Contoh2 pembayaranRp10.000');
  await expect(page.getByTestId('other-entries')).toContainText('Penyesuaian saldo-Rp4.000');
  await expect(page.getByTestId('arrears')).toContainText(
    '1 bulanRp65.0002 bulanRp55.0003+ bulanRp26.000Total tunggakanRp146.000',
  );
  await expect(shown(page.getByRole('img', { name: /Grafik batang/ }), '40 rb')).toBeVisible();
  await checkScreen(page, 'reports');

  await village.pay(budi.id, 40_000);
  await expect(page.getByTestId('received')).toContainText('Rp62.000');
  await page.getByRole('radio', { name: '3+ bulan' }).click();
  await expect(page.getByTestId('debtor')).toHaveText([/Contoh Ani.*Rp26\.000/]);

  await page.getByRole('button', { name: 'Periode sebelumnya' }).click();
  await expect(page.getByTestId('billed')).toContainText('Rp65.000');
  await page.getByRole('radio', { name: 'Tahunan' }).click();
  await expect(page.getByTestId('billed')).toContainText('Rp215.000');
  await checkScreen(page, 'reports-year');

  await page.getByRole('button', { name: 'Ekspor CSV' }).click();
  await checkScreen(page, 'reports-export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Ringkasan 2027' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('ringkasan-2027.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('Jumlah;215000;102000;-4000;7000');
});

test('shows an error with retry when offline', async ({ page, context, village, openAs }) => {
  await openAs(village.manager, '/reports');
  await expect(page.getByTestId('billed')).toContainText('Rp0');
  await page.route('**/api/reports?*', (route) => route.abort());
  await context.setOffline(true);
  await expect(shown(page, 'Perlu sambungan internet')).toBeVisible();
  await expect(page.getByTestId('billed')).toHaveCount(0);

  await context.setOffline(false);
  await expect(page.getByRole('button', { name: 'Coba lagi' })).toBeVisible();
  await checkScreen(page, 'reports-offline');
  await page.unrouteAll();
  // The screen also tries again by itself, so the button may be gone before it is pressed.
  await page
    .getByRole('button', { name: 'Coba lagi' })
    .evaluateAll((buttons) => buttons.forEach((button) => (button as HTMLElement).click()));
  await expect(page.getByTestId('billed')).toContainText('Rp0');
});

test("an officer's Dashboard shows the cash they took", async ({ page, village, openAs }) => {
  const customer = await village.addCustomer({ openingBalance: 50_000 });
  await village.pay(customer.id, 20_000);
  await village.setClock('2027-01-26');
  await village.pay(customer.id, 5000);
  await openAs(village.officer);
  await expect(page.getByTestId('my-cash')).toContainText('Hari iniRp5.000Bulan iniRp25.000');
  await checkScreen(page, 'my-cash');
});

test.describe('in English on a wide screen', () => {
  test.use({ locale: 'en-GB', viewport: { width: 1280, height: 900 } });

  test("shows one day's cash, and exports it with commas", async ({ page, village, openAs }) => {
    const customer = await village.addCustomer({ openingBalance: 2_000_000_000 });
    await village.pay(customer.id, 1_234_567_000);
    await openAs(village.manager, '/reports');
    await expect(shown(page.getByRole('img', { name: /Bar chart/ }), '1.2 bn')).toBeVisible();
    await checkScreen(page, 'reports-en');
    await page.getByRole('radio', { name: 'Day' }).click();
    await expect(page.getByTestId('cash-by-staff')).toContainText('Petugas Contoh1 paymentRp1.234.567.000');

    await page.getByRole('button', { name: 'Export CSV' }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: 'Payments 25 Jan 2027' }).click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(
      ',"=""0001""",Contoh 0001,Cash,1234567000,Petugas Contoh,',
    );
  });
});
