import { listSentMessages } from '@core/api/messages';
import { startRun } from '@core/api/runs';
import { SQLITE_FILE } from '@server/db/check-storage';
import Database from 'better-sqlite3';
import { join } from 'node:path';
import { button, part } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

test('the run at 00:05 on the 1st bills and sends to the three active customers, once', async ({
  page,
  village,
  openAs,
}) => {
  for (const status of ['active', 'active', 'active', 'inactive'] as const)
    await village.addCustomer({ status });
  await village.setClock('2027-02-01T00:00:00+07:00');
  await openAs(village.manager, '/runs');
  await expect(button(page, /^Januari 2027/)).toContainText(/0 tagihan.*1 Feb 2027, 00.05.*Terjadwal/);

  await village.setClock('2027-02-01T00:05:00+07:00');
  await village.manager.call(startRun, { body: { period: '2027-01' } });
  await village.setClock('2027-02-01T00:10:00+07:00');
  await page.reload();
  await expect(button(page, /^Januari 2027/)).toContainText('3 tagihanSelesai');
  await button(page, /^Januari 2027/).click();
  await expect(part(page, 'bill-row')).toHaveText(
    [1, 2, 3].map((n) => new RegExp(`Contoh 000${n}.*(Terkirim|Diterima).*Rp5.000`)),
  );
  await expect(button(page, 'Jalankan sekarang')).toHaveCount(0);
  await checkScreen(page, 'run');
  expect((await village.anyone.call(listSentMessages)).items).toHaveLength(3);
});

test('months missed in downtime are made up, and one that could not finish is run from its alert', async ({
  page,
  server,
  village,
  openAs,
}) => {
  await village.addCustomer();
  const stuck = await village.addCustomer({ name: 'Macet Contoh' });
  await village.setClock('2027-03-15');

  // Nothing that a user can do makes a run fail, so the database is told to refuse one customer's bill.
  const database = new Database(join(server.dataDir, SQLITE_FILE));
  database.exec(`create trigger refuse before insert on bills when new."customerId" = '${stuck.id}'
    begin select raise(abort, 'refused for this test'); end`);
  await village.setClock('2027-04-02');
  database.exec('drop trigger refuse').close();

  await openAs(village.manager, '/runs');
  await expect(button(page, /tagihan/)).toHaveText([
    /^April 2027.*Terjadwal/,
    /^Maret 20271 tagihanAda yang gagal/,
    /^Februari 20272 tagihanSelesai/,
    /^Januari 20272 tagihanSelesai/,
  ]);
  await checkScreen(page, 'runs');

  await page.getByRole('link', { name: 'Beranda' }).click();
  await page.getByRole('tab', { name: /Peringatan/ }).click();
  await button(page, /^Penagihan bulanan gagal/).click();
  await expect(button(page, /^Macet Contoh/)).toBeVisible();
  await checkScreen(page, 'run-failed');
  await button(page, 'Jalankan sekarang').click();
  await expect(shown(page, 'Selesai')).toBeVisible();
  await expect(part(page, 'bill-row')).toHaveCount(2);
  await expect(button(page, 'Jalankan sekarang')).toHaveCount(0);
  await button(page, 'Kembali').click();
  await expect(button(page, /^Ditagih tanpa catatan meter/)).toHaveCount(2);
  await expect(button(page, /^Penagihan bulanan gagal/)).toHaveCount(0);
  expect(await village.balance(stuck.id)).toBe(15_000);
});
