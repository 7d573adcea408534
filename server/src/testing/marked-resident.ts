import { voidBill } from '@core/api/bills';
import { addInstallationEvent, listCustomers, updateCustomer } from '@core/api/customers';
import { importCustomers } from '@core/api/import';
import { listInbox } from '@core/api/inbox';
import { sendAsResident } from '@core/api/messages';
import { adjustBalance, refundCredit, reverseCash } from '@core/api/payments';
import { correctReading, getPhoto } from '@core/api/readings';
import { setNextOcr } from '@core/api/system';
import { createHash, randomUUID } from 'node:crypto';
import type { Server } from '../server';
import { plainPhoto, type Village } from './village';

export interface MarkedResident {
  id: string;
  number: string;
  /** What must be gone after an erasure of each depth and those beyond it. */
  marks: { contact: string[]; records: string[]; identity: string[]; earlier: string[] };
}

/** Sends a photo as a resident does. It reads as nothing, so it stays in the inbox. */
export async function sendUnreadablePhoto(village: Village, from: string): Promise<void> {
  await village.anyone.call(setNextOcr, { body: { value: null } });
  const fields = { utilityId: village.utilityId, from, text: 'Zqcaption' };
  await village.anyone.call(sendAsResident, { fields, file: await plainPhoto(), fileName: 'Zqfilename.jpg' });
}

async function photoMarks(village: Village, keys: string[]): Promise<string[]> {
  const photos = keys.map((photoKey) => village.manager.attempt(getPhoto, { params: { photoKey } }));
  return (await Promise.all(photos)).map(({ bytes }) => createHash('sha256').update(bytes).digest('hex'));
}

/**
 * Plants marked text in every personal field of one customer, through every way in: import, edit, events, readings,
 * corrections, entries, photos, WhatsApp and search. The village starts in January 2027 and ends in March, and the
 * customer owes nothing.
 */
export async function markedResident(server: Server, village: Village): Promise<MarkedResident> {
  const { manager, officer, utilityId } = village;
  const number = '+6281377700202';
  await sendUnreadablePhoto(village, number);

  const list =
    'No Pelanggan;Nama;WhatsApp;Alamat;No Meter;Stand Awal\nZQOLDNO;Zqoldname;081377700101;Zqoldstreet;ZQOLDMETER;120';
  await manager.call(importCustomers, {
    fields: { tariffId: village.tariffId },
    file: Buffer.from(list),
    fileName: 'Zqlist.csv',
  });
  const id = (await officer.call(listCustomers, { query: { q: 'Zqoldname' } })).items[0]?.id ?? '';
  const params = { id };
  await sendUnreadablePhoto(village, '+6281377700101');
  await manager.call(updateCustomer, {
    params,
    body: {
      customerNo: 'ZQNUMBER',
      name: 'Zqname',
      whatsapp: number,
      address: 'Zqstreet',
      meterNo: 'ZQMETER',
    },
  });
  await manager.call(addInstallationEvent, {
    params,
    body: { id: randomUUID(), type: 'install', date: '2027-01-20', note: 'Zqevent' },
  });

  const photoKey = await village.photo(135, 0.99, id);
  const reading = await village.read(id, 135, { source: 'officer', photoKey, note: 'Zqreading' });
  await manager.call(correctReading, { params: reading, body: { value: 136, note: 'Zqcorrection' } });
  const loose = await village.photo(null, null, id);
  await manager.call(adjustBalance, {
    params,
    body: { id: randomUUID(), amount: -3000, reason: 'Zqadjustment' },
  });
  const mistake = await village.pay(id, 1000);
  await manager.call(reverseCash, { params: mistake, body: { id: randomUUID(), reason: 'Zqreversal' } });
  await village.pay(id, 41_000, { queued: true });
  await manager.call(refundCredit, { params, body: { id: randomUUID(), amount: 1000, reason: 'Zqrefund' } });

  await village.setClock('2027-03-02');
  const unread = (await village.bills(id)).at(-1)?.id ?? '';
  await manager.call(voidBill, { params: { id: unread }, body: { reason: 'Zqvoid' } });
  await sendUnreadablePhoto(village, number);
  await village.anyone.call(sendAsResident, { fields: { utilityId, from: number, text: 'HAPUS DATA' } });

  const db = server.services.database.unscoped;
  const { payToken } = await db
    .selectFrom('customers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const requests = await db
    .selectFrom('requests')
    .select('fingerprint')
    .where('customerId', '=', id)
    .execute();
  const inbox = (await manager.call(listInbox)).items.map((item) => item.mediaKey);
  const photos = await photoMarks(village, [photoKey, loose, ...inbox]);
  return {
    id,
    number,
    marks: {
      contact: [
        '81377700202',
        '81377700101',
        payToken ?? '',
        ...photos,
        ...requests.flatMap((row) => row.fingerprint ?? []),
      ],
      records: ['ZQMETER', 'Zqevent', 'Zqcorrection', 'Zqadjustment', 'Zqreversal', 'Zqrefund', 'Zqvoid'],
      identity: ['ZQNUMBER', 'Zqname', 'Zqstreet'],
      earlier: [
        'ZQOLDNO',
        'Zqoldname',
        'Zqoldstreet',
        'ZQOLDMETER',
        'Zqreading',
        'Zqcaption',
        'Zqfilename',
        'Zqlist',
      ],
    },
  };
}
