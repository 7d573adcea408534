import { turnOffQris } from '@core/api/channels';
import { updateCustomer } from '@core/api/customers';
import { getSlips } from '@core/api/messages';
import { settleFakeQr } from '@core/api/qris';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { QrisError } from '../../gateways/qris/gateway';
import { packagePath } from '../../package-path';
import { openVillage } from '../../testing/open-village';
import { Phone } from '../../testing/residents';

const textOf = (page: string) =>
  page.replace(/<(style|script)>.*?<\/\1>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');

async function open(customer: Parameters<typeof openVillage>[1] = {}) {
  const opened = await openVillage({}, customer);
  const { app } = opened.server;
  const askForQr = async (link: string) => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const answer = await app.inject({ method: 'POST', url: `${link}/qr`, headers, payload: '' });
    const { body } = await app.inject(String(answer.headers.location));
    return { body, paymentId: /\/qr\/([\w-]+)/.exec(body)?.[1] ?? '' };
  };
  return { ...opened, app, askForQr, phone: new Phone(opened.village, '+6281200000001') };
}

describe('the resident’s page', () => {
  it('takes a resident from a photo to a paid bill with no staff action', async () => {
    const { village, id, app, phone, askForQr } = await open();
    await phone.send({ file: await readFile(packagePath('server', 'assets', 'sample-meters', '00135.jpg')) });
    const link = await phone.link();
    expect(textOf((await app.inject(link)).body)).toMatch(
      /Belum bayar Sisa tagihan Rp40.000.*Air 10 m³ × Rp2.000 Rp20.000/,
    );

    const { paymentId } = await askForQr(link);
    const picture = await app.inject(`${link}/qr/${paymentId}`);
    expect((await sharp(picture.rawPayload).metadata()).format).toBe('png');
    const stamp = (await app.inject(`${link}/stamp`)).body;
    await village.anyone.call(settleFakeQr, { params: { paymentId }, body: { status: 'succeeded' } });

    expect((await app.inject(`${link}/stamp`)).body).not.toBe(stamp);
    expect(textOf((await app.inject(link)).body)).toMatch(
      /Lunas Sisa tagihan Rp0.*Pembayaran terakhir Jumlah Rp40.000/,
    );
    expect(await village.bills(id)).toMatchObject([{ status: 'paid' }]);
  });

  it('makes a QR only when asked, shows the same one while it lasts, and then one for today’s balance', async () => {
    const { village, id, app, phone, askForQr } = await open();
    await village.read(id, 135);
    const link = await phone.link();
    expect((await app.inject(link)).body).not.toContain('<img');
    const first = await askForQr(link);
    expect((await askForQr(link)).paymentId).toBe(first.paymentId);

    await village.setClock('2027-02-25');
    expect((await app.inject(`${link}/qr/${first.paymentId}`)).statusCode).toBe(404);
    expect((await app.inject(link)).body).toContain('Lewat jatuh tempo');
    await village.read(id, 150);
    expect(textOf((await askForQr(link)).body)).toMatch(/QRIS Rp80.000.*Tunggakan Rp40.000/);
  });

  it('says so when the provider gives no QR, and offers none when QRIS is off', async () => {
    const { server, village, id, app, phone, askForQr } = await open();
    await village.read(id, 135);
    const link = await phone.link();
    server.services.qris.generate = () => Promise.reject(new QrisError('no_reply'));
    expect((await askForQr(link)).body).toContain('QR belum bisa dibuat');
    await village.manager.call(turnOffQris);
    expect((await app.inject(link)).body).not.toContain('QRIS');
  });

  it('makes at most ten QRs an hour for one link', async () => {
    const { village, id, phone, askForQr } = await open();
    await village.read(id, 135);
    const link = await phone.link();
    for (let count = 0; count < 10; count += 1) {
      await village.anyone.call(settleFakeQr, { params: await askForQr(link), body: { status: 'failed' } });
    }
    expect((await askForQr(link)).body).toContain('QR belum bisa dibuat');
  });

  it('keeps a name with markup as text, and keeps its address to itself', async () => {
    const { village, id, app, phone } = await open({ name: '<img src=x onerror="alert(1)">' });
    await village.read(id, 135);
    const { body, headers } = await app.inject(await phone.link());
    expect(body).toContain('&#60;img src=x onerror=&#34;alert(1)&#34;&#62;');
    expect(body).not.toContain('<img');
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'; script-src 'sha256-/);
  });

  it('shows nothing about anyone at a wrong link, or at one from before the number changed', async () => {
    const { village, id, app, phone } = await open();
    await village.read(id, 135);
    const link = await phone.link();
    await village.manager.call(updateCustomer, { params: { id }, body: { whatsapp: '081299990000' } });
    const pages = await Promise.all(
      [link, '/p/salah', '/p/%00', '/p/', `${link}/lain`].map((url) => app.inject(url)),
    );
    expect(pages.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404, 404]);
    expect(new Set(pages.map(({ body }) => body)).size).toBe(1);
    expect(pages[0]?.body).not.toMatch(/Contoh|Rp/);
    expect((await app.inject({ method: 'POST', url: `${link}/qr` })).statusCode).toBe(404);
  });
});

describe('slips', () => {
  it('hold the month’s unsent, unpaid bills in address order, with names as text', async () => {
    const { village } = await open();
    await village.addCustomer({ name: 'Contoh <b>Jauh', address: 'RT 10', whatsapp: '' });
    await village.addCustomer({ name: 'Contoh Dekat', address: 'RT 2', whatsapp: '' });
    const paid = await village.addCustomer({ name: 'Contoh Lunas', whatsapp: '' });
    await village.setClock('2027-02-01');
    await village.pay(paid.id, 5000);
    const { page } = await village.manager.call(getSlips, { query: { period: '2027-01' } });
    expect([...page.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, name]) => name)).toEqual([
      'Contoh Dekat (0003)',
      'Contoh &#60;b&#62;Jauh (0002)',
    ]);
    expect(textOf(page)).toContain('Biaya admin Rp5.000 Sisa tagihan Rp5.000');
  });
});
