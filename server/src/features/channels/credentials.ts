import type { MerchantAccount } from '../../gateways/qris/gateway';
import type { WhatsAppAccount } from '../../gateways/whatsapp/gateway';
import type { View } from '../../scope';

export interface SendingAccount extends WhatsAppAccount {
  dailyLimit: number;
}

/** With the stand-ins a utility has both channels from the start, and the fakes ask for no credentials. */
const STAND_IN_NUMBER: SendingAccount = { phoneNumberId: '', accessToken: '', dailyLimit: Infinity };
const STAND_IN_MERCHANT: MerchantAccount = {
  provider: 'Contoh',
  merchantId: 'CONTOH',
  storeId: '',
  terminalId: '',
  clientId: '',
  clientSecret: '',
  privateKey: '',
  providerPublicKey: '',
};

/** Null while WhatsApp is off. */
export async function whatsappAccountOf({ db, utility }: View): Promise<SendingAccount | null> {
  if (!utility.hasWhatsapp || utility.closedAt) return null;
  return (await db.selectFrom('whatsappAccounts').selectAll().executeTakeFirst()) ?? STAND_IN_NUMBER;
}

/** Null while QRIS is off. */
export async function merchantAccountOf({ db, utility }: View): Promise<MerchantAccount | null> {
  if (!utility.hasQris) return null;
  return (await db.selectFrom('qrisAccounts').selectAll().executeTakeFirst()) ?? STAND_IN_MERCHANT;
}
