import { turnOffQris } from '@core/api/channels';
import { getDashboard } from '@core/api/dashboard';
import { getPayment } from '@core/api/payments';
import { createQr, dismissMismatch, listMismatches, settleFakeQr } from '@core/api/qris';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { payloadChecksum } from '../../gateways/qris/payload';
import { providerSchema } from '../../gateways/qris/provider';
import { SnapQris } from '../../gateways/qris/snap';
import { AcquirerServer, MERCHANT } from '../../gateways/testing/acquirer-server';
import { openVillage } from '../../testing/open-village';
import { Phone, saveMerchant } from '../../testing/residents';
import { Village } from '../../testing/village';

/** A customer who owes Rp40.000 at 10:00 on 25 January. */
async function open() {
  const opened = await openVillage();
  const { village, id } = opened;
  await village.read(id, 135);
  const body = { id: randomUUID(), customerId: id };
  return {
    ...opened,
    body,
    at: (time: string) => village.setClock(`2027-01-25T${time}:00+07:00`),
    payment: () => village.officer.call(getPayment, { params: { id: body.id } }),
  };
}

/** The same, with the real adapter talking to a loopback acquirer, and a QR already made. */
async function openWithBank() {
  const bank = await new AcquirerServer().start();
  onTestFinished(() => bank.stop());
  const opened = await open();
  const { server, village, body } = opened;
  const provider = providerSchema.parse({ name: MERCHANT.provider, baseUrl: bank.url });
  server.services.qris = new SnapQris([provider], server.services.clock);
  await saveMerchant(village, MERCHANT);
  await village.officer.call(createQr, { body });
  const [reference = ''] = bank.orders.keys();

  const notify = async (notice: object, { utilityId = village.utilityId, signed = notice } = {}) => {
    const url = `/api/webhooks/qris/${utilityId}/v1.0/qr/qr-mpm-notify`;
    const headers = {
      'content-type': 'application/json',
      ...bank.noticeHeaders(url, JSON.stringify(signed)),
    };
    const reply = await server.app.inject({ method: 'POST', url, headers, payload: JSON.stringify(notice) });
    await server.services.jobs.idle();
    return reply;
  };
  const pay = (more: object = {}) => bank.update(reference, { latestTransactionStatus: '00', ...more });
  return { ...opened, bank, reference, notify, pay };
}

