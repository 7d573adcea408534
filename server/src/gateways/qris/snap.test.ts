import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { AcquirerServer, MERCHANT } from '../testing/acquirer-server';
import { payloadChecksum, samplePayload } from './payload';
import { providerSchema } from './provider';
import { signWithSecret, stringToSign } from './signing';
import { SnapQris } from './snap';

const order = { reference: 'AIR2701000001', amount: 40_000, providerReference: 'R900' };
const expiresAt = new Date('2027-01-01T02:15:00Z');
let now: Date;
let bank: AcquirerServer;

const connect = (settings: object = {}, timeoutMs?: number) => {
  const provider = providerSchema.parse({ name: MERCHANT.provider, baseUrl: bank.url, ...settings });
  return new SnapQris([provider], { now: () => now }, timeoutMs);
};
const lastBody = (): unknown => JSON.parse(bank.requests.at(-1)?.body ?? '');
const tokenCalls = () => bank.requests.filter(({ path }) => path.includes('access-token')).length;

beforeEach(async () => {
  now = new Date('2027-01-01T02:00:00Z');
  bank = await new AcquirerServer().start();
});
afterEach(() => bank.stop());

describe('published vectors', () => {
  it('reproduces the symmetric signature', () => {
    const text = stringToSign({
      target: '/v1.0/qr/qr-mpm-generate',
      accessToken: 'myaccesstoken',
      timestamp: '2024-03-05T10:37:16.196Z',
      body: '{"partnerReferenceNo":"2020102900000000000001","amount":{"value":"12345678.00","currency":"IDR"},"feeAmount":{"value":"12345678.00","currency":"IDR"},"merchantId":"00007100010926","terminalId":"213141251124","validityPeriod":"2009-07-03T12:08:56-07:00"}',
    });
    expect(signWithSecret(text, 'myclientsecret').toString('base64')).toBe(
      'wmzT7yjg1SxxCsxNsFgCR9SYXiZGGbceF6fV8xe97sAMHxZ+7OEBMIBmvb6Sj6GcksGp3iv77DiomgSbcST3XQ==',
    );
  });

  it('reproduces the checksum’s check value', () => {
    expect(payloadChecksum('123456789')).toBe('29B1');
  });

  it('builds a sample payload whose fields add up and whose checksum holds', () => {
    const payload = samplePayload('AIR1', 40_000);
    const fields: [string, string][] = [];
    for (let at = 0; at < payload.length; at += 4 + Number(payload.slice(at + 2, at + 4))) {
      fields.push([
        payload.slice(at, at + 2),
        payload.slice(at + 4, at + 4 + Number(payload.slice(at + 2, at + 4))),
      ]);
    }
    expect(fields[0]).toEqual(['00', '01']);
    expect(Object.fromEntries(fields)).toMatchObject({ '01': '12', 53: '360', 54: '40000', 58: 'ID' });
    expect(fields.at(-1)).toEqual(['63', payloadChecksum(payload.slice(0, -4))]);
  });
});

