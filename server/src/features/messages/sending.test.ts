import { getChannels, turnOffWhatsapp } from '@core/api/channels';
import { updateCustomer } from '@core/api/customers';
import { getBillMessage, getOutbox, resendBill, retryFailedSends } from '@core/api/messages';
import { getRun } from '@core/api/runs';
import { describe, expect, it, vi } from 'vitest';
import { metaError } from '../../gateways/testing/cloud-api-server';
import type { Outcome } from '../../gateways/testing/loopback';
import { openCloudApiVillage } from '../../testing/cloud-api-village';
import { openVillage } from '../../testing/open-village';
import { saveWhatsappForm, webhookBody } from '../../testing/residents';
import { openTestServer } from '../../testing/test-server';

const NUMBER = '+6281200000001';
const JANUARY = { period: '2027-01' };

/** One bill, issued at 10:00 on 25 January, with Meta's answers to its first sends scripted. */
async function sendOne(script: Outcome[], timeoutMs?: number) {
  const opened = await openCloudApiVillage({ timeoutMs });
  const { village, server, meta, id } = opened;
  meta.script.push(...script);
  const billId = (await village.read(id, 135)).billId ?? '';
  await server.services.jobs.idle();
  return {
    ...opened,
    billId,
    at: (time: string) => village.setClock(`2027-01-25T${time}:00+07:00`),
    status: async () => (await village.bills(id))[0]?.sendStatus,
    alerts: async () => (await village.alerts()).map(({ kind }) => kind),
  };
}