describe('a QR from the stand-in', () => {
  it('is a well-formed payload for the balance, lasts 15 minutes and counts only once confirmed', async () => {
    const { village, id, body, payment } = await open();
    const { qrString, expiresAt } = await village.officer.call(createQr, { body });
    expect(qrString).toMatch(
      new RegExp(`^000201.*540540000.*6304${payloadChecksum(qrString.slice(0, -4))}$`),
    );
    expect(expiresAt).toMatch(/^2027-01-25T03:15/);
    expect(await village.officer.refusal(createQr, { body })).toMatchObject({ status: 409 });
    expect([(await payment()).status, await village.balance(id)]).toEqual(['pending', 40_000]);

    const notice = { params: { paymentId: body.id }, body: { status: 'succeeded' as const } };
    await Promise.all([1, 2, 3].map(() => village.anyone.call(settleFakeQr, notice)));
    await village.anyone.call(settleFakeQr, { ...notice, body: { status: 'failed' } });
    expect(await payment()).toMatchObject({ status: 'succeeded', method: 'qris', amount: 40_000 });
    expect(await village.bills(id)).toMatchObject([{ status: 'paid' }]);
    expect((await village.manager.call(getDashboard)).paidTotal).toBe(40_000);
    expect((await new Phone(village, '+6281200000001').received()).slice(1)).toEqual([
      expect.stringContaining('Rp0 (lunas)'),
    ]);
  });

  it('fails or expires without touching the balance', async () => {
    const { village, id, body, payment, at } = await open();
    const other = await village.officer.call(createQr, {
      body: { id: randomUUID(), customerId: id, amount: 10_000 },
    });
    await village.officer.call(createQr, { body });
    await village.anyone.call(settleFakeQr, { params: { paymentId: other.id }, body: { status: 'failed' } });
    await at('10:14');
    expect((await payment()).status).toBe('pending');
    await at('10:16');
    expect((await payment()).status).toBe('expired');
    expect(await village.officer.call(getPayment, { params: other })).toMatchObject({ status: 'failed' });
    expect(await village.balance(id)).toBe(40_000);
  });

  it('never blocks cash, and becomes credit with an alert if it is paid as well', async () => {
    const { village, id, body } = await open();
    await village.officer.call(createQr, { body });
    await village.pay(id, 40_000);
    await village.anyone.call(settleFakeQr, {
      params: { paymentId: body.id },
      body: { status: 'succeeded' },
    });
    expect(await village.balance(id)).toBe(-40_000);
    expect(await village.alerts()).toMatchObject([{ kind: 'credit' }]);
  });

  it('is refused for more than is owed, for nothing, over the limit, and when QRIS is off', async () => {
    const { village, body } = await open();
    const refusal = async (changes: object) =>
      (await village.officer.refusal(createQr, { body: { ...body, ...changes } })).code;
    const large = await village.addCustomer({ openingBalance: 12_000_000 });
    expect(await refusal({ amount: 40_001 })).toBe('overpayment');
    expect(await refusal({ customerId: (await village.addCustomer()).id })).toBe('nothing_owed');
    expect(await refusal({ customerId: large.id, amount: 10_000_001 })).toBe('qris_limit');
    await village.manager.call(turnOffQris);
    expect(await refusal({})).toBe('qris_off');
  });
});

