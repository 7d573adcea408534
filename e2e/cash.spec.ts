import { listPayments } from '@core/api/payments';
import { randomUUID } from 'node:crypto';
import { button, input, part } from './support/actions';
import { takeFullAmount } from './support/round';
import { checkScreen, expect, shown, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('two payments of Rp20.000 leave a bill of Rp40.000 part paid and then paid', async ({
  page,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  await village.read(customer.id, 135);
  await openAs(village.officer, `/collect/${customer.id}`);

  await input(page, 'Jumlah dibayar').fill('40.001');
  await button(page, 'Terima tunai').click();
  await expect(shown(page, 'Jumlah ini melebihi sisa tagihan.')).toBeVisible();
  await input(page, 'Jumlah dibayar').fill('20.000');
  await input(page, 'Uang yang diserahkan (boleh kosong)').fill('15.000');
  await button(page, 'Terima tunai Rp20.000').click();
  await expect(shown(page, 'Kurang Rp5.000 dari jumlah dibayar.')).toBeVisible();
  await page.getByRole('radio', { name: 'Pas' }).click();
  await button(page, 'Terima tunai Rp20.000').dblclick();
  await expect(page.getByTestId('receipt')).toContainText('Sisa tagihanRp20.000');
  await expect
    .poll(() => village.bills(customer.id))
    .toMatchObject([{ status: 'partially_paid', remaining: 20_000 }]);

  await page.goto(`/collect/${customer.id}`);
  await expect(input(page, 'Jumlah dibayar')).toHaveValue('20.000');
  await expect(await takeFullAmount(page)).toContainText('Lunas');
  await expect.poll(() => village.bills(customer.id)).toMatchObject([{ status: 'paid' }]);
  await page.goto(`/collect/${customer.id}`);
  await expect(shown(page, 'Tidak ada tagihan')).toBeVisible();
});

test.describe('with a late penalty', () => {
  test.use({ villageOptions: { latePenalty: 5000 } });

  test('one payment closes two bills, and its receipt can be opened and shared again', async ({
    page,
    village,
    openAs,
  }) => {
    const customer = await village.addCustomer();
    await village.read(customer.id, 135);
    await village.setClock('2027-02-25');
    await village.read(customer.id, 150);
    await openAs(village.officer, `/collect/${customer.id}`);

    await expect(part(page, 'debt')).toHaveText([
      'Tagihan Januari 2027Rp40.000',
      'Tagihan Februari 2027Rp45.000',
    ]);
    await checkScreen(page, 'collect-two-bills');
    await takeFullAmount(page);
    await expect
      .poll(() => village.bills(customer.id))
      .toMatchObject([{ status: 'paid' }, { status: 'paid' }]);

    const { items } = await village.manager.call(listPayments, { query: { customerId: customer.id } });
    expect(items).toMatchObject([{ amount: 85_000 }]);
    await page.goto(`/receipts/${items[0]?.id}`);
    await expect(page.getByTestId('receipt')).not.toContainText('Belum terkirim');
    await button(page, 'Bagikan struk').click();
    await expect(shown(page, 'Teks disalin')).toBeVisible();
    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text).toContain(`No. struk: ${items[0]?.receiptNo}\nWaktu: 25 Feb 2027, 10.0`);
    expect(text).toContain(
      'Dibayar: Rp85.000\nTagihan Januari 2027: Rp40.000\nTagihan Februari 2027: Rp45.000',
    );
  });
});

test('a bill that was paid at the office a moment ago is not charged again at the door', async ({
  page,
  village,
  openAs,
}) => {
  const customer = await village.addCustomer();
  await village.read(customer.id, 135);
  await openAs(village.officer, `/collect/${customer.id}`);
  await button(page, 'Terima tunai Rp40.000').waitFor();
  await page.route('**/api/payments', async (route) => {
    await village.pay(customer.id, 30_000);
    await route.continue();
  });

  await button(page, 'Terima tunai Rp40.000').click();

  await expect(shown(page, 'Jumlah ini melebihi sisa tagihan.')).toBeVisible();
  await expect(button(page, 'Terima tunai Rp10.000')).toBeVisible();
  expect(await village.balance(customer.id)).toBe(10_000);
});

test('on a full phone the officer is told, and gets no receipt', async ({ page, village, openAs }) => {
  const customer = await village.addCustomer();
  await village.read(customer.id, 135);
  await openAs(village.officer, `/collect/${customer.id}`);
  await input(page, 'Jumlah dibayar').fill('15.000');
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        continue;
      }
    }
  });

  await button(page, 'Terima tunai Rp15.000').click();
  await expect(shown(page, /penyimpanan HP penuh/)).toBeVisible();
  await checkScreen(page, 'collect-full');
  await expect(page.getByTestId('receipt')).toHaveCount(0);
  expect(await village.balance(customer.id)).toBe(40_000);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await takeFullAmount(page);
  await expect.poll(() => village.balance(customer.id)).toBe(25_000);
});

test('queued cash for a customer whom the server does not know cannot be discarded, only moved', async ({
  page,
  context,
  village,
  openAs,
}) => {
  const lost = await village.addCustomer({ openingBalance: 40_000 });
  const again = await village.addCustomer({ name: 'Contoh Ulang', openingBalance: 40_000 });
  await openAs(village.officer, `/collect/${lost.id}`);
  await button(page, 'Terima tunai Rp40.000').waitFor();
  await page.route('**/api/payments', (route) => route.abort());
  await takeFullAmount(page);

  // As after a restore from a backup that is older than this customer.
  await context.route('**/api/payments', (route) =>
    route.continue({ postData: route.request().postData()?.replace(lost.id, randomUUID()) }),
  );
  await page.unrouteAll();
  await page.goto('/sync');
  await expect(shown(page, /^Uang tunai tidak bisa dibuang/)).toBeVisible();
  await expect(button(page, 'Buang')).toHaveCount(0);
  await button(page, 'Pilih pelanggannya').click();
  await page.getByRole('searchbox').fill('ulang');
  await button(page, /^Contoh Ulang/).click();
  await button(page.getByRole('dialog'), 'Kirim ulang').click();

  await expect(shown(page, 'Semua sudah terkirim')).toBeVisible();
  expect([await village.balance(lost.id), await village.balance(again.id)]).toEqual([40_000, 0]);
});
