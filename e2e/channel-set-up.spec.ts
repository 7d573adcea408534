import { getChannels, turnOffQris, turnOffWhatsapp } from '@core/api/channels';
import { MERCHANT } from '@server/gateways/testing/acquirer-server';
import { saveWhatsappForm } from '@server/testing/residents';
import { button, input } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

test('a manager sets WhatsApp up, and must confirm the residents’ consent', async ({
  page,
  village,
  openAs,
}) => {
  await village.manager.call(turnOffWhatsapp);
  await openAs(village.manager, '/settings/whatsapp');
  await input(page, 'ID nomor telepon').fill('200');
  for (const label of ['Token akses', 'Rahasia aplikasi (app secret)', 'Token verifikasi']) {
    await page.getByLabel(label).fill(' rahasia-contoh ');
  }
  await button(page, 'Simpan').click();
  await expect(shown(page, 'Wajib diisi.')).toBeVisible();
  await page.getByRole('checkbox').click();
  await button(page, 'Simpan').click();

  await expect(shown(page, /^Aktif$/)).toBeVisible();
  await expect(page.getByLabel('Token akses')).toHaveValue('');
  await expect(shown(page, new RegExp(`/api/webhooks/whatsapp/${village.utilityId}`))).toBeVisible();
  await checkScreen(page, 'set-up-whatsapp');
});

test('a manager sets QRIS up with a pasted key, and turns it off again', async ({
  page,
  village,
  openAs,
}) => {
  await village.manager.call(turnOffQris);
  await openAs(village.manager, '/settings/qris');
  await input(page, 'ID merchant').fill('M001');
  await input(page, 'ID klien').fill('klien-contoh');
  await page.getByLabel('Rahasia klien (client secret)').fill('rahasia-contoh');
  await page.getByLabel('Kunci privat Anda').fill('bukan kunci');
  await button(page, 'Simpan').click();
  await expect(shown(page, /tidak sah/)).toBeVisible();
  await page.getByLabel('Kunci privat Anda').fill(MERCHANT.privateKey);
  await button(page, 'Simpan').click();
  await expect(shown(page, /^Aktif$/)).toBeVisible();
  await checkScreen(page, 'set-up-qris');

  await button(page, 'Nonaktifkan').click();
  await button(page.getByRole('dialog'), 'Nonaktifkan').click();
  await expect(shown(page, 'Belum aktif')).toBeVisible();
  expect((await village.manager.call(getChannels)).qris).toBeNull();
});

test('Billing Runs says when the bills over the daily limit will go', async ({ page, village, openAs }) => {
  await saveWhatsappForm(village, { dailyLimit: 1 });
  for (let count = 0; count < 3; count += 1) await village.addCustomer();
  await village.setClock('2027-02-01T00:05:00+07:00');
  await openAs(village.manager, '/runs/2027-01');
  await expect(
    shown(page, /Menunggu: 2 tagihan, dikirim mulai 2 Feb 2027.*sekitar 3 Feb 2027/),
  ).toBeVisible();
  await checkScreen(page, 'run-deferred');
});
