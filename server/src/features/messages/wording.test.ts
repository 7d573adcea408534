import { turnOffWhatsapp } from '@core/api/channels';
import { updateCustomer } from '@core/api/customers';
import { getBillMessage, resendBill } from '@core/api/messages';
import { correctReading } from '@core/api/readings';
import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { packagePath } from '../../package-path';
import { openVillage } from '../../testing/open-village';
import { Phone, saveWhatsappForm } from '../../testing/residents';
import { fillTemplate, TEMPLATES } from './templates';

const NUMBER = '+6281200000001';

describe('what a resident is sent', () => {
  it('is a bill that leads with what is left to pay, shows how it was made, and ends in the link', async () => {
    const { village, id } = await openVillage({}, { openingBalance: 12_000 });
    await village.read(id, 135);
    const [text, ...more] = await new Phone(village, NUMBER).received();
    expect(more).toEqual([]);
    expect(text?.split('\n').slice(0, 8)).toEqual([
      'Sisa tagihan air Anda: *Rp52.000*',
      '',
      'Dari: Tirta Contoh',
      'Pelanggan: Contoh 0001 (0001)',
      'Bulan: Januari 2027',
      'Pemakaian: 15 m³ (meter 120 → 135)',
      'Rincian: Air 10 m³ × Rp2.000: Rp20.000; Air 5 m³ × Rp3.000: Rp15.000; Biaya admin: Rp5.000; Tunggakan: Rp12.000',
      'Jatuh tempo: 20 Feb 2027',
    ]);
    expect(text).toMatch(/http:\/\/127\.0\.0\.1:\d+\/p\/[\w-]{22}$/);
    expect(await village.bills(id)).toMatchObject([{ sendStatus: 'sent' }]);
  });

  it('is a receipt, a correction and a resent bill that each lead with today’s balance', async () => {
    const { village, id } = await openVillage();
    const phone = new Phone(village, NUMBER);
    const reading = await village.read(id, 135);
    await phone.received();
    const { receiptNo } = await village.pay(id, 15_000);
    expect((await phone.received())[1]).toMatch(
      new RegExp(`^Sisa tagihan air Anda: \\*Rp25.000\\*.*Rp15.000 \\(tunai\\).*${receiptNo}`, 's'),
    );
    await village.manager.call(correctReading, { params: { id: reading.id }, body: { value: 130 } });
    expect((await phone.received())[2]).toMatch(/^Sisa tagihan air Anda setelah koreksi: \*Rp10.000\*/);
    await village.officer.call(resendBill, { params: { id: reading.billId ?? '' } });
    expect((await phone.received())[3]).toMatch(
      /^Sisa tagihan air Anda: \*Rp10.000\*.*Sudah dibayar atau dipotong: -Rp15.000/s,
    );
  });

  it('can be looked up by a number in any spelling', async () => {
    const { village, id } = await openVillage();
    await village.read(id, 135);
    for (const to of ['+6281200000001', '6281200000001', '081200000001']) {
      expect((await village.anyone.send('GET', `/stand-ins/whatsapp?to=${to}`)).body).toMatchObject({
        items: [{ to: NUMBER }],
        next: null,
      });
    }
    expect((await village.anyone.send('GET', '/stand-ins/whatsapp?to=081299')).body).toEqual({
      items: [],
      next: null,
    });
  });

  it('keeps a name with line breaks, formatting marks or placeholders as one line of text', () => {
    const { text, template } = fillTemplate('data_dihapus', ['*Air*\n\n\t     {{1}} $& <b>\u202e_x_']);
    expect(template?.values).toEqual(['＊Air* {{1}} $& <b> ＿x_']);
    expect(text).toContain('di ＊Air* {{1}} $& <b> ＿x_ sekarang');
  });

  it('comes from templates that WhatsApp accepts and that the manual gives word for word', async () => {
    const manual = await readFile(packagePath('docs', 'whatsapp.md'), 'utf8');
    for (const [name, body] of Object.entries(TEMPLATES)) {
      expect(body).not.toMatch(/^\{\{|\}\}$/);
      expect(manual).toContain(name);
      expect(manual).toContain(body);
    }
  });
});

describe('without WhatsApp', () => {
  it('shows a bill as not sent, gives its text to send by hand, and never sends it after a later set-up', async () => {
    const { village, id } = await openVillage();
    await village.manager.call(turnOffWhatsapp);
    const params = { id: (await village.read(id, 135)).billId ?? '' };
    expect(await village.officer.call(getBillMessage, { params })).toMatchObject({
      to: NUMBER,
      unreachable: 'not_set_up',
      text: expect.stringContaining('*Rp40.000*') as string,
    });
    expect(await village.officer.refusal(resendBill, { params })).toMatchObject({ code: 'whatsapp_off' });

    await saveWhatsappForm(village);
    await village.setClock('2027-01-26');
    expect(await new Phone(village, NUMBER).received()).toEqual([]);
    expect(await village.bills(id)).toMatchObject([{ sendStatus: 'not_sent' }]);
  });

  it('says why a customer with no number cannot be sent a bill', async () => {
    const { village, id } = await openVillage();
    await village.manager.call(updateCustomer, { params: { id }, body: { whatsapp: '' } });
    const params = { id: (await village.read(id, 135)).billId ?? '' };
    expect(await village.officer.refusal(resendBill, { params })).toMatchObject({ code: 'no_number' });
  });
});

describe('a resident who says stop', () => {
  it.each(['STOP', 'berhenti', ' Tolong berhenti! '])(
    'gets no more bills after %j, until they ask',
    async (word) => {
      const { village, id } = await openVillage();
      const phone = new Phone(village, NUMBER);
      await phone.write(word);
      const params = { id: (await village.read(id, 135)).billId ?? '' };
      await village.setClock('2027-02-01');
      expect(await phone.received()).toEqual([expect.stringContaining('Balas MULAI')]);
      expect(await village.officer.refusal(resendBill, { params })).toMatchObject({ code: 'opted_out' });

      await phone.write('MULAI');
      expect((await phone.received()).slice(1)).toEqual([
        expect.stringContaining('dikirim lagi'),
        expect.stringContaining('*Rp40.000*'),
      ]);
    },
  );

  it('is not someone who reports that the water has stopped', async () => {
    const { village, id } = await openVillage();
    const phone = new Phone(village, NUMBER);
    await phone.write('Air berhenti sejak pagi');
    await village.read(id, 135);
    expect(await phone.received()).toEqual([
      expect.stringContaining('layanan otomatis'),
      expect.stringContaining('Rp40.000'),
    ]);
  });
});
