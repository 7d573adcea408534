import type { Channels, QrisForm, WhatsappForm } from '@core/api/channels';
import { Refusal } from '@core/refusal';
import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import type { z } from 'zod';
import type { Row } from '../../db/tables';
import type { Scope, Tx, View } from '../../scope';
import type { Services } from '../../services';
import { hurryMessages, pausedMessages } from '../messages/resend';
import { notifyUrl, WHATSAPP_WEBHOOK_PATH } from './site';

export async function describeChannels(
  view: View,
  services: Services,
  site: string | null,
): Promise<Channels> {
  const { db, utility } = view;
  const whatsapp = db.selectFrom('whatsappAccounts').select(['phoneNumberId', 'dailyLimit']);
  const qris = db
    .selectFrom('qrisAccounts')
    .select(['provider', 'merchantId', 'storeId', 'terminalId', 'clientId']);
  const paused = await pausedMessages(view).select('problemCode').limit(1).executeTakeFirst();
  return {
    whatsappWebhookUrl: site && `${site}${WHATSAPP_WEBHOOK_PATH}/${utility.id}`,
    whatsapp: (await whatsapp.executeTakeFirst()) ?? null,
    pausedCode: paused?.problemCode ?? null,
    providers: services.qris.providers.flatMap(({ name, notifyPath }) =>
      site ? [{ name, notifyUrl: notifyUrl(site, utility.id, notifyPath) }] : [],
    ),
    qris: (await qris.executeTakeFirst()) ?? null,
  };
}

function required(field: string, value: string | undefined): string {
  if (!value) throw new Refusal('invalid', { field, problem: 'required' });
  return value;
}

export async function saveWhatsapp(
  { database }: Services,
  scope: Scope,
  form: z.output<typeof WhatsappForm>,
): Promise<void> {
  const saved = await scope.db.selectFrom('whatsappAccounts').selectAll().executeTakeFirst();
  const account = {
    phoneNumberId: form.phoneNumberId,
    accessToken: required('accessToken', form.accessToken || saved?.accessToken),
    appSecret: required('appSecret', form.appSecret || saved?.appSecret),
    verifyToken: required('verifyToken', form.verifyToken || saved?.verifyToken),
    dailyLimit: form.dailyLimit,
    consentAt: saved?.consentAt ?? scope.now,
  };
  // Only a match on the secret counts, so that nobody can block a number just by knowing it.
  const other = await database.unscoped
    .selectFrom('whatsappAccounts')
    .select('utilityId')
    .where((eb) => eb.and({ phoneNumberId: account.phoneNumberId, appSecret: account.appSecret }))
    .where('utilityId', '<>', scope.utility.id)
    .executeTakeFirst();
  if (other) throw new Refusal('account_in_use', { field: 'phoneNumberId' });

  await scope.write(async (tx) => {
    await tx.db.deleteFrom('whatsappAccounts').execute();
    await tx.db.insertInto('whatsappAccounts').values(account).execute();
    await tx.db.updateTable('utilities').set({ hasWhatsapp: 1 }).execute();
    await hurryMessages(tx);
  });
}

/** What was waiting is dropped, so that a later set-up does not send old news. */
export async function forgetWhatsapp(tx: Tx): Promise<void> {
  await tx.db.deleteFrom('whatsappAccounts').execute();
  await tx.db.updateTable('utilities').set({ hasWhatsapp: 0 }).execute();
  await tx.db
    .updateTable('messages')
    .set({ status: 'not_sent', problem: null, problemCode: null })
    .where('status', '=', 'queued')
    .execute();
  await tx.db
    .updateTable('bills')
    .set({ sendStatus: 'not_sent' })
    .where('sendStatus', '=', 'queued')
    .execute();
}

const KEY_READERS = {
  privateKey: (der: Buffer, type: 'pkcs1' | 'pkcs8' | 'spki') =>
    createPrivateKey({ key: der, format: 'der', type: type as 'pkcs1' | 'pkcs8' }),
  providerPublicKey: (der: Buffer, type: 'pkcs1' | 'pkcs8' | 'spki') =>
    createPublicKey({ key: der, format: 'der', type: type as 'pkcs1' | 'spki' }),
};

/** Providers hand out keys with or without the BEGIN line, and pasting one often loses its line breaks. */
function toPem(field: keyof typeof KEY_READERS, pasted: string): string {
  const der = Buffer.from(pasted.replace(/-----[A-Z ]+-----|\\n|\s/g, ''), 'base64');
  const usualType = field === 'privateKey' ? 'pkcs8' : 'spki';
  for (const type of [usualType, 'pkcs1'] as const) {
    let key: KeyObject;
    try {
      key = KEY_READERS[field](der, type);
    } catch {
      continue;
    }
    if (key.asymmetricKeyType === 'rsa') return key.export({ type: usualType, format: 'pem' }).toString();
  }
  throw new Refusal('invalid', { field, problem: 'invalid' });
}

/** A QR that can still be paid must stay within reach of the account that issued it. */
async function assertNoQrPending({ db }: Tx): Promise<void> {
  const pending = await db
    .selectFrom('payments')
    .select('id')
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (pending) throw new Refusal('qr_pending');
}

export async function saveQris(
  services: Services,
  scope: Scope,
  form: z.output<typeof QrisForm>,
): Promise<void> {
  const provider = services.qris.providers.find(({ name }) => name === form.provider);
  if (!provider) throw new Refusal('invalid', { field: 'provider', problem: 'invalid' });
  const saved = await scope.db.selectFrom('qrisAccounts').selectAll().executeTakeFirst();
  const kept: Partial<Row<'qrisAccounts'>> = saved?.provider === form.provider ? saved : {};
  const key = (field: keyof typeof KEY_READERS): string =>
    form[field] ? toPem(field, form[field]) : (kept[field] ?? '');
  const account = {
    ...form,
    clientSecret: form.clientSecret || (kept.clientSecret ?? ''),
    privateKey: required('privateKey', key('privateKey')),
    providerPublicKey: key('providerPublicKey'),
  };
  if (provider.signature === 'symmetric') required('clientSecret', account.clientSecret);

  const { merchantId, storeId, privateKey } = account;
  const other = await services.database.unscoped
    .selectFrom('qrisAccounts')
    .select('utilityId')
    .where((eb) => eb.and({ provider: provider.name, merchantId, storeId, privateKey }))
    .where('utilityId', '<>', scope.utility.id)
    .executeTakeFirst();
  if (other) throw new Refusal('account_in_use', { field: 'merchantId' });

  await scope.write(async (tx) => {
    if (kept.merchantId !== merchantId) await assertNoQrPending(tx);
    await tx.db.deleteFrom('qrisAccounts').execute();
    await tx.db.insertInto('qrisAccounts').values(account).execute();
    await tx.db.updateTable('utilities').set({ hasQris: 1 }).execute();
  });
}

export async function forgetQris(tx: Tx): Promise<void> {
  await assertNoQrPending(tx);
  await tx.db.deleteFrom('qrisAccounts').execute();
  await tx.db.updateTable('utilities').set({ hasQris: 0 }).execute();
}
