import { createUtility, requestCode, verifyCode } from '@core/api/accounts';
import { setUpWhatsapp } from '@core/api/channels';
import { createCustomer } from '@core/api/customers';
import { createReading } from '@core/api/readings';
import { createTariff } from '@core/api/tariffs';
import { CloudApiServer } from '@server/gateways/testing/cloud-api-server';
import { signWebhook } from '@server/gateways/whatsapp/webhook';
import { Client } from '@server/testing/client';
import { webhookBody, WHATSAPP_FORM } from '@server/testing/residents';
import { emptyStorage } from '@server/testing/test-server';
import { HOUSEHOLD } from '@server/testing/village';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { inspect, startOn } from './support/stage';
import { killWithin, PATIENTLY, readingOf } from './support/work';

const CUSTOMERS = 60;
const email = 'pengelola@contoh.example';

/** No stand-ins: the fake would forget what it had sent, so the real adapter talks to a server in this process. */
async function realUtility(meta) {
  const settings = {
    STAND_INS: '0',
    ALLOWED_MANAGERS: email,
    PUBLIC_URL: 'http://localhost',
    WHATSAPP_BASE_URL: meta.baseUrl,
  };
  const stage = { env: { ...(await emptyStorage()), ...settings }, utilityId: randomUUID(), token: null };
  const server = await startOn(stage);
  await server.manager.call(requestCode, { body: { email } });
  const [, code] = await vi.waitUntil(() => /Sign-in code.*: (\d{6})/.exec(server.output()), PATIENTLY);
  const { token } = await server.manager.call(verifyCode, { body: { email, code } });
  const manager = new Client(server.url, token);
  await manager.call(createUtility, { body: { id: stage.utilityId, name: 'Tirta Contoh' } });
  await manager.call(setUpWhatsapp, { body: WHATSAPP_FORM });
  return { stage, server, manager };
}

test('kill -9 while sending: every resident gets their bill, and gets it once', async () => {
  const meta = await new CloudApiServer().start();
  onTestFinished(() => meta.stop());
  meta.tokens.set(WHATSAPP_FORM.phoneNumberId, WHATSAPP_FORM.accessToken);
  const { stage, server: first, manager } = await realUtility(meta);

  // The first message is taken and never answered, so the others queue up behind it.
  meta.script.push('silence');
  const { id: tariffId } = await manager.call(createTariff, { body: { id: randomUUID(), ...HOUSEHOLD } });
  const numbers = Array.from({ length: CUSTOMERS }, (_, index) => `+628120000${1000 + index}`);
  for (const whatsapp of numbers) {
    const details = { customerNo: whatsapp, name: 'Contoh', address: '', meterNo: '', initialReading: 120 };
    const { id } = await manager.call(createCustomer, {
      body: { id: randomUUID(), tariffId, whatsapp, ...details },
    });
    await manager.call(createReading, { body: readingOf(id, 135) });
  }
  await vi.waitUntil(() => meta.accepted.length > 0, PATIENTLY);
  await first.stop('SIGKILL');

  for (let kills = 0; kills < 2 && meta.accepted.length < CUSTOMERS / 2; kills++) {
    const before = meta.accepted.length;
    const server = await startOn(stage);
    await vi.waitUntil(() => meta.accepted.length > before, { ...PATIENTLY, interval: 1 });
    await killWithin(server, 10);
  }

  // WhatsApp reports on what it took. Whatever it never saw goes again once the wait for that report is over.
  const reporting = await startOn(stage);
  const statuses = meta.accepted.map(({ biz_opaque_callback_data }) => ({
    biz_opaque_callback_data,
    status: 'delivered',
  }));
  const body = webhookBody({ statuses });
  const headers = {
    'x-hub-signature-256': signWebhook(Buffer.from(body), WHATSAPP_FORM.appSecret),
    'content-type': 'application/json',
  };
  const answer = await fetch(`${reporting.url}/api/webhooks/whatsapp/${stage.utilityId}`, {
    method: 'POST',
    headers,
    body,
  });
  expect(answer.status).toBe(200);
  await reporting.stop();
  await inspect(stage, ({ db }) =>
    db
      .updateTable('messages')
      .set({ nextAttemptAt: new Date(0).toISOString() })
      .execute(),
  );

  const last = new Client((await startOn(stage)).url, manager.token);
  const waiting = async () => (await last.send('GET', '/bills?sendStatus=queued')).body.items.length;
  await expect.poll(waiting, PATIENTLY).toBe(0);
  expect(meta.accepted.map(({ to }) => to).sort()).toEqual(numbers);
});
