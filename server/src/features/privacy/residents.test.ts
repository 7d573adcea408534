import { getCustomer, listCustomers, updateCustomer } from '@core/api/customers';
import { listInbox } from '@core/api/inbox';
import { listSentMessages, sendAsResident } from '@core/api/messages';
import { refundCredit } from '@core/api/payments';
import { deleteCustomer, eraseCustomer, getErasureStatus, listDeletionRequests } from '@core/api/privacy';
import { requestDeletion, withdrawDeletionRequest } from '@core/api/privacy';
import { createQr, settleFakeQr } from '@core/api/qris';
import { createReading, getPhoto } from '@core/api/readings';
import { getDashboard } from '@core/api/dashboard';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { WhatsAppError } from '../../gateways/whatsapp/errors';
import { filesIn, marksStored } from '../../testing/data-bytes';
import { sendUnreadablePhoto } from '../../testing/marked-resident';
import { openVillage } from '../../testing/open-village';

const NUMBER = '+6281200000001';

test('a customer with no bills, payments or balance is deleted, and their number is free again', async () => {
  const { server, village, id } = await openVillage();
  const params = { id };
  await village.photo(null, null, id);
  expect(await village.manager.call(getErasureStatus, { params })).toMatchObject({ canDelete: true });
  expect((await village.manager.attempt(deleteCustomer, { params })).status).toBe(204);
  expect((await village.manager.attempt(deleteCustomer, { params })).status).toBe(204);

  expect(await village.manager.refusal(getCustomer, { params })).toMatchObject({ status: 404 });
  expect((await village.manager.call(listCustomers)).items).toEqual([]);
  expect(await marksStored(server, ['Contoh 0001', NUMBER, 'M-0001'])).toEqual([]);
  expect(await filesIn(join(server.env.DATA_DIR, 'photos'))).toEqual([]);
  expect((await village.anyone.call(listSentMessages)).items).toEqual([]);
  expect((await village.addCustomer({ customerNo: '0001' })).customerNo).toBe('0001');
});

test('a bill, even a paid one, or an opening balance rules deletion out', async () => {
  const { village, id } = await openVillage();
  await village.read(id, 135);
  await village.pay(id, 40_000);
  for (const params of [{ id }, await village.addCustomer({ openingBalance: 7000 })]) {
    expect(await village.manager.refusal(deleteCustomer, { params })).toMatchObject({
      status: 422,
      code: 'has_bills',
    });
  }
});

test('a debt needs a choice, and writing it off leaves billed and received as they were', async () => {
  const { village, id } = await openVillage();
  const { manager } = village;
  const params = { id };
  await village.read(id, 135);
  await village.pay(id, 15_000);
  const sentBefore = (await village.anyone.call(listSentMessages)).items.length;
  expect(await manager.refusal(eraseCustomer, { params })).toMatchObject({
    code: 'has_debt',
    balance: 25_000,
  });
  expect((await village.anyone.call(listSentMessages)).items).toHaveLength(sentBefore);

  await manager.call(eraseCustomer, { params, body: { debt: 'write_off' } });
  const erased = await manager.call(getCustomer, { params });
  expect(erased).toMatchObject({ name: '', customerNo: '', whatsapp: '', status: 'inactive', balance: 0 });
  expect(await manager.call(getDashboard)).toMatchObject({ billedTotal: 40_000, paidTotal: 15_000 });

  for (const body of [{ debt: 'write_off' }, { debt: 'keep' }, { keepSupplying: true }, {}] as const) {
    await manager.call(eraseCustomer, { params, body });
    expect(await manager.call(getCustomer, { params })).toEqual(erased);
  }
  expect((await village.anyone.call(listSentMessages)).items).toHaveLength(sentBefore + 1);
});

test('credit is never written off, and its refund ends the erasure', async () => {
  const { server, village, id } = await openVillage({}, { openingBalance: -9000 });
  const { manager } = village;
  const params = { id };
  expect(await manager.refusal(eraseCustomer, { params, body: { debt: 'write_off' } })).toMatchObject({
    code: 'has_credit',
  });
  await manager.call(eraseCustomer, { params, body: { debt: 'keep' } });
  expect(await manager.call(getErasureStatus, { params })).toMatchObject({
    stage: 'settling',
    balance: -9000,
  });
  expect((await manager.call(listCustomers, { query: { q: 'contoh 0001' } })).items).toHaveLength(1);

  await manager.call(refundCredit, {
    params,
    body: { id: randomUUID(), amount: 9000, reason: 'Dikembalikan' },
  });
  await server.services.jobs.drain('erasures');
  expect(await manager.call(getErasureStatus, { params })).toMatchObject({ stage: 'erased' });
  expect((await manager.call(listDeletionRequests)).items).toMatchObject([
    { state: 'done', customer: { name: '' } },
  ]);
});