describe('a QR from an acquirer', () => {
  it('is credited once by a signed notice, with the wallet that paid', async () => {
    const { village, id, notify, pay, payment } = await openWithBank();
    const notice = pay({ additionalInfo: { issuerName: 'DANA' } });
    for (const reply of [await notify(notice), await notify(notice)]) {
      expect([reply.statusCode, reply.json()]).toEqual([
        200,
        { responseCode: '2005200', responseMessage: 'Successful' },
      ]);
    }
    expect(await payment()).toMatchObject({
      status: 'succeeded',
      method: 'ewallet',
      wallet: 'DANA',
      gatewayRef: 'R900',
    });
    expect(await village.balance(id)).toBe(0);
  });

  it('is not touched by a notice with a wrong signature', async () => {
    const { village, id, notify, pay } = await openWithBank();
    expect((await notify(pay(), { signed: {} })).statusCode).toBe(401);
    expect([await village.balance(id), await village.alerts()]).toEqual([40_000, []]);
  });

  it.each([
    ['other_amount', { amount: { value: '4000.00', currency: 'IDR' } }],
    ['other_amount', { amount: { value: '40000.50', currency: 'IDR' } }],
    ['other_amount', { amount: { value: '40000.00', currency: 'USD' } }],
    ['unknown_reference', { originalPartnerReferenceNo: 'AIR-LAIN' }],
    ['other_merchant', { merchantId: 'M999' }],
    ['refunded', { latestTransactionStatus: '04' }],
  ])('credits nothing and raises one alert for %s', async (kind, changes) => {
    const { village, id, notify, pay } = await openWithBank();
    const notice = { ...pay(), ...changes };
    expect([(await notify(notice)).statusCode, (await notify(notice)).statusCode]).toEqual([200, 200]);
    expect(await village.balance(id)).toBe(40_000);
    expect(await village.alerts()).toMatchObject([{ kind: 'payment_mismatch' }]);

    const { items } = await village.manager.call(listMismatches, { query: {} });
    expect(items).toMatchObject([{ kind }]);
    await village.manager.call(dismissMismatch, { params: { id: items[0]?.id ?? '' } });
    await notify(notice);
    expect(await village.alerts()).toEqual([]);
  });

  it('is never credited through another village’s address, even with the same provider', async () => {
    const { server, village, id, notify, pay } = await openWithBank();
    const other = await Village.open(server.app, { now: null });
    await saveMerchant(other, { ...MERCHANT, merchantId: 'M002' });
    await notify(pay(), { utilityId: other.utilityId });
    expect(await village.balance(id)).toBe(40_000);
    expect(await other.alerts()).toMatchObject([{ kind: 'payment_mismatch' }]);
  });

  it('is queried when its notice names neither our reference nor the amount', async () => {
    const { village, id, notify, pay } = await openWithBank();
    const bare = { originalReferenceNo: 'R900', latestTransactionStatus: '00' };
    await notify(bare);
    expect(await village.balance(id)).toBe(40_000);
    pay();
    await notify(bare);
    expect(await village.balance(id)).toBe(0);
  });

  it('is found paid by a query when its notice is lost, and then left alone', async () => {
    const { bank, pay, at, payment } = await openWithBank();
    pay({ paidTime: '2027-01-25T10:02:00+07:00' });
    await at('10:03');
    expect(await payment()).toMatchObject({ status: 'succeeded', paidAt: '2027-01-25T03:02:00.000Z' });
    const calls = bank.requests.length;
    await at('11:00');
    expect(bank.requests).toHaveLength(calls);
  });

  it('runs out with an alert when a query finds another amount paid', async () => {
    const { village, pay, at, payment } = await openWithBank();
    pay({ amount: { value: '4000.00', currency: 'IDR' } });
    await at('10:03');
    await at('10:16');
    expect((await payment()).status).toBe('expired');
    expect(await village.alerts()).toMatchObject([{ kind: 'payment_mismatch', amount: 4000 }]);
  });

  it('is still found if the provider was down when it expired', async () => {
    const { village, bank, pay, at, payment } = await openWithBank();
    pay();
    bank.script.push({ status: 503, body: '' });
    await at('10:16');
    expect((await payment()).status).toBe('expired');
    await village.setClock('2027-01-29');
    expect((await payment()).status).toBe('succeeded');
  });

  it('is credited by a notice that comes after expiry', async () => {
    const { village, id, bank, reference, notify, pay, at, payment } = await openWithBank();
    bank.update(reference, { latestTransactionStatus: '05' });
    await at('10:20');
    expect((await payment()).status).toBe('expired');
    await notify(pay());
    expect([(await payment()).status, await village.balance(id)]).toEqual(['succeeded', 0]);
  });

  it('is withdrawn once cash has paid the bill', async () => {
    const { village, id, bank, reference, at, payment } = await openWithBank();
    await village.pay(id, 40_000);
    await at('10:01');
    expect([bank.orders.get(reference)?.latestTransactionStatus, (await payment()).status]).toEqual([
      '05',
      'expired',
    ]);
  });

  it('leaves nothing behind when the provider gives none, so the request can be repeated', async () => {
    const { village, id, bank } = await openWithBank();
    const body = { id: randomUUID(), customerId: id };
    bank.script.push({ status: 500, body: { responseCode: '5004700' } });
    expect(await village.officer.refusal(createQr, { body })).toMatchObject({
      code: 'qris_unavailable',
      providerCode: '5004700',
    });
    expect(await village.officer.call(createQr, { body })).toMatchObject({ amount: 40_000 });
  });

  it('keeps its merchant account from being changed while it can be paid', async () => {
    const { village, at } = await openWithBank();
    expect(await village.manager.refusal(turnOffQris)).toMatchObject({ code: 'qr_pending' });
    await expect(saveMerchant(village, { ...MERCHANT, merchantId: 'M002' })).rejects.toThrow('qr_pending');
    await at('10:16');
    await village.manager.call(turnOffQris);
  });
});
