import { getHealth, setClock, setNextOcr } from '@core/api/system';
import { expect, test } from 'vitest';
import { Client } from '../../testing/client';
import { openTestServer } from '../../testing/test-server';
import { Village } from '../../testing/village';

test('the stand-in clock runs on from where it is set, forward or back', async () => {
  const anyone = new Client((await openTestServer()).app);
  for (const now of ['2031-05-01T00:00:00Z', '2026-03-01T07:00+07:00']) {
    await anyone.call(setClock, { body: { now } });
    const health = await anyone.call(getHealth);
    expect(health.demo).toBe(true);
    expect(Date.parse(health.now) - Date.parse(now)).toBeGreaterThanOrEqual(0);
    expect(Date.parse(health.now) - Date.parse(now)).toBeLessThan(60_000);
  }
});

test('a real server has no stand-in routes', async () => {
  const anyone = new Client((await openTestServer({ STAND_INS: '0' })).app);
  expect((await anyone.call(getHealth)).demo).toBe(false);
  expect(await anyone.refusal(setClock, { body: { now: '2031-05-01T00:00:00Z' } })).toMatchObject({
    status: 404,
  });
  expect(await anyone.refusal(setNextOcr, { body: { value: 1 } })).toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('the OpenAPI document is made from the schemas', async () => {
  const { body } = await new Client((await openTestServer()).app).send('GET', '/openapi.json');
  const { paths } = body;
  expect(paths['/api/payments'].post.requestBody.content['application/json'].schema.required).toContain(
    'amount',
  );
  expect(paths['/api/payments'].post.responses['201']).toBeDefined();
  expect(paths['/api/customers/{id}'].get.parameters[0]).toMatchObject({ name: 'id', in: 'path' });
  expect(Object.keys(paths['/api/media'].post.requestBody.content)).toEqual(['multipart/form-data']);
});

test('malformed, oversized and deeply nested JSON get a clear refusal', async () => {
  const { app } = await openTestServer();
  const { manager } = await Village.open(app);
  const post = async (payload: string) => {
    const headers = { authorization: `Bearer ${manager.token}`, 'content-type': 'application/json' };
    const reply = await app.inject({ method: 'POST', url: '/api/tariffs', headers, payload });
    return [reply.statusCode, reply.json().code];
  };
  expect(await post('{"name":')).toEqual([400, 'invalid']);
  expect(await post('')).toEqual([400, 'invalid']);
  expect(await post(JSON.stringify({ name: 'x'.repeat(1_100_000) }))).toEqual([413, 'too_large']);
  expect(await post('['.repeat(100_000) + ']'.repeat(100_000))).toEqual([413, 'too_large']);
});
