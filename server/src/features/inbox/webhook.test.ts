import { setNextOcr } from '@core/api/system';
import { describe, expect, it } from 'vitest';
import { openCloudApiVillage } from '../../testing/cloud-api-village';
import { inboxOf, saveWhatsappForm, webhookBody, WHATSAPP_FORM } from '../../testing/residents';
import { plainPhoto, Village } from '../../testing/village';

const NUMBER = '+6281200000001';
const IMAGE = { type: 'image', image: { id: '300', mime_type: 'image/jpeg' } };

async function open() {
  const opened = await openCloudApiVillage();
  opened.meta.files.set('300', { bytes: await plainPhoto() });
  await opened.village.anyone.call(setNextOcr, { body: { value: 135, confidence: 0.99 } });
  return opened;
}

describe('the WhatsApp webhook', () => {
  it('answers the handshake only with the right token', async () => {
    const { server, village } = await open();
    const greet = async (token: string) => {
      const query = { 'hub.mode': 'subscribe', 'hub.verify_token': token, 'hub.challenge': '<b>42' };
      return server.app.inject({ url: `/api/webhooks/whatsapp/${village.utilityId}`, query });
    };
    const welcome = await greet(WHATSAPP_FORM.verifyToken);
    expect([welcome.statusCode, welcome.body, welcome.headers['content-type']]).toEqual([
      200,
      '<b>42',
      'text/plain',
    ]);
    expect((await greet('salah')).statusCode).toBe(403);
  });

  it('refuses a wrong signature or a broken body, and changes nothing', async () => {
    const { village, meta, post, inbound } = await open();
    expect(await post(webhookBody({ messages: [await inbound(NUMBER, IMAGE)] }), 'rahasia-lain')).toBe(401);
    expect(await post('{"entry":')).toBe(400);
    expect([await inboxOf(village), meta.requests]).toEqual([[], []]);
  });

  it('handles each message of a batch once, however often it is delivered', async () => {
    const { village, meta, post, inbound, id } = await open();
    const document = {
      type: 'document',
      document: { id: '300', mime_type: 'image/jpeg', filename: 'a.jpg' },
    };
    const hidden = { ...(await inbound('', { type: 'audio' })), from: undefined, from_user_id: 'ID.111' };
    const photo = await inbound(NUMBER, document);
    const body = webhookBody({
      messages: [photo, photo, hidden, await inbound('+6289900000000', { type: 'sticker' })],
    });
    expect([await post(body), await post(body)]).toEqual([200, 200]);
    expect(await inboxOf(village)).toMatchObject([{ state: 'converted' }]);
    expect(await village.balance(id)).toBe(40_000);
    expect(meta.accepted.map(({ to, recipient }) => to ?? recipient).sort()).toEqual([
      NUMBER,
      '+6289900000000',
      'ID.111',
    ]);
  });

  it('has stored a photo when it answers, and fetches it later if it cannot now', async () => {
    const { village, meta, post, inbound, id } = await open();
    const file = { bytes: await plainPhoto(), described: { url: `${meta.url}/files/expired` } };
    meta.files.set('300', file);
    expect(await post(webhookBody({ messages: [await inbound(NUMBER, IMAGE)] }))).toBe(200);
    expect(await inboxOf(village)).toEqual([]);
    meta.files.set('300', { bytes: file.bytes });
    await village.setClock('2027-01-25T10:06:00+07:00');
    expect(await village.balance(id)).toBe(40_000);
  });

  it('asks for the photo again if WhatsApp no longer has it', async () => {
    const { meta, post, inbound } = await open();
    meta.files.clear();
    await post(webhookBody({ messages: [await inbound(NUMBER, IMAGE)] }));
    expect(meta.accepted[0]?.text?.body).toContain('kirim sekali lagi');
  });

  it('counts a photo for the month in which it was sent, even if it is delivered after the run', async () => {
    const { village, post, inbound, id } = await open();
    const body = webhookBody({ messages: [await inbound(NUMBER, IMAGE)] });
    await village.setClock('2027-02-01');
    await post(body);
    expect(await village.bills(id)).toMatchObject([{ period: '2027-01', total: 40_000 }]);
  });

  it('routes by business number, but only to utilities that share the signing secret', async () => {
    const { server, village, meta, post, inbound } = await open();
    const [sibling, outsider] = [await Village.open(server.app), await Village.open(server.app)];
    await saveWhatsappForm(sibling, { phoneNumberId: '201' });
    await saveWhatsappForm(outsider, { phoneNumberId: '202', appSecret: 'rahasia-lain' });
    meta.tokens.set('201', WHATSAPP_FORM.accessToken);
    for (const number of ['201', '202'])
      await post(webhookBody({ messages: [await inbound(NUMBER, IMAGE)] }, number));
    const inboxes = await Promise.all([village, sibling, outsider].map(inboxOf));
    expect(inboxes).toMatchObject([[], [{ state: 'new', customerId: null }], []]);
    expect(meta.accepted).toMatchObject([{ phoneNumberId: '201' }]);
  });
});
