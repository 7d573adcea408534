import { createHash, createHmac, sign, verify } from 'node:crypto';
import { makeRsaKeys } from '../qris/fake';
import type { MerchantAccount } from '../qris/gateway';
import { samplePayload } from '../qris/payload';
import { type Answer, LoopbackServer, type Outcome, type SeenRequest } from './loopback';

const merchantKeys = makeRsaKeys();
const acquirerKeys = makeRsaKeys();
const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');
const reply = (responseCode: string, fields: object = {}): Answer => ({
  status: Number(responseCode.slice(0, 3)),
  body: { responseCode, responseMessage: 'Contoh', ...fields },
});

export const MERCHANT: MerchantAccount = {
  provider: 'Bank Contoh',
  merchantId: 'M001',
  storeId: 'S01',
  terminalId: 'T01',
  clientId: 'client-contoh',
  clientSecret: 'rahasia-klien-contoh',
  privateKey: merchantKeys.privateKey,
  providerPublicKey: acquirerKeys.publicKey,
};

interface CallBody {
  partnerReferenceNo?: string;
  originalPartnerReferenceNo?: string;
  amount?: { value: string; currency: string };
  validityPeriod?: string;
}

interface Order {
  originalPartnerReferenceNo: string;
  originalReferenceNo: string;
  latestTransactionStatus: string;
  amount: { value: string; currency: string };
  paidTime?: string;
  additionalInfo?: object;
}

/** Stands in for an acquirer. It checks signatures with its own code, so a mistake in ours does not cancel out. */
export class AcquirerServer extends LoopbackServer {
  readonly orders = new Map<string, Order>();
  readonly validTokens = new Set<string>();
  /** Answers for the next transaction calls. */
  readonly script: Outcome[] = [];
  signatureEncoding: 'base64' | 'hex' = 'base64';
  private readonly externalIds = new Set<string>();

  /** Changes an order as a payer would, and gives it in the form of a notice's body. */
  update(reference: string, changes: Partial<Order>): Order {
    const order = this.orders.get(reference);
    if (!order) throw new Error(`No order ${reference}`);
    return Object.assign(order, changes);
  }

  /** The headers of a notice to `target` whose minified body is `body`. */
  noticeHeaders(target: string, body: string): { 'x-timestamp': string; 'x-signature': string } {
    const timestamp = '2027-01-01T09:05:00+07:00';
    const text = Buffer.from(`POST:${target}:${sha256(body)}:${timestamp}`);
    const signature = sign('sha256', text, acquirerKeys.privateKey).toString(this.signatureEncoding);
    return { 'x-timestamp': timestamp, 'x-signature': signature };
  }

  protected answer(request: SeenRequest): Outcome {
    const header = (name: string): string => String(request.headers[name] ?? '');
    if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+07:00$/.test(header('x-timestamp'))) return reply('4000001');
    if (request.path.endsWith('/access-token/b2b')) {
      const text = Buffer.from(`${MERCHANT.clientId}|${header('x-timestamp')}`);
      const isSigned = verify(
        'sha256',
        text,
        merchantKeys.publicKey,
        Buffer.from(header('x-signature'), 'base64'),
      );
      if (!isSigned || header('x-client-key') !== MERCHANT.clientId) return reply('4017300');
      const accessToken = `token-${this.requests.length}`;
      this.validTokens.add(accessToken);
      return reply('2007300', { accessToken, expiresIn: '900' });
    }

    if (!this.isAuthentic(request, header)) return reply('4014700');
    if (!/^\d{1,36}$/.test(header('x-external-id')) || !/^.{1,5}$/.test(header('channel-id'))) {
      return reply('4004702');
    }
    if (this.externalIds.has(header('x-external-id'))) return reply('4094700');
    this.externalIds.add(header('x-external-id'));
    return this.script.shift() ?? this.transact(request.path, JSON.parse(request.body) as CallBody);
  }

  private isAuthentic({ path, body }: SeenRequest, header: (name: string) => string): boolean {
    const token = header('authorization').replace('Bearer ', '');
    const signature = Buffer.from(header('x-signature'), this.signatureEncoding);
    const tail = `${sha256(body)}:${header('x-timestamp')}`;
    if (header('x-partner-id') !== MERCHANT.clientId) return false;
    if (!token)
      return verify('sha256', Buffer.from(`POST:${path}:${tail}`), merchantKeys.publicKey, signature);
    const expected = createHmac('sha512', MERCHANT.clientSecret).update(`POST:${path}:${token}:${tail}`);
    return this.validTokens.has(token) && expected.digest().equals(signature);
  }

  private transact(path: string, body: CallBody): Answer {
    if (path.includes('generate')) {
      const { partnerReferenceNo: reference, amount, validityPeriod } = body;
      if (!reference || !amount || !validityPeriod) return reply('4004702');
      if (reference.length > 25 || !/^\d+\.00$/.test(amount.value)) return reply('4004701');
      if (Number(amount.value) > 10_000_000) return reply('4034702');
      const referenceNo = `R${900 + this.orders.size}`;
      this.orders.set(reference, {
        originalPartnerReferenceNo: reference,
        originalReferenceNo: referenceNo,
        latestTransactionStatus: '03',
        amount,
      });
      return reply('2004700', { referenceNo, qrContent: samplePayload(reference, Number(amount.value)) });
    }

    const order = this.orders.get(body.originalPartnerReferenceNo ?? '');
    if (!order) return reply('4045101');
    if (!path.includes('cancel')) return reply('2005100', order);
    if (order.latestTransactionStatus === '00') return reply('4037715');
    order.latestTransactionStatus = '05';
    return reply('2007700');
  }
}
