import { getPhoto, MAX_PHOTO_BYTES } from '@core/api/readings';
import { describe, expect, it } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { inboxOf, Phone } from '../../testing/residents';

async function open() {
  const opened = await openVillage();
  const phoneOf = (number: string) => new Phone(opened.village, number);
  return { ...opened, phone: phoneOf('+6281200000001'), stranger: phoneOf('+6289900000000') };
}

describe('what is not a meter photo', () => {
  it.each([
    ['a voice note', Buffer.from('OggS not a picture')],
    ['an oversized file', Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ])('gets one polite reply: %s', async (_name, file) => {
    const { village, phone } = await open();
    await phone.send({ file });
    await phone.send({});
    expect([await phone.received(), await inboxOf(village)]).toEqual([
      [expect.stringContaining('tidak dapat kami baca')],
      [],
    ]);
  });

  it('causes no flood of replies, and no more than 30 stored photos a day', async () => {
    const { village, stranger } = await open();
    for (let count = 0; count < 32; count += 1) await stranger.photograph(null);
    for (let count = 0; count < 10; count += 1) await stranger.write(`halo ${count}`);
    expect([(await stranger.received()).length, (await inboxOf(village)).length]).toEqual([3, 30]);
  });
});

describe('HAPUS DATA', () => {
  it('from a customer reaches the manager, and is acknowledged', async () => {
    const { village, id, phone } = await open();
    await phone.write('Hapus data');
    expect(await village.alerts()).toMatchObject([{ kind: 'deletion_request', customerId: id }]);
    expect(await phone.received()).toEqual([
      expect.stringContaining('Permintaan hapus data sudah kami terima'),
    ]);
  });

  it('from a stranger removes their photos at once, and their number within days', async () => {
    const { village, server, stranger } = await open();
    await stranger.photograph(135);
    const photoKey = (await inboxOf(village))[0]?.mediaKey ?? '';
    await stranger.write('HAPUS DATA');
    expect(await inboxOf(village)).toEqual([]);
    expect(await village.manager.refusal(getPhoto, { params: { photoKey } })).toMatchObject({ status: 404 });
    await expect(server.services.photos.read(village.utilityId, photoKey)).rejects.toThrow('ENOENT');

    await village.setClock('2027-02-03');
    const db = server.services.database.unscoped;
    const rows = [
      await db.selectFrom('inbound').selectAll().execute(),
      await db.selectFrom('messages').selectAll().execute(),
    ];
    expect(JSON.stringify(rows)).not.toContain(stranger.number);
  });
});
