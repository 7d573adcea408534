import { setUpQris, setUpWhatsapp } from '@core/api/channels';
import type { InputOf } from '@core/api/endpoint';
import { listInbox, type InboundMessage } from '@core/api/inbox';
import { listSentMessages, sendAsResident } from '@core/api/messages';
import { setNextOcr } from '@core/api/system';
import { plainPhoto, type Village } from './village';
import type { MerchantAccount } from '../gateways/qris/gateway';

/** A resident's phone, on the stand-in WhatsApp. */
export class Phone {
  constructor(
    private readonly village: Village,
    readonly number: string,
  ) {}

  async write(text: string): Promise<void> {
    await this.send({ text });
  }

  /** Sends a photo that reads as given, and gives its id in the Inbox. */
  async photograph(
    value: number | null,
    confidence = 0.99,
    rest: { file?: Buffer; text?: string } = {},
  ): Promise<string> {
    await this.village.anyone.call(setNextOcr, { body: { value, confidence } });
    return this.send({ ...rest, file: rest.file ?? (await plainPhoto()) });
  }

  async send({ file, text }: { file?: Buffer; text?: string }): Promise<string> {
    const fields = { utilityId: this.village.utilityId, from: this.number, ...(text && { text }) };
    return (await this.village.anyone.call(sendAsResident, { fields, file })).id;
  }

  /** Oldest first. */
  async received(): Promise<string[]> {
    const query = { to: this.number, limit: 500 };
    const { items } = await this.village.anyone.call(listSentMessages, { query });
    return items.map(({ text }) => text);
  }

  /** The path of the link in the newest message that has one. */
  async link(): Promise<string> {
    const path = [...(await this.received()).join('\n').matchAll(/\/p\/[\w-]+/g)].at(-1)?.[0];
    if (!path) throw new Error('No message has a link.');
    return path;
  }
}

export async function inboxOf(village: Village): Promise<InboundMessage[]> {
  return (await village.manager.call(listInbox, { query: { limit: 500 } })).items;
}

export const WHATSAPP_FORM = {
  phoneNumberId: '200',
  accessToken: 'token-contoh',
  appSecret: 'rahasia-aplikasi-contoh',
  verifyToken: 'verifikasi-contoh',
  hasConsent: true,
};

export async function saveWhatsappForm(
  village: Village,
  changes: Partial<InputOf<typeof setUpWhatsapp, 'body'>> = {},
): Promise<void> {
  await village.manager.call(setUpWhatsapp, { body: { ...WHATSAPP_FORM, ...changes } });
}

export async function saveMerchant(village: Village, account: MerchantAccount): Promise<void> {
  await village.manager.call(setUpQris, { body: account });
}

/** The body of a webhook call about one business number. */
export function webhookBody(
  value: { messages?: object[]; statuses?: object[] },
  phoneNumberId = '200',
): string {
  const change = { field: 'messages', value: { metadata: { phone_number_id: phoneNumberId }, ...value } };
  return JSON.stringify({ object: 'whatsapp_business_account', entry: [{ id: '100', changes: [change] }] });
}