test('what arrives late for an erased customer keeps the money and brings back nothing personal', async () => {
  const { server, village, id } = await openVillage({}, { name: 'Zqname' });
  const { manager, officer } = village;
  const first = await village.readingBody(id, 135, { note: 'Zqfirst' });
  await officer.call(createReading, { body: first });
  const qr = await officer.call(createQr, { body: { id: randomUUID(), customerId: id } });
  await manager.call(eraseCustomer, { params: { id }, body: { debt: 'write_off' } });

  await village.anyone.call(settleFakeQr, { params: { paymentId: qr.id }, body: { status: 'succeeded' } });
  await village.pay(id, 10_000, { queued: true });
  expect(await village.balance(id)).toBe(-50_000);

  const gone = { code: 'customer_erased' };
  const late = await village.readingBody(id, 150, { note: 'Zqlate' });
  expect(await officer.refusal(createReading, { body: first })).toMatchObject({ status: 409 });
  expect(await officer.refusal(createReading, { body: late })).toMatchObject(gone);
  await expect(village.photo(150, 0.99, id)).rejects.toThrow(gone.code);
  expect(await manager.refusal(updateCustomer, { params: { id }, body: { name: 'Zqname' } })).toMatchObject(
    gone,
  );
  await village.setClock('2027-03-02');
  expect(await marksStored(server, ['Zqname', 'Zqfirst', 'Zqlate', NUMBER])).toEqual([]);
  expect(await filesIn(server.env.DATA_DIR)).not.toContainEqual(expect.stringContaining('.jpg'));
  expect(await village.bills(id)).toHaveLength(1);
});

test('cash that was queued for a customer who has been deleted is kept', async () => {
  const { village, id } = await openVillage();
  await village.manager.call(deleteCustomer, { params: { id } });
  await village.pay(id, 5000, { queued: true });
  expect(await village.manager.call(getCustomer, { params: { id } })).toMatchObject({
    name: '',
    balance: -5000,
  });
});

test('a number that is shared stays on the other customer, and unmatched photos from it go', async () => {
  const { village, id } = await openVillage();
  const other = await village.addCustomer({ whatsapp: NUMBER });
  await sendUnreadablePhoto(village, NUMBER);
  await sendUnreadablePhoto(village, '+6281999000111');
  await village.manager.call(eraseCustomer, { params: { id } });

  expect((await village.manager.call(listInbox)).items).toMatchObject([{ fromNumber: '+6281999000111' }]);
  await village.read(other.id, 135);
  const sent = (await village.anyone.call(listSentMessages, { query: { to: NUMBER } })).items;
  expect(sent.at(-1)?.text).toContain('Rp40.000');
});

test('the resident is told while their number is still stored, or else in person', async () => {
  const { server, village, id } = await openVillage();
  const whatsapp = server.services.standIns!.whatsapp;
  const params = { id };
  whatsapp.beforeSend = () => Promise.reject(new WhatsAppError('permanent', '131026'));
  expect(await village.manager.refusal(eraseCustomer, { params })).toMatchObject({ code: 'notice_failed' });

  const numbersAtSending: string[] = [];
  whatsapp.beforeSend = async () => {
    numbersAtSending.push((await village.manager.call(getCustomer, { params })).whatsapp);
  };
  await village.manager.call(eraseCustomer, { params });
  await village.manager.call(eraseCustomer, {
    params: await village.addCustomer(),
    body: { toldInPerson: true },
  });
  expect(numbersAtSending).toEqual([NUMBER]);
  expect(whatsapp.sent).toMatchObject([{ to: NUMBER, text: expect.stringMatching(/hapus/i) }]);
});

test('requests from the office and from WhatsApp wait in Alerts until they are carried out or withdrawn', async () => {
  const { village, id } = await openVillage();
  const { manager, utilityId } = village;
  const askOnWhatsapp = () =>
    village.anyone.call(sendAsResident, { fields: { utilityId, from: NUMBER, text: 'hapus data' } });
  await askOnWhatsapp();
  await village.setClock('2027-01-28');
  await askOnWhatsapp();
  const params = { id: (await village.addCustomer()).id };
  const body = { id: randomUUID() };
  await manager.call(requestDeletion, { params, body });
  expect(await manager.refusal(requestDeletion, { params, body })).toMatchObject({ status: 409 });
  expect(await manager.refusal(requestDeletion, { params, body: { id: randomUUID() } })).toMatchObject({
    code: 'already_requested',
  });
  expect(await village.alerts()).toMatchObject([
    { kind: 'deletion_request', customerId: id, since: expect.stringContaining('2027-01-25') },
    { kind: 'deletion_request', customerId: params.id },
  ]);

  await manager.call(deleteCustomer, { params: { id } });
  expect((await manager.call(listDeletionRequests)).items).toMatchObject([
    { source: 'office', state: 'open', customer: { name: 'Contoh 0002' } },
    { source: 'whatsapp', state: 'done', customer: { name: '' } },
  ]);
  await manager.call(withdrawDeletionRequest, { params: body });
  expect(await village.alerts()).toEqual([]);
});

test('photos and inbox items that never became a reading go after 60 days', async () => {
  const { server, village, id } = await openVillage();
  const used = await village.photo(135, 0.99, id);
  await village.read(id, 135, { source: 'officer', photoKey: used });
  const unused = [await village.photo(140, 0.99, id), await village.photo(null, null)];
  await sendUnreadablePhoto(village, '+6281999000111');
  const statuses = () =>
    Promise.all(
      [used, ...unused].map(
        async (photoKey) => (await village.manager.attempt(getPhoto, { params: { photoKey } })).status,
      ),
    );

  await village.setClock('2027-03-25');
  expect(await statuses()).toEqual([200, 200, 200]);
  expect((await village.manager.call(listInbox)).items).toHaveLength(1);
  await village.setClock('2027-03-27');
  expect(await statuses()).toEqual([200, 404, 404]);
  expect((await village.manager.call(listInbox)).items).toEqual([]);
  expect(await filesIn(join(server.env.DATA_DIR, 'photos'))).toHaveLength(1);
  expect(await marksStored(server, ['81999000111'])).toEqual([]);
});