describe('sending through the Cloud API', () => {
  it('uses a template outside the 24-hour window, and free text inside it', async () => {
    const { village, meta, post, inbound, billId, server } = await sendOne([]);
    const [body, button] = meta.accepted[0]?.template?.components ?? [];
    expect(meta.accepted[0]).toMatchObject({ to: NUMBER, template: { name: 'tagihan_air' } });
    expect(body?.parameters[0]?.text).toBe('Rp40.000');
    expect(button?.parameters[0]?.text).toMatch(/^[\w-]{22}$/);

    await post(webhookBody({ messages: [await inbound(NUMBER, { type: 'text', text: { body: 'halo' } })] }));
    for (const when of ['2027-01-26T09:00:00+07:00', '2027-01-26T10:30:00+07:00']) {
      await village.setClock(when);
      await village.manager.call(resendBill, { params: { id: billId } });
      await server.services.jobs.idle();
    }
    expect(meta.accepted.map(({ type }) => type)).toEqual(['template', 'text', 'text', 'template']);
  });

  it('sends the longest names, full of line breaks, in a template that Meta accepts', async () => {
    const { village, meta, id, server } = await openCloudApiVillage();
    const body = { name: `Contoh\n\t<b>     ${'x'.repeat(100)}`, customerNo: 'N'.repeat(40) };
    await village.manager.call(updateCustomer, { params: { id }, body });
    await village.read(id, 135);
    await server.services.jobs.idle();
    expect(meta.accepted).toHaveLength(1);
  });

  it('retries throttling three times with backoff, then fails into Alerts until it is retried', async () => {
    const { village, meta, at, status, alerts, server } = await sendOne(
      Array.from({ length: 4 }, () => metaError(130429)),
    );
    const triesBy = async (time: string) => (await at(time), meta.requests.length);
    expect([await triesBy('10:00'), await triesBy('10:02'), await triesBy('10:06')]).toEqual([1, 2, 2]);
    expect([await triesBy('10:08'), await triesBy('10:37'), await status()]).toEqual([3, 3, 'queued']);
    expect([await triesBy('10:39'), await triesBy('23:00'), await status()]).toEqual([4, 4, 'failed']);
    expect(await alerts()).toEqual(['send_failed']);

    expect(await village.manager.call(retryFailedSends, { body: JANUARY })).toEqual({ queued: 1 });
    expect(await village.manager.call(retryFailedSends, { body: JANUARY })).toEqual({ queued: 0 });
    await server.services.jobs.idle();
    expect([meta.accepted.length, await status(), await alerts()]).toEqual([1, 'sent', []]);
  });

  it('does not retry a permanent error, and drops its alert once the bill is paid', async () => {
    const { village, meta, at, status, alerts, billId, id } = await sendOne([metaError(131026)]);
    await at('23:00');
    expect([meta.requests.length, await status(), await alerts()]).toEqual([1, 'failed', ['send_failed']]);
    expect(await village.officer.call(getBillMessage, { params: { id: billId } })).toMatchObject({
      problemCode: '131026',
    });
    await village.pay(id, 40_000);
    expect(await alerts()).toEqual([]);
  });

  it('sends no second copy after a timeout if the message turns out to have been accepted', async () => {
    const { village, meta, at, status, report, billId } = await sendOne(['silence'], 1500);
    await expect.poll(() => meta.accepted).toHaveLength(1);
    await village.manager.call(resendBill, { params: { id: billId } });
    await at('10:05');
    await report(0, 'sent');
    await at('23:00');
    expect([meta.requests.length, await status()]).toEqual([1, 'sent']);
  });

  it('tries again after a timeout if no status comes', async () => {
    const { meta, at, status } = await sendOne([{ status: 504, body: 'Gateway Timeout' }]);
    await at('10:09');
    expect(meta.requests).toHaveLength(1);
    await at('10:11');
    expect([meta.accepted.length, await status()]).toEqual([1, 'sent']);
  });

  it('never moves a delivery status backwards', async () => {
    const { status, report } = await sendOne([]);
    await report(0, 'read');
    await report(0, 'sent');
    await report(0, 'failed', 131026);
    expect(await status()).toBe('delivered');
  });

  it('takes a late failure once, and is not fooled by the "sent" that it overtook', async () => {
    const { meta, at, status, report } = await sendOne([]);
    for (let repeat = 0; repeat < 5; repeat += 1) await report(0, 'failed', 131000);
    await report(0, 'sent');
    expect(await status()).toBe('queued');
    await at('10:02');
    await report(0, 'failed', 131026);
    expect([meta.accepted.length, await status()]).toEqual([2, 'sent']);
  });

  it('shows the status of a bill’s newest message', async () => {
    const { village, server, status, report, billId } = await sendOne([]);
    await village.manager.call(resendBill, { params: { id: billId } });
    await server.services.jobs.idle();
    await report(1, 'delivered');
    await report(0, 'failed', 131026);
    expect(await status()).toBe('delivered');
  });

  it('falls back to the template when WhatsApp says the window has closed', async () => {
    const { village, meta, post, inbound, id } = await openCloudApiVillage();
    await post(webhookBody({ messages: [await inbound(NUMBER, { type: 'sticker' })] }));
    meta.script.push(metaError(131047));
    await village.read(id, 135);
    await village.setClock('2027-01-25T10:02:00+07:00');
    expect(meta.accepted.map(({ type }) => type)).toEqual(['text', 'template']);
  });

  it('holds a withheld message for a day, with an alert', async () => {
    const { village, meta, at, alerts } = await sendOne([metaError(131049)]);
    await at('23:00');
    expect([meta.requests.length, await alerts()]).toEqual([1, ['sending_paused']]);
    await village.setClock('2027-01-26T10:01:00+07:00');
    expect([meta.accepted.length, await alerts()]).toEqual([1, []]);
  });

  it('pauses on a bad token without spending retries, and goes on once it is mended', async () => {
    const { village, meta, id, server } = await openCloudApiVillage();
    meta.tokens.set('200', 'token-baru');
    await village.read(id, 135);
    for (const day of [26, 27, 28, 29, 30]) await village.setClock(`2027-01-${day}`);
    expect(await village.alerts()).toMatchObject([{ kind: 'sending_paused' }]);
    expect(await village.manager.call(getChannels)).toMatchObject({ pausedCode: '190' });
    expect(await village.manager.call(getOutbox, { query: JANUARY })).toMatchObject({
      paused: { count: 1, code: '190' },
    });

    await saveWhatsappForm(village, { accessToken: 'token-baru' });
    await server.services.jobs.idle();
    expect([meta.accepted.length, await village.alerts()]).toEqual([1, []]);
  });

  it('defers what is over the daily limit, says when it will go, and skips those who paid meanwhile', async () => {
    const { village, meta } = await openCloudApiVillage({ dailyLimit: 2 });
    const ids = [];
    for (let count = 0; count < 6; count += 1) ids.push((await village.addCustomer()).id);
    await village.setClock('2027-02-01T00:05:00+07:00');
    const { deferred } = await village.manager.call(getOutbox, { query: JANUARY });
    expect([meta.accepted.length, deferred?.count]).toEqual([2, 5]);
    expect([deferred?.nextAt.slice(0, 16), deferred?.lastAt.slice(0, 16)]).toEqual([
      '2027-02-01T17:15',
      '2027-02-03T17:15',
    ]);

    await village.setClock('2027-02-01T23:00:00+07:00');
    expect(meta.accepted).toHaveLength(2);
    for (const id of ids) {
      if ((await village.bills(id))[0]?.sendStatus !== 'queued') continue;
      await village.pay(id, 5000);
      break;
    }
    for (const day of [2, 3, 4]) await village.setClock(`2027-02-0${day}T0${day}:00:00+07:00`);
    expect(new Set(meta.accepted.map(({ to }) => to)).size).toBe(7);
    const { sends } = await village.manager.call(getRun, { params: JANUARY });
    expect(sends).toMatchObject({ sent: 6, not_sent: 1, queued: 0, failed: 0 });
  });

  it('drops what was waiting when WhatsApp is turned off', async () => {
    const { village, meta, at, status } = await sendOne([metaError(130429)]);
    await village.manager.call(turnOffWhatsapp);
    await saveWhatsappForm(village);
    await at('23:00');
    expect([meta.accepted.length, await status()]).toEqual([0, 'not_sent']);
  });
});

describe('the outbox', () => {
  it('sends a run’s bills side by side', async () => {
    const { village, server } = await openVillage();
    for (let count = 0; count < 4; count += 1) await village.addCustomer();
    let started = 0;
    server.services.standIns!.whatsapp.beforeSend = async () => {
      started += 1;
      await vi.waitUntil(() => started === 5);
    };
    await village.setClock('2027-02-01');
    expect(server.services.standIns?.whatsapp.sent).toHaveLength(5);
  });

  it('gives each message to one server only', async () => {
    const { village, server, id } = await openVillage();
    const second = await openTestServer(server.env);
    second.services.standIns?.clock.set(new Date('2027-01-25T10:01:00+07:00'));
    server.services.standIns!.whatsapp.beforeSend = () => second.services.jobs.drain('send-messages');
    await village.read(id, 135);
    await server.services.jobs.idle();
    expect([server, second].map(({ services }) => services.standIns?.whatsapp.sent.length)).toEqual([1, 0]);
  });
});
