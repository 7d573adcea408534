import { createHash } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { CloudApiServer, metaError } from '../testing/cloud-api-server';
import { CloudApiWhatsApp } from './cloud-api';

const account = { phoneNumberId: '200', accessToken: 'token-contoh' };
const reply = { to: '+6280000000001', attemptId: 'attempt-17', text: 'Foto diterima.' };
let meta: CloudApiServer;
let gateway: CloudApiWhatsApp;

beforeEach(async () => {
  meta = await new CloudApiServer().start();
  meta.tokens.set('200', account.accessToken);
  gateway = new CloudApiWhatsApp({ baseUrl: meta.baseUrl });
});
afterEach(() => meta.stop());

describe('sending', () => {
  it('posts free text to the utility’s own number, with the attempt id', async () => {
    await gateway.send(account, reply);
    expect(meta.requests[0]?.path).toBe('/v26.0/200/messages');
    expect(JSON.parse(meta.requests[0]?.body ?? '')).toEqual({
      messaging_product: 'whatsapp',
      to: '+6280000000001',
      type: 'text',
      text: { body: 'Foto diterima.' },
      biz_opaque_callback_data: 'attempt-17',
    });
  });

  it('posts a template with its values and only the end of its link', async () => {
    const template = { name: 'tagihan_air', values: ['Rp40.000'], linkSuffix: 'k7Qx2' };
    await gateway.send(account, { ...reply, template });
    expect(meta.accepted[0]?.text).toBeUndefined();
    expect(meta.accepted[0]?.template).toEqual({
      name: 'tagihan_air',
      language: { code: 'id' },
      components: [
        { type: 'body', parameters: [{ type: 'text', text: 'Rp40.000' }] },
        { type: 'button', sub_type: 'url', index: 0, parameters: [{ type: 'text', text: 'k7Qx2' }] },
      ],
    });
  });

  it('answers a sender who hides their number by user id', async () => {
    await gateway.send(account, { ...reply, to: 'ID.111' });
    expect(meta.accepted[0]).toMatchObject({ recipient: 'ID.111' });
    expect(meta.accepted[0]?.to).toBeUndefined();
  });

  it('takes a message held for quality assessment as accepted', async () => {
    meta.script.push({ body: { messages: [{ id: 'w', message_status: 'held_for_quality_assessment' }] } });
    await expect(gateway.send(account, reply)).resolves.toBeUndefined();
  });

  it.each([
    [130429, 'retry'],
    [131056, 'retry'],
    [131000, 'retry'],
    [131049, 'hold'],
    [131026, 'permanent'],
    [131047, 'permanent'],
    [999999, 'permanent'],
    [0, 'account'],
    [250, 'account'],
    [132001, 'account'],
  ])('judges code %i inside an HTTP 400 as %s', async (code, remedy) => {
    meta.script.push(metaError(code));
    await expect(gateway.send(account, reply)).rejects.toMatchObject({ remedy, code: String(code) });
  });

  it('reports a wrong token without repeating it', async () => {
    const error = await gateway
      .send({ ...account, accessToken: 'salah-sekali' }, reply)
      .catch((e: Error) => e);
    expect(error).toMatchObject({ remedy: 'account', code: '190' });
    expect(JSON.stringify([error, error?.stack, error?.cause])).not.toContain('salah-sekali');
  });

  it('calls the outcome unknown when the reply never comes, or comes from a proxy', async () => {
    meta.script.push('silence', { status: 504, body: '<html>Gateway Timeout</html>' });
    const impatient = new CloudApiWhatsApp({ baseUrl: meta.baseUrl, timeoutMs: 1000 });
    await expect(impatient.send(account, reply)).rejects.toMatchObject({ remedy: 'unknown' });
    await expect.poll(() => meta.accepted).toHaveLength(1);
    await expect(gateway.send(account, reply)).rejects.toMatchObject({ remedy: 'unknown' });
  });

  it('may safely retry when it could not connect at all', async () => {
    await meta.stop();
    await expect(gateway.send(account, reply)).rejects.toMatchObject({ remedy: 'retry' });
  });
});

describe('downloading', () => {
  const bytes = Buffer.from('a photo of a meter');

  it.each(['hex', 'base64'] as const)('fetches a file in two steps, with a %s checksum', async (encoding) => {
    meta.files.set('300', {
      bytes,
      described: { sha256: createHash('sha256').update(bytes).digest(encoding) },
    });
    expect(await gateway.download(account, '300', 100)).toEqual(bytes);
    expect(meta.requests.map(({ path }) => path)).toEqual(['/v26.0/300', '/files/300']);
  });

  it.each([
    ['a damaged file', { sha256: 'other' }, 100, { remedy: 'retry' }],
    ['a file described as too large', {}, 5, { code: 'media_too_large' }],
    ['a file larger than described', { file_size: 1 }, 5, { code: 'media_too_large' }],
  ])('refuses %s', async (_name, described, maxBytes, error) => {
    meta.files.set('300', { bytes, described });
    await expect(gateway.download(account, '300', maxBytes)).rejects.toMatchObject(error);
  });

  it('tries again later when the file’s address has run out', async () => {
    meta.files.set('300', { bytes, described: { url: `${meta.url}/files/expired` } });
    await expect(gateway.download(account, '300', 100)).rejects.toMatchObject({ remedy: 'retry' });
  });

  it('shows the token to no other origin', async () => {
    const other = await new CloudApiServer().start();
    meta.files.set('300', { bytes, described: { url: `${other.url}/files/300` } });
    await expect(gateway.download(account, '300', 100)).rejects.toMatchObject({ code: 'media_host' });
    await other.stop();
    expect(other.requests).toEqual([]);
  });
});
