import { listCustomers } from '@core/api/customers';
import { createTariff } from '@core/api/tariffs';
import type { Page } from '@playwright/test';
import { sampleWorkbook } from '@server/features/import/file/sample-workbook';
import { HOUSEHOLD } from '@server/testing/village';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { checkScreen, expect, shown, test } from './support/test';

async function choose(page: Page, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^(Pilih berkas|Choose a file)/ }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

const book = (phone: string) =>
  Buffer.from(
    [
      'BUKU PELANGGAN',
      'No;ID Pel;Nama;Telp;Stand Awal;Stand Akhir;Hutang',
      `1;007;Contoh Ani;${phone};105;120;Rp 15.000,-`,
      '2;008;Contoh Budi;-;0;9;2.500',
      ';;JUMLAH;;;;17.500',
    ].join('\r\n'),
  );

test('names a problem, previews the mended file, and saves only when confirmed', async ({
  page,
  village,
  openAs,
}) => {
  await openAs(village.manager, '/import');
  const [template] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Unduh templat kosong' }).click(),
  ]);
  expect(await readFile(await template.path(), 'utf8')).toContain('No Pelanggan;Nama;');
  await checkScreen(page, 'import');

  await choose(page, 'buku.csv', book('6.28E+12'));
  await expect(page.getByTestId('import-problem')).toHaveText([
    /^Baris 3 · Kolom D \(Telp\)6\.28E\+12 sudah dibulatkan/,
  ]);
  await expect(page.getByRole('button', { name: /^Impor \d/ })).toHaveCount(0);
  await checkScreen(page, 'import-problems');

  await choose(page, 'buku.csv', book('857-0000-1111'));
  await expect(page.getByTestId('import-outcome')).toHaveText(
    'Pelanggan baru2Total tunggakan di berkasRp17.500Bulan pertama ditagihJanuari 2027',
  );
  await expect(page.getByTestId('import-column').first()).toHaveText(/A · No.*Diabaikan/);
  await expect(page.getByTestId('import-column').nth(5)).toHaveText(/F · Stand Akhir.*120Meter terakhir/);
  await checkScreen(page, 'import-preview');
  expect((await village.manager.call(listCustomers)).items).toEqual([]);

  await page.getByRole('button', { name: 'Impor 2 pelanggan' }).click();
  await expect(shown(page, 'Impor selesai')).toBeVisible();
  expect((await village.manager.call(listCustomers)).items).toMatchObject([
    { customerNo: '007', whatsapp: '+6285700001111', initialReading: 120, balance: 15_000 },
    { customerNo: '008', balance: 2500 },
  ]);

  await choose(page, 'buku.csv', book('857-0000-1111'));
  await expect(shown(page, 'Semua pelanggan di berkas ini sudah ada.')).toBeVisible();
});

test('lets the manager choose the sheet of a workbook that has one for each month', async ({
  page,
  village,
  openAs,
}) => {
  const month = (name: string, reading: number) => ({
    name,
    rows: [
      ['Kode', 'Nama', 'Stand'],
      ['A1', 'Contoh Ani', reading],
    ],
  });
  await openAs(village.manager, '/import');
  await choose(page, 'buku.xlsx', await sampleWorkbook([month('November', 5), month('Desember', 9)]));
  await expect(page.getByTestId('import-problem')).toContainText('juga ada di lembar “November”');
  await page.getByRole('combobox', { name: 'Lembar' }).selectOption('Desember');
  await page.getByRole('button', { name: 'Impor 1 pelanggan' }).click();
  await expect(shown(page, 'Impor selesai')).toBeVisible();
  expect((await village.manager.call(listCustomers)).items).toMatchObject([{ initialReading: 9 }]);
});

test.describe('in English on a wide screen', () => {
  test.use({ locale: 'en-GB', viewport: { width: 1280, height: 900 } });

  test('words problems and notices, and takes a tariff for rows that name none', async ({
    page,
    village,
    openAs,
  }) => {
    const tariff = await village.manager.call(createTariff, {
      body: { ...HOUSEHOLD, id: randomUUID(), name: 'Sosial' },
    });
    await openAs(village.manager, '/import');
    await choose(page, 'list.csv', Buffer.from('Customer No,Name,Penalty,Debt\n01,Contoh Ani,5000,"-2,500"'));
    await expect(page.getByTestId('import-problem')).toContainText('Rows with no tariff: 1,');
    await checkScreen(page, 'import-problems-en');

    await page.getByRole('combobox', { name: 'Tariff for rows that name none' }).selectOption('Sosial');
    await expect(page.getByTestId('import-notice')).toContainText([
      'not counted as debt',
      'Contoh Ani gets Rp2.500 of credit',
      'with no reading: 1.',
    ]);
    await checkScreen(page, 'import-preview-en');
    await page.getByRole('button', { name: 'Import 1 customer' }).click();
    await expect(shown(page, 'Import finished')).toBeVisible();
    expect((await village.manager.call(listCustomers)).items).toMatchObject([
      { tariffId: tariff.id, balance: -2500 },
    ]);
  });
});