describe('calls to the acquirer', () => {
  it('asks for a QR that runs out at an instant in Jakarta time', async () => {
    expect(await connect().generate(MERCHANT, order, expiresAt)).toEqual({
      qrString: samplePayload(order.reference, 40_000),
      providerReference: 'R900',
    });
    expect(lastBody()).toEqual({
      partnerReferenceNo: 'AIR2701000001',
      amount: { value: '40000.00', currency: 'IDR' },
      merchantId: 'M001',
      terminalId: 'T01',
      validityPeriod: '2027-01-01T09:15:00+07:00',
    });
  });

  it('keeps its token until it nearly runs out, and renews it once when refused', async () => {
    const gateway = connect();
    await gateway.generate(MERCHANT, order, expiresAt);
    await gateway.query(MERCHANT, order);
    expect(tokenCalls()).toBe(1);
    now = new Date('2027-01-01T02:14:30Z');
    await gateway.query(MERCHANT, order);
    expect(tokenCalls()).toBe(2);
    bank.validTokens.clear();
    await gateway.query(MERCHANT, order);
    expect(tokenCalls()).toBe(3);
    await expect(gateway.query({ ...MERCHANT, clientSecret: 'salah' }, order)).rejects.toMatchObject({
      code: '4014700',
    });
    expect(tokenCalls()).toBe(4);
  });

  it('follows a provider’s own paths, signature, encoding and extra fields', async () => {
    bank.signatureEncoding = 'hex';
    const gateway = connect({
      baseUrl: `${bank.url}/snap/`,
      signature: 'asymmetric',
      signatureEncoding: 'hex',
      generatePath: '/v1.1/qr/qr-mpm-generate.htm',
      cancelPath: null,
      extraFields: { generate: { storeId: '{storeId}', additionalInfo: { value: '{amount}' } } },
    });
    await gateway.generate(MERCHANT, order, expiresAt);
    expect(await gateway.cancel(MERCHANT, order)).toBe(false);
    expect(bank.requests.map(({ path }) => path)).toEqual(['/snap/v1.1/qr/qr-mpm-generate.htm']);
    expect(lastBody()).toMatchObject({ storeId: 'S01', additionalInfo: { value: '40000.00' } });
  });

  it.each([
    ['00', 'paid'],
    ['02', 'pending'],
    ['03', 'pending'],
    ['04', 'refunded'],
    ['05', 'closed'],
    ['06', 'failed'],
    ['42', 'pending'],
  ])('reads status %s inside a successful query as %s', async (latestTransactionStatus, status) => {
    const gateway = connect();
    await gateway.generate(MERCHANT, order, expiresAt);
    bank.update(order.reference, { latestTransactionStatus });
    expect(await gateway.query(MERCHANT, order)).toMatchObject({ status, amount: 40_000 });
  });

  it('reports a reference that the provider does not know', async () => {
    expect(await connect().query(MERCHANT, order)).toMatchObject({ status: 'not_found' });
  });

  it('cancels an unpaid QR, but not a paid one', async () => {
    const gateway = connect();
    await gateway.generate(MERCHANT, order, expiresAt);
    expect(await gateway.cancel(MERCHANT, order)).toBe(true);
    bank.update(order.reference, { latestTransactionStatus: '00' });
    expect(await gateway.cancel(MERCHANT, order)).toBe(false);
  });

  it('fails with a code alone on a refusal, a broken reply and a timeout', async () => {
    const generate = (gateway = connect(), amount = 1) =>
      gateway.generate(MERCHANT, { ...order, amount }, expiresAt);
    await expect(generate(connect(), 10_000_001)).rejects.toMatchObject({ code: '4034702' });
    bank.script.push({ status: 502, body: 'Bad Gateway' }, { body: { responseCode: '2004700' } }, 'silence');
    await expect(generate()).rejects.toMatchObject({ code: '502' });
    await expect(generate()).rejects.toMatchObject({ code: 'unreadable_reply' });
    await expect(generate(connect({}, 300))).rejects.toMatchObject({ code: 'no_reply' });
  });
});

describe('notices', () => {
  const url = 'https://air.example/api/notify';
  const body =
    '{"originalPartnerReferenceNo":"AIR1","latestTransactionStatus":"00","amount":{"value":"40000.00","currency":"IDR"},"additionalInfo":{"issuerName":"DANA","note":"a\\/b \\" c"}}';
  const notice = (target: string, sent = body) => {
    const headers = bank.noticeHeaders(target, body);
    return {
      url,
      timestamp: headers['x-timestamp'],
      signature: headers['x-signature'],
      rawBody: Buffer.from(sent),
    };
  };

  it('believes one that the provider signed, and names the wallet', () => {
    expect(connect().verifyNotice(MERCHANT, notice('/api/notify'))).toMatchObject({
      acknowledgement: '2005200',
      report: { reference: 'AIR1', status: 'paid', amount: 40_000, wallet: 'DANA' },
    });
  });

  it('believes one that was signed minified and sent indented', () => {
    const indented = body.replaceAll(',"', ',\n  "');
    expect(connect().verifyNotice(MERCHANT, notice('/api/notify', indented))).not.toBeNull();
  });

  it('checks the whole address where the provider signs that', () => {
    expect(connect({ notifySigns: 'url' }).verifyNotice(MERCHANT, notice(url))).not.toBeNull();
  });

  it('believes none that was changed, meant for another address, or cannot be checked', () => {
    const gateway = connect();
    expect(gateway.verifyNotice(MERCHANT, notice('/api/notify', body.replace('40000', '90000')))).toBeNull();
    expect(gateway.verifyNotice(MERCHANT, notice('/api/other'))).toBeNull();
    expect(gateway.verifyNotice(MERCHANT, { ...notice('/api/notify'), signature: '' })).toBeNull();
    expect(gateway.verifyNotice({ ...MERCHANT, providerPublicKey: '' }, notice('/api/notify'))).toBeNull();
  });
});
