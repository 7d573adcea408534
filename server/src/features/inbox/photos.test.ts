import { updateCustomer } from '@core/api/customers';
import { getDashboard } from '@core/api/dashboard';
import { previewOf } from '@core/api/endpoint';
import { acceptInboxItem, getInboxItem, listInbox, matchInboxItem, rejectInboxItem } from '@core/api/inbox';
import { confirmReading } from '@core/api/readings';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { packagePath } from '../../package-path';
import { openVillage } from '../../testing/open-village';
import { inboxOf, Phone } from '../../testing/residents';
import { plainPhoto } from '../../testing/village';

const drawnMeter = (value: string) =>
  readFile(packagePath('server', 'assets', 'sample-meters', `${value}.jpg`));
const says = (words: string): unknown => expect.stringContaining(words);

async function open() {
  const opened = await openVillage();
  const { village } = opened;
  return {
    ...opened,
    phone: new Phone(village, '+6281200000001'),
    stranger: new Phone(village, '+6289900000000'),
    unread: async () => (await village.manager.call(getDashboard)).unreadInbox,
  };
}

describe('a photo from a customer’s number', () => {
  it('becomes a bill with no one’s help when it is sure and plausible', async () => {
    const { village, id, phone, unread } = await open();
    await phone.photograph(135);
    expect(await village.bills(id)).toMatchObject([{ period: '2027-01', total: 40_000 }]);
    expect(await inboxOf(village)).toMatchObject([
      { state: 'converted', customerId: id, ocrValue: 135, fromNumber: phone.number },
    ]);
    expect([await phone.received(), await unread()]).toEqual([[says('*Rp40.000*')], 0]);
  });

  it.each([
    [
      'unsure',
      135,
      0.6,
      { reason: 'review', reading: { reviewReasons: ['low_confidence'] } },
      'diperiksa pengelola',
    ],
    [
      'implausibly high',
      900,
      0.99,
      { reason: 'review', reading: { reviewReasons: ['high_usage'] } },
      'diperiksa pengelola',
    ],
    [
      'below the last reading',
      110,
      0.99,
      { reason: 'refused', refusalCode: 'negative_usage' },
      'diperiksa pengelola',
    ],
    ['unreadable', null, 0, { reason: 'unreadable', ocrValue: null }, 'foto lagi'],
  ])('waits when it is %s, until the manager corrects it', async (_name, value, confidence, item, reply) => {
    const { village, id, phone, unread } = await open();
    const params = { id: await phone.photograph(value, confidence) };
    expect(await inboxOf(village)).toMatchObject([{ state: 'matched', ...item }]);
    expect([await phone.received(), await village.bills(id), await unread()]).toEqual([[says(reply)], [], 1]);

    const correction = { params, body: { value: 130 } };
    expect(await village.manager.call(previewOf(acceptInboxItem), correction)).toMatchObject({
      balanceAfter: 25_000,
    });
    for (let tap = 0; tap < 2; tap += 1) {
      expect(await village.manager.call(acceptInboxItem, correction)).toMatchObject({ state: 'converted' });
    }
    expect([await village.balance(id), await unread()]).toEqual([25_000, 0]);
    expect((await phone.received()).slice(1)).toEqual([says('*Rp25.000*')]);
    expect(await village.manager.refusal(rejectInboxItem, { params })).toMatchObject({
      code: 'inbox_item_done',
    });
  });

  it('waits when the customer is not active', async () => {
    const { village, id, phone } = await open();
    await village.manager.call(updateCustomer, { params: { id }, body: { status: 'inactive' } });
    await phone.photograph(135);
    expect(await inboxOf(village)).toMatchObject([{ state: 'matched', reason: 'inactive' }]);
  });

  it('leaves the Inbox when its reading is settled elsewhere, or a clearer photo comes', async () => {
    const { village, phone, unread } = await open();
    await phone.photograph(null);
    await phone.photograph(134, 0.5);
    await phone.photograph(135, 0.6);
    const { items } = await village.manager.call(listInbox, { query: { show: 'waiting' } });
    expect(items).toMatchObject([{ ocrValue: 135 }]);
    await village.manager.call(confirmReading, { params: { id: items[0]?.reading?.id ?? '' }, body: {} });
    const done = await village.manager.call(listInbox, { query: { show: 'done' } });
    expect([done.items.map(({ state }) => state), await unread()]).toEqual([
      ['converted', 'rejected', 'rejected'],
      0,
    ]);
  });

  it('can be rejected, and then the resident is asked for another', async () => {
    const { village, phone, unread } = await open();
    const params = { id: await phone.photograph(135, 0.6) };
    await village.setClock('2027-01-28');
    await village.manager.call(rejectInboxItem, { params });
    expect([(await phone.received())[1], await village.alerts(), await unread()]).toEqual([
      says('kirim foto baru'),
      [],
      0,
    ]);
    expect(await village.manager.refusal(acceptInboxItem, { params, body: {} })).toMatchObject({
      code: 'inbox_item_done',
    });
  });

  it('is held for next month once this month is billed, and the newest is what that run uses', async () => {
    const { village, id, phone, unread } = await open();
    await village.read(id, 135);
    await phone.photograph(137);
    await phone.photograph(138);
    expect((await inboxOf(village))[0]).toMatchObject({ reason: 'held', reading: { period: '2027-02' } });
    expect([await village.balance(id), await unread(), (await phone.received())[1]]).toEqual([
      40_000,
      0,
      says('bulan depan'),
    ]);
    await village.setClock('2027-03-01');
    expect((await village.bills(id))[1]).toMatchObject({
      period: '2027-02',
      usageM3: 3,
      basis: 'held_photo',
    });
  });

  it('counts once when it is sent twice in a row', async () => {
    const { village, phone } = await open();
    const file = await plainPhoto();
    await phone.photograph(135, 0.99, { file });
    await phone.photograph(135, 0.99, { file });
    expect((await inboxOf(village)).map(({ state }) => state)).toEqual(['rejected', 'converted']);
  });

  it.each([
    ['the same file', (photo: Buffer) => photo, ['repeated_photo']],
    [
      'a recompressed copy',
      (photo: Buffer) => sharp(photo).resize(480).jpeg({ quality: 50 }).toBuffer(),
      ['repeated_photo'],
    ],
    [
      'a new photo of a meter that stood still',
      (photo: Buffer) => sharp(photo).rotate(4).jpeg().toBuffer(),
      [],
    ],
  ])('is doubted in a later month only if it is an old one: %s', async (_name, alter, reviewReasons) => {
    const { village, phone } = await open();
    const file = await drawnMeter('00135');
    await phone.photograph(135, 0.99, { file });
    await village.setClock('2027-02-25');
    await phone.photograph(135, 0.99, { file: await alter(file) });
    expect((await inboxOf(village))[0]?.reading).toMatchObject({ period: '2027-02', reviewReasons });
  });
});

