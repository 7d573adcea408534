import { randomInt } from 'node:crypto';
import { z } from 'zod';
import {
  type GeneratedQr,
  type IncomingNotice,
  type IssuedOrder,
  type MerchantAccount,
  QrisError,
  type QrisGateway,
  type QrOrder,
  type QrReport,
  type VerifiedNotice,
} from './gateway';
import type { Provider } from './provider';
import { readReport, verifySnapNotice } from './report';
import { signWithKey, signWithSecret, snapTimestamp, stringToSign } from './signing';

type Call = keyof Provider['extraFields'];

const TOKEN_MARGIN_MS = 60_000;
const anyReply = z.looseObject({ responseCode: z.string() });
const tokenReply = z.object({ accessToken: z.string(), expiresIn: z.coerce.number().default(900) });
const generateReply = z.object({ qrContent: z.string().min(1), referenceNo: z.string().nullish() });
type Reply = z.infer<typeof anyReply>;

/** SNAP QR MPM, Bank Indonesia's standard for a merchant to ask its own acquirer for a QR. */
export class SnapQris implements QrisGateway {
  private readonly tokens = new Map<string, { value: string; renewAt: number }>();

  constructor(
    readonly providers: readonly Provider[],
    private readonly clock: { now(): Date },
    private readonly timeoutMs = 8_000,
  ) {}

  async generate(account: MerchantAccount, order: QrOrder, expiresAt: Date): Promise<GeneratedQr> {
    const reply = await this.call(account, 'generate', order, {
      partnerReferenceNo: order.reference,
      amount: { value: order.amount.toFixed(2), currency: 'IDR' },
      ...(account.terminalId && { terminalId: account.terminalId }),
      validityPeriod: snapTimestamp(expiresAt),
    });
    const qr = readSuccess(reply, generateReply);
    return { qrString: qr.qrContent, providerReference: qr.referenceNo || null };
  }

  async query(account: MerchantAccount, order: IssuedOrder): Promise<QrReport> {
    const provider = this.providerOf(account);
    const fields = { ...referencesOf(order), serviceCode: provider.queryServiceCode };
    const reply = await this.call(account, 'query', order, fields);
    const isUnknown = /^404\d\d01$/.test(reply.responseCode);
    return readReport(isUnknown ? { latestTransactionStatus: '07' } : readSuccess(reply, anyReply), provider);
  }

  async cancel(account: MerchantAccount, order: IssuedOrder): Promise<boolean> {
    if (!this.providerOf(account).cancelPath) return false;
    const fields = { ...referencesOf(order), reason: 'Tagihan sudah dibayar' };
    return (await this.call(account, 'cancel', order, fields)).responseCode.startsWith('200');
  }

  verifyNotice(account: MerchantAccount, notice: IncomingNotice): VerifiedNotice | null {
    return verifySnapNotice(notice, this.providerOf(account), account.providerPublicKey);
  }

  private providerOf(account: MerchantAccount): Provider {
    const provider = this.providers.find(({ name }) => name === account.provider);
    if (!provider) throw new QrisError('provider_unknown');
    return provider;
  }

  private async call(account: MerchantAccount, call: Call, order: QrOrder, fields: object): Promise<Reply> {
    const provider = this.providerOf(account);
    const url = `${provider.baseUrl}${provider[`${call}Path`]}`;
    const extras = fillExtras(provider.extraFields[call], account, order);
    const body = JSON.stringify({ ...fields, merchantId: account.merchantId, ...extras });

    const reply = await this.signedPost(account, url, body);
    const hadStaleToken = reply.responseCode.startsWith('401') && this.tokens.delete(tokenKey(account));
    return hadStaleToken ? this.signedPost(account, url, body) : reply;
  }

  private async signedPost(account: MerchantAccount, url: string, body: string): Promise<Reply> {
    const provider = this.providerOf(account);
    const accessToken = provider.signature === 'symmetric' ? await this.accessToken(account) : undefined;
    const timestamp = snapTimestamp(this.clock.now());
    const text = stringToSign({ target: new URL(url).pathname, body, timestamp, accessToken });
    const signature = accessToken
      ? signWithSecret(text, account.clientSecret)
      : signWithKey(text, account.privateKey);
    return this.post(url, body, {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      'X-TIMESTAMP': timestamp,
      'X-SIGNATURE': signature.toString(provider.signatureEncoding),
      'X-PARTNER-ID': account.clientId,
      'X-EXTERNAL-ID': `${this.clock.now().getTime()}${randomInt(1e9, 1e10)}`,
      'CHANNEL-ID': provider.channelId,
    });
  }

  private async accessToken(account: MerchantAccount): Promise<string> {
    const now = this.clock.now();
    const cached = this.tokens.get(tokenKey(account));
    if (cached && cached.renewAt > now.getTime()) return cached.value;

    const provider = this.providerOf(account);
    const timestamp = snapTimestamp(now);
    const reply = await this.post(
      provider.baseUrl + provider.tokenPath,
      '{"grantType":"client_credentials"}',
      {
        'X-CLIENT-KEY': account.clientId,
        'X-TIMESTAMP': timestamp,
        'X-SIGNATURE': signWithKey(`${account.clientId}|${timestamp}`, account.privateKey).toString('base64'),
      },
    );
    const { accessToken, expiresIn } = readSuccess(reply, tokenReply);
    const renewAt = now.getTime() + expiresIn * 1000 - TOKEN_MARGIN_MS;
    this.tokens.set(tokenKey(account), { value: accessToken, renewAt });
    return accessToken;
  }

  private async post(url: string, body: string, headers: Record<string, string>): Promise<Reply> {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(this.timeoutMs),
    }).catch(() => {
      throw new QrisError('no_reply');
    });
    const reply = anyReply.safeParse(await response.json().catch(() => undefined));
    return reply.data ?? { responseCode: response.ok ? 'unreadable_reply' : String(response.status) };
  }
}

/** Includes the key, so that knowing another utility's client id does not lend out its token. */
function tokenKey({ provider, clientId, privateKey }: MerchantAccount): string {
  return JSON.stringify([provider, clientId, privateKey]);
}

function referencesOf({ reference, providerReference }: IssuedOrder): object {
  return {
    originalPartnerReferenceNo: reference,
    ...(providerReference && { originalReferenceNo: providerReference }),
  };
}

function readSuccess<T>(reply: Reply, schema: z.ZodType<T>): T {
  if (!reply.responseCode.startsWith('200')) throw new QrisError(reply.responseCode.slice(0, 20));
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new QrisError('unreadable_reply');
  return parsed.data;
}

function fillExtras(extras: object, account: MerchantAccount, order: QrOrder): object {
  const values = new Map<unknown, string>([
    ['{merchantId}', account.merchantId],
    ['{storeId}', account.storeId],
    ['{terminalId}', account.terminalId],
    ['{amount}', order.amount.toFixed(2)],
  ]);
  return JSON.parse(JSON.stringify(extras), (_key, value: unknown) => values.get(value) ?? value) as object;
}
