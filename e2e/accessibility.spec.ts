import { Phone } from '@server/testing/residents';
import { signIn, type Village } from '@server/testing/village';
import { button } from './support/actions';
import { checkScreen, expect, test } from './support/test';
import { appRoutes, cutOff, goWithin, watchLoading } from './support/tour';

const LONG_NAME = 'Raden Roro Contoh Kusumawardhani Prawirodiningrat';
const STRANGER = '+6289900000000';
const PHONE = 390;
const DESK = 1280;

/** Each route, with text that shows in either language once it is drawn and its lists are filled. */
const SHOWS = {
  '/': /Rp\d/,
  '/tasks': 'Contoh 0003',
  '/alerts': 'Contoh 0002',
  '/customers': LONG_NAME,
  '/customers/[id]': 'M-0001',
  '/customers/[id]/edit': /Simpan|Save/,
  '/tariffs': 'Rumah Tangga',
  '/customers/new': /Nomor pelanggan|Customer number/,
  '/bills/[id]': 'Rumah Tangga',
  '/readings/[id]': '60%',
  '/tariffs/[id]': /Biaya admin|Admin fee/,
  '/runs': 'Februar',
  '/tariffs/new': /Biaya admin|Admin fee/,
  '/runs/[period]': LONG_NAME,
  '/runs/[period]/slips': /(Cetak|Print) \d/,
  '/inbox': STRANGER,
  '/inbox/[id]': '70%',
  '/officers': 'Petugas Contoh',
  '/reports': /^20\s?(rb|k)$/,
  '/import': 'xlsx',
  '/more': /Penagihan|Billing/,
  '/settings': '@contoh.example',
  '/settings/whatsapp': /token/i,
  '/settings/qris': /key|kunci/i,
  '/settings/deletion-requests': 'Contoh 0003',
  '/read/[customerId]': /wajib|required/,
  '/receipts/[id]': 'Rp20.000',
  '/collect/[customerId]': /Terima tunai|in cash/,
  '/sync': LONG_NAME,
  '/+not-found': /tidak ditemukan|no such page/,
  '/create-utility': 'baru@contoh.example',
  '/sign-in': /kunci sandi|passkey/,
};
type Route = keyof typeof SHOWS;

/** Puts something in every list, and gives what stands for each route's `[parameter]`. */
async function fill(village: Village): Promise<Partial<Record<Route, string | null>>> {
  const owing = await village.addCustomer({ name: LONG_NAME, openingBalance: 12_345_000 });
  const unsure = await village.addCustomer();
  const unread = await village.addCustomer();
  const { billId } = await village.read(owing.id, 135);
  await village.addCustomer({ whatsapp: '' });
  await village.setClock('2027-02-15');
  const payment = await village.pay(owing.id, 20_000);
  const photoKey = await village.photo(185, 0.6, unsure.id);
  const reading = await village.read(unsure.id, 185, { source: 'officer', photoKey });
  await new Phone(village, unread.whatsapp).write('HAPUS DATA');
  return {
    '/customers/[id]': owing.id,
    '/customers/[id]/edit': owing.id,
    '/bills/[id]': billId,
    '/readings/[id]': reading.id,
    '/tariffs/[id]': village.tariffId,
    '/runs/[period]': '2027-01',
    '/runs/[period]/slips': '2027-01',
    '/inbox/[id]': await new Phone(village, STRANGER).photograph(185, 0.7),
    '/read/[customerId]': unread.id,
    '/receipts/[id]': payment.id,
    '/collect/[customerId]': owing.id,
  };
}

for (const language of ['id', 'en']) {
  test.describe(`in the device's language, ${language}`, () => {
    test.use({ locale: language });

    test('every screen is accessible and fits a phone and a desk', async ({ page, village, openAs }) => {
      test.slow();
      expect(Object.keys(SHOWS).sort(), 'the routes to visit').toEqual(appRoutes().sort());
      const parameters = await fill(village);
      const loaded = watchLoading(page);

      const arrivals: Partial<Record<Route, () => Promise<void>>> = {
        '/': () => openAs(village.manager),
        // Comes straight after Collect Payment, where cash that cannot be sent fills the queue.
        '/sync': async () => {
          await page.route('**/api/payments', (route) => route.abort());
          await button(page, SHOWS['/collect/[customerId]']).click();
          await expect(page.getByTestId('receipt')).toBeVisible();
          await goWithin(page, '/sync');
        },
        '/create-utility': async () => openAs(await signIn(village.anyone.target, 'baru@contoh.example')),
        '/sign-in': () => button(page, /^(Keluar|Sign out)$/).click(),
      };

      for (const route of Object.keys(SHOWS) as Route[]) {
        const path = route.replace(/\[\w+\]/, parameters[route] ?? '');
        await page.setViewportSize({ width: PHONE, height: 900 });
        await (arrivals[route]?.() ?? goWithin(page, path));
        await expect(page.getByText(SHOWS[route]).filter({ visible: true }).first(), route).toBeVisible();
        await expect(page).toHaveURL(path);

        // A desk's sidebar lists every section, so there is no More.
        for (const width of route === '/more' ? [PHONE] : [PHONE, DESK]) {
          await page.setViewportSize({ width, height: 900 });
          await loaded();
          const name = `${language}${route.replace(/\W+/g, '-')}-${width}`;
          await expect.poll(() => cutOff(page), `cut off on ${name}`).toEqual([]);
          await checkScreen(page, name);
        }
      }
      await expect(page.locator('html')).toHaveAttribute('lang', language);
    });
  });
}

test('text pushed past the side of a clipped page is noticed', async ({ page }) => {
  await page.setContent(
    '<div id="root" style="overflow: hidden"><p>Muat</p><p style="width: 500px">Lewat</p></div>',
  );
  expect(await cutOff(page)).toEqual(['Lewat']);
});
