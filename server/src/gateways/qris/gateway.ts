import type { Provider } from './provider';

/** One utility's own merchant agreement with an acquirer. */
export interface MerchantAccount {
  /** The name of one of the providers that the server's operator listed. */
  provider: string;
  merchantId: string;
  storeId: string;
  terminalId: string;
  clientId: string;
  clientSecret: string;
  /** The utility's RSA key, as PEM. */
  privateKey: string;
  /** The provider's RSA key, as PEM. When it is empty no notice is believed, and only queries credit money. */
  providerPublicKey: string;
}

export interface QrOrder {
  /** Ours: at most 25 characters. */
  reference: string;
  amount: number;
}

export interface IssuedOrder extends QrOrder {
  providerReference: string | null;
}

export interface GeneratedQr {
  qrString: string;
  providerReference: string | null;
}

/** What the provider says about one QR, in a notice or in answer to a query. */
export interface QrReport {
  reference: string | null;
  providerReference: string | null;
  merchantId: string | null;
  /** `closed` is cancelled or expired; a status that we do not know is `pending`, never `paid`. */
  status: 'paid' | 'pending' | 'closed' | 'failed' | 'refunded' | 'not_found';
  /** In rupiah as the provider gave it, so possibly not whole. */
  amount: number | null;
  currency: string | null;
  paidAt: Date | null;
  wallet: string | null;
}

export interface IncomingNotice {
  /** The address that the provider was told to call, from the server's settings and not from the request. */
  url: string;
  timestamp: string;
  signature: string;
  rawBody: Buffer;
}

export interface VerifiedNotice {
  report: QrReport;
  /** The response code that tells the provider to stop repeating it. */
  acknowledgement: string;
}

export interface QrisGateway {
  /** The providers that a manager can choose from, with the path that each one's notices end in. */
  readonly providers: readonly Pick<Provider, 'name' | 'notifyPath' | 'signature'>[];
  generate(account: MerchantAccount, order: QrOrder, expiresAt: Date): Promise<GeneratedQr>;
  query(account: MerchantAccount, order: IssuedOrder): Promise<QrReport>;
  /** False if the provider has no such call or refuses, as it does once the QR is paid. */
  cancel(account: MerchantAccount, order: IssuedOrder): Promise<boolean>;
  /** Null unless the provider signed exactly these bytes for this address. */
  verifyNotice(account: MerchantAccount, notice: IncomingNotice): VerifiedNotice | null;
}

/** Carries only a code, so that no credential can reach a log through it. */
export class QrisError extends Error {
  constructor(readonly code: string) {
    super(`QRIS failure ${code}`);
    this.name = 'QrisError';
  }
}
