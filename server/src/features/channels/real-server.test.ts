import { createUtility, getMe, requestCode, verifyCode } from '@core/api/accounts';
import { listBills } from '@core/api/bills';
import { setUpQris, setUpWhatsapp } from '@core/api/channels';
import { createCustomer } from '@core/api/customers';
import { getBillMessage, listSentMessages, sendAsResident } from '@core/api/messages';
import { createQr, settleFakeQr } from '@core/api/qris';
import { createReading } from '@core/api/readings';
import { createTariff } from '@core/api/tariffs';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { AcquirerServer, MERCHANT } from '../../gateways/testing/acquirer-server';
import { CloudApiServer, metaError } from '../../gateways/testing/cloud-api-server';
import { signWebhook } from '../../gateways/whatsapp/webhook';
import { packagePath } from '../../package-path';
import { Client } from '../../testing/client';
import { webhookBody, WHATSAPP_FORM } from '../../testing/residents';
import { openTestServer } from '../../testing/test-server';
import { HOUSEHOLD } from '../../testing/village';

const email = 'pengelola@contoh.example';
const NUMBER = '+6281200000001';

/** No stand-ins: the real adapters, pointed at loopback servers by the operator's settings, and one customer. */
async function open(settings: Record<string, string> = {}) {
  const [meta, bank] = [await new CloudApiServer().start(), await new AcquirerServer().start()];
  onTestFinished(() => Promise.all([meta.stop(), bank.stop()]).then(() => undefined));
  const server = await openTestServer({
    STAND_INS: '0',
    ALLOWED_MANAGERS: email,
    WHATSAPP_BASE_URL: meta.baseUrl,
    QRIS_PROVIDERS: JSON.stringify([{ name: MERCHANT.provider, baseUrl: bank.url }]),
    ...settings,
  });
  const terminal = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => terminal.mockRestore());
  const anyone = new Client(server.app);
  await anyone.call(requestCode, { body: { email } });
  const code = /\d{6}$/.exec(String(terminal.mock.lastCall?.[0]))?.[0] ?? '';
  const manager = new Client(server.app, (await anyone.call(verifyCode, { body: { email, code } })).token);

  const [utilityId, tariffId, customerId] = [randomUUID(), randomUUID(), randomUUID()];
  await manager.call(createUtility, { body: { id: utilityId, name: 'Tirta Contoh' } });
  await manager.call(createTariff, { body: { id: tariffId, ...HOUSEHOLD } });
  const customer = { customerNo: '1', name: 'Warga Contoh', whatsapp: NUMBER, address: '', meterNo: '' };
  await manager.call(createCustomer, {
    body: { id: customerId, ...customer, tariffId, initialReading: 120 },
  });
  const bills = async () => (await manager.call(listBills, { query: { customerId } })).items;
  return { server, meta, bank, anyone, manager, utilityId, customerId, bills };
}

describe('a real server', () => {
  it('starts with both channels off, has none of their stand-ins, and needs a public address for either', async () => {
    const { server, meta, anyone, manager, utilityId, customerId: id, bills } = await open();
    expect((await manager.call(getMe)).utility).toMatchObject({ hasWhatsapp: false, hasQris: false });
    const { billId } = await manager.call(createReading, {
      body: {
        id: randomUUID(),
        customerId: id,
        value: 135,
        source: 'manual',
        note: 'Diketik',
        takenAt: new Date().toISOString(),
      },
    });
    await server.services.jobs.drain();
    expect([await bills(), meta.requests]).toMatchObject([[{ sendStatus: 'not_sent' }], []]);
    expect((await manager.call(getBillMessage, { params: { id: billId ?? '' } })).text).not.toContain('/p/');

    const refusals = [
      await manager.refusal(createQr, { body: { id: randomUUID(), customerId: id } }),
      await manager.refusal(setUpWhatsapp, { body: WHATSAPP_FORM }),
      await manager.refusal(setUpQris, { body: MERCHANT }),
      await anyone.refusal(listSentMessages, { query: {} }),
      await anyone.refusal(sendAsResident, { fields: { utilityId, from: NUMBER } }),
      await anyone.refusal(settleFakeQr, { params: { paymentId: id }, body: { status: 'succeeded' } }),
    ];
    expect(refusals.map(({ code }) => code).join()).toBe(
      'qris_off,no_public_url,no_public_url,not_found,not_found,not_found',
    );
    expect((await server.app.inject('/demo/phone')).body).not.toContain('Ponsel warga');
  });

  it('takes a photo to a paid bill through both adapters, and logs no secret, number or link', async () => {
    const { server, meta, bank, manager, utilityId, bills } = await open({
      PUBLIC_URL: 'https://air.example',
      LOG_LEVEL: 'warn',
    });
    const { app, services } = server;
    meta.tokens.set(WHATSAPP_FORM.phoneNumberId, WHATSAPP_FORM.accessToken);
    meta.files.set('300', {
      bytes: await readFile(packagePath('server', 'assets', 'sample-meters', '00135.jpg')),
    });
    await manager.call(setUpWhatsapp, { body: WHATSAPP_FORM });
    await manager.call(setUpQris, { body: MERCHANT });

    const photo = {
      id: 'wamid.1',
      from: NUMBER.slice(1),
      timestamp: Date.now() / 1000,
      type: 'image',
      image: { id: '300' },
    };
    const payload = webhookBody({ messages: [photo] });
    const headers = { 'x-hub-signature-256': signWebhook(payload, WHATSAPP_FORM.appSecret) };
    await app.inject({ method: 'POST', url: `/api/webhooks/whatsapp/${utilityId}`, headers, payload });
    await services.jobs.idle();
    const link = /https:\/\/air\.example(\/p\/\S+)$/.exec(meta.accepted[0]?.text?.body ?? '')?.[1] ?? '';

    bank.script.push({ status: 500, body: { responseCode: '5004700' } });
    for (let tap = 0; tap < 2; tap += 1) await app.inject({ method: 'POST', url: `${link}/qr` });
    const [reference = ''] = bank.orders.keys();
    const notice = JSON.stringify(bank.update(reference, { latestTransactionStatus: '00' }));
    const url = `/api/webhooks/qris/${utilityId}/v1.0/qr/qr-mpm-notify`;
    meta.script.push(metaError(131026));
    await app.inject({ method: 'POST', url, headers: bank.noticeHeaders(url, notice), payload: notice });
    await services.jobs.idle();
    expect(await bills()).toMatchObject([{ total: 40_000, status: 'paid', sendStatus: 'sent' }]);

    const log = await readFile(join(server.env.DATA_DIR ?? '', 'server.log'), 'utf8');
    expect(log).toMatch(/5004700.*131026/s);
    const secrets = [
      WHATSAPP_FORM.accessToken,
      WHATSAPP_FORM.appSecret,
      MERCHANT.clientSecret,
      'PRIVATE KEY',
    ];
    expect([...secrets, NUMBER.slice(1), link].filter((secret) => log.includes(secret))).toEqual([]);
  });
});
