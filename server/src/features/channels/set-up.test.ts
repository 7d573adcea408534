import { getMe } from '@core/api/accounts';
import { getChannels, setUpQris, setUpWhatsapp, turnOffQris, turnOffWhatsapp } from '@core/api/channels';
import { createPrivateKey } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MERCHANT } from '../../gateways/testing/acquirer-server';
import { readSettings } from '../../settings';
import { openVillage } from '../../testing/open-village';
import { saveMerchant, saveWhatsappForm, WHATSAPP_FORM } from '../../testing/residents';
import { openTestServer } from '../../testing/test-server';
import { Village } from '../../testing/village';

const merchant = { ...MERCHANT, provider: 'Contoh' };

describe('setting up WhatsApp and QRIS', () => {
  it('turns each on and off, and never gives a secret back', async () => {
    const server = await openTestServer({ PUBLIC_URL: 'https://air.example/' });
    const village = await Village.open(server.app);
    const flags = async () => (await village.manager.call(getMe)).utility;
    await village.manager.call(turnOffWhatsapp);
    await village.manager.call(turnOffQris);
    expect(await flags()).toMatchObject({ hasWhatsapp: false, hasQris: false });

    await saveWhatsappForm(village);
    await saveMerchant(village, merchant);
    expect(await flags()).toMatchObject({ hasWhatsapp: true, hasQris: true });
    expect(await village.manager.call(getChannels)).toEqual({
      whatsappWebhookUrl: `https://air.example/api/webhooks/whatsapp/${village.utilityId}`,
      whatsapp: { phoneNumberId: '200', dailyLimit: 250 },
      pausedCode: null,
      providers: [
        {
          name: 'Contoh',
          notifyUrl: `https://air.example/api/webhooks/qris/${village.utilityId}/v1.0/qr/qr-mpm-notify`,
        },
      ],
      qris: {
        provider: 'Contoh',
        merchantId: 'M001',
        storeId: 'S01',
        terminalId: 'T01',
        clientId: 'client-contoh',
      },
    });
  });

  it('keeps a saved secret when its field is left empty', async () => {
    const { server, village } = await openVillage();
    await saveWhatsappForm(village);
    await saveWhatsappForm(village, { accessToken: '', appSecret: '', verifyToken: '', dailyLimit: 2000 });
    await saveMerchant(village, merchant);
    await saveMerchant(village, {
      ...merchant,
      terminalId: 'T02',
      clientSecret: '',
      privateKey: '',
      providerPublicKey: '',
    });
    const db = server.services.database.unscoped;
    expect(await db.selectFrom('whatsappAccounts').selectAll().execute()).toMatchObject([
      { accessToken: 'token-contoh', dailyLimit: 2000 },
    ]);
    expect(await db.selectFrom('qrisAccounts').selectAll().execute()).toMatchObject([
      { ...merchant, terminalId: 'T02' },
    ]);
  });

  it.each([
    ['on one line', MERCHANT.privateKey.replaceAll('\n', ' ')],
    ['without its first and last lines', MERCHANT.privateKey.replace(/-----.*-----/g, '')],
    [
      'in the older format',
      createPrivateKey(MERCHANT.privateKey).export({ type: 'pkcs1', format: 'pem' }).toString(),
    ],
  ])('takes a key pasted %s', async (_name, privateKey) => {
    const { server, village } = await openVillage();
    await saveMerchant(village, { ...merchant, privateKey });
    const saved = await server.services.database.unscoped
      .selectFrom('qrisAccounts')
      .select('privateKey')
      .execute();
    expect(saved).toEqual([{ privateKey: MERCHANT.privateKey }]);
  });

  it('names the field that is wrong or missing', async () => {
    const { village } = await openVillage();
    for (const changes of [
      { hasConsent: false },
      { accessToken: '' },
      { appSecret: 'dua kata' },
      { phoneNumberId: '../me' },
    ]) {
      const refusal = await village.manager.refusal(setUpWhatsapp, {
        body: { ...WHATSAPP_FORM, ...changes },
      });
      expect(refusal).toMatchObject({ status: 400, field: Object.keys(changes)[0] });
    }
    const wrongs = [
      { provider: 'Lain' },
      { clientSecret: '' },
      { privateKey: MERCHANT.providerPublicKey },
      { providerPublicKey: 'bukan kunci' },
    ];
    for (const changes of wrongs) {
      const refusal = await village.manager.refusal(setUpQris, { body: { ...merchant, ...changes } });
      expect(refusal).toMatchObject({ status: 400, field: Object.keys(changes)[0] });
    }
  });

  it('refuses an account that another utility uses', async () => {
    const { server, village } = await openVillage();
    const other = await Village.open(server.app);
    await saveWhatsappForm(village);
    await saveMerchant(village, merchant);
    await expect(saveWhatsappForm(other)).rejects.toThrow('account_in_use');
    await expect(saveMerchant(other, merchant)).rejects.toThrow('account_in_use');
  });
});

describe('the operator’s settings', () => {
  it('take providers as JSON, and no address that would carry credentials in the clear', () => {
    const providers = (baseUrl: string) => ({ QRIS_PROVIDERS: JSON.stringify([{ name: 'Bank', baseUrl }]) });
    expect(readSettings(providers('https://bank.example/')).QRIS_PROVIDERS).toMatchObject([
      { baseUrl: 'https://bank.example' },
    ]);
    expect(() => readSettings(providers('http://bank.example'))).toThrow('QRIS_PROVIDERS.0.baseUrl');
    expect(() => readSettings({ QRIS_PROVIDERS: '[{' })).toThrow('QRIS_PROVIDERS: Not valid JSON');
    expect(() => readSettings({ WHATSAPP_BASE_URL: 'http://127.0.0.1.example' })).toThrow(
      'WHATSAPP_BASE_URL',
    );
  });
});