describe('a photo that matches no one customer', () => {
  it('waits for the manager, who sees the number the sender gives as a suggestion', async () => {
    const { village, id, phone, stranger, unread } = await open();
    const params = { id: await stranger.photograph(135) };
    expect(await inboxOf(village)).toMatchObject([
      { state: 'new', customerId: null, reason: 'unknown_sender' },
    ]);
    expect([await stranger.received(), await unread()]).toEqual([[says('nomor pelanggan')], 1]);

    await stranger.write('No. pelanggan saya 1');
    expect(await inboxOf(village)).toMatchObject([
      { state: 'new', customerId: null, suggestedCustomer: { id } },
    ]);
    expect(await village.manager.refusal(acceptInboxItem, { params, body: {} })).toMatchObject({
      code: 'not_matched',
    });
    await village.manager.call(matchInboxItem, { params, body: { customerId: id } });
    expect(await village.manager.call(getInboxItem, { params })).toMatchObject({
      state: 'matched',
      previousValue: 120,
    });
    await village.manager.call(acceptInboxItem, { params, body: {} });

    expect(await phone.received()).toEqual([says('Rp40.000')]);
    expect(await stranger.received()).toHaveLength(3);
    expect((await stranger.received()).join()).not.toMatch(/Contoh|Rp|\d|http/);
  });

  it('gets the same replies whether or not the number given exists', async () => {
    const { village, stranger } = await open();
    const guesser = new Phone(village, '+6289900000001');
    for (const [sender, text] of [
      [stranger, '0001'],
      [guesser, '9999'],
    ] as const) {
      await sender.photograph(135, 0.99, { text });
      await sender.write(text);
    }
    expect(await stranger.received()).toEqual(await guesser.received());
    expect((await inboxOf(village)).map((item) => item.suggestedCustomer?.customerNo)).toEqual([
      undefined,
      '0001',
    ]);
  });

  it('waits when several customers share the number, and offers them', async () => {
    const { village, phone } = await open();
    await village.addCustomer({ whatsapp: phone.number });
    const params = { id: await phone.photograph(135) };
    const item = await village.manager.call(getInboxItem, { params });
    expect([item.state, item.reason, item.candidates.length]).toEqual(['new', 'shared_number', 2]);
    expect(await phone.received()).toEqual([says('nomor pelanggan')]);
  });

  it('can be moved to another customer while it waits', async () => {
    const { village, id, phone } = await open();
    const neighbour = await village.addCustomer();
    const params = { id: await phone.photograph(135, 0.6) };
    await village.manager.call(matchInboxItem, { params, body: { customerId: neighbour.id } });
    await village.manager.call(acceptInboxItem, { params, body: {} });
    expect([await village.balance(id), await village.balance(neighbour.id), await village.alerts()]).toEqual([
      0,
      40_000,
      [],
    ]);
  });
});
