import { getMe } from '@core/api/accounts';
import { signIn } from '@server/testing/village';
import { button, input, save } from './support/actions';
import { checkScreen, expect, shown, test } from './support/test';

test('a manager changes their name, the terms and the language, which is remembered', async ({
  page,
  village,
  openAs,
}) => {
  await openAs(village.manager, '/settings');
  await expect(button(page, 'Tutup layanan air')).toBeVisible();
  await checkScreen(page, 'settings');
  const sheet = page.getByRole('dialog');

  await button(page, /^Pengelola Contoh/).click();
  await input(sheet, 'Nama').fill('Siti Contoh');
  await save(sheet);
  await button(page, /^Tirta Contoh/).click();
  await input(sheet, 'Denda terlambat').fill('5.000');
  await input(sheet, 'Tanggal jatuh tempo').fill('31');
  await button(sheet, 'Simpan').click();
  await expect(shown(sheet, 'Paling banyak 28.')).toBeVisible();
  await checkScreen(page, 'settings-terms');
  await input(sheet, 'Tanggal jatuh tempo').fill('15');
  await save(sheet);
  await expect(shown(page, 'Jatuh tempo tanggal 15 · denda Rp5.000')).toBeVisible();
  expect(await village.manager.call(getMe)).toMatchObject({
    user: { name: 'Siti Contoh' },
    utility: { dueDay: 15, latePenalty: 5000 },
  });

  await page.getByRole('radio', { name: 'English' }).click();
  await expect(button(page, 'Delete my data')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Close the utility')).toBeVisible();
  await checkScreen(page, 'settings-english');
});

test('a passkey is added, signs in after signing out, and is removed', async ({ page, village, openAs }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('WebAuthn.enable');
  await browser.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const signOut = async (): Promise<void> => {
    await button(page, 'Keluar').click();
    await button(page.getByRole('dialog'), 'Keluar').click();
    await expect(page).toHaveURL(/sign-in/);
  };
  await openAs(village.officer, '/settings');
  await button(page, 'Tambah kunci sandi').click();
  await expect(shown(page, 'Belum pernah dipakai')).toBeVisible();
  await expect(shown(page, 'Layanan air')).toBeHidden();
  await checkScreen(page, 'settings-officer');

  await signOut();
  await expect.poll(async () => (await village.officer.attempt(getMe)).status).toBe(401);
  await button(page, 'Masuk dengan kunci sandi').click();
  await expect(page).not.toHaveURL(/sign-in/);
  await page.goto('/settings');
  await expect(shown(page, /^Terakhir dipakai/)).toBeVisible();

  await button(page, 'Hapus kunci sandi').click();
  await button(page.getByRole('dialog'), 'Hapus kunci sandi').click();
  await expect(shown(page, /^Terakhir dipakai/)).toBeHidden();
  await signOut();
  await button(page, 'Masuk dengan kunci sandi').click();
  await expect(shown(page, /^Kunci sandi ini tidak dikenal/)).toBeVisible();
});

test('a manager invites, promotes, deactivates and reactivates someone', async ({
  page,
  server,
  village,
  openAs,
}) => {
  await openAs(village.manager, '/officers');
  const sheet = page.getByRole('dialog').first();
  await button(page, 'Undang petugas').click();
  await input(sheet, 'Nama').fill('Budi Contoh');
  await input(sheet, 'Alamat e-mail').fill('Budi@contoh.example');
  await checkScreen(page, 'officers-invite');
  await button(sheet, 'Undang').click();
  const budi = button(page, /^Budi Contoh/);
  await expect(budi).toContainText('Belum masuk');
  await checkScreen(page, 'officers');

  await button(page, /^Pengelola Contoh/).click();
  await sheet.getByRole('radio', { name: /^Petugas/ }).click();
  await button(sheet, 'Simpan').click();
  await expect(sheet.getByRole('alert')).toContainText('Harus tetap ada satu pengelola');

  const phone = await signIn(server.url, 'budi@contoh.example');
  await page.reload();
  await budi.click();
  await sheet.getByRole('radio', { name: /^Pengelola/ }).click();
  await checkScreen(page, 'officers-member');
  await save(sheet);
  expect((await phone.call(getMe)).user.role).toBe('manager');

  await budi.click();
  await button(sheet, 'Nonaktifkan').click();
  await button(page.getByRole('dialog', { name: 'Nonaktifkan?' }), 'Nonaktifkan').click();
  await expect(budi).toContainText('Nonaktif');
  expect((await phone.attempt(getMe)).status).toBe(401);
  await budi.click();
  await button(sheet, 'Aktifkan lagi').click();
  await expect(budi).not.toContainText('Nonaktif');
});

test("the app runs within the server's content security policy", async ({ page, village, openAs }) => {
  const customer = await village.addCustomer();
  const reading = await village.read(customer.id, 135, {
    source: 'officer',
    photoKey: await village.photo(135, 0.6),
  });
  const blocked: string[] = [];
  await page.exposeFunction('noteBlocked', (what: string) => blocked.push(what));
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => noteBlocked(event.violatedDirective + ' ' + event.blockedURI))`,
  );
  await openAs(village.manager, `/readings/${reading.id}`);
  await expect(page.locator('img[src^="blob:"], img[src^="data:image/jpeg"]').first()).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await page.goto('/reports');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Laporan');
  expect(blocked).toEqual([]);
});
