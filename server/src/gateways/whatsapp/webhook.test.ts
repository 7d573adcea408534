import { describe, expect, it } from 'vitest';
import { parseWebhook, sameSecret, signWebhook } from './webhook';

const change = (phoneNumberId: string, value: object) => ({
  field: 'messages',
  value: { metadata: { phone_number_id: phoneNumberId }, ...value },
});
const parse = (...entries: object[][]) =>
  parseWebhook(Buffer.from(JSON.stringify({ entry: entries.map((changes) => ({ changes })) })));
const from = { id: 'wamid.IN1', from: '6280000000001', timestamp: '1798761600' };

describe('the webhook', () => {
  it('is signed with HMAC-SHA256, as in RFC 4231', () => {
    const expected = 'sha256=5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843';
    expect(signWebhook('what do ya want for nothing?', 'Jefe')).toBe(expected);
    expect([expected, expected.replace('5b', '5c'), ''].map((given) => sameSecret(given, expected))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('is read through every entry and change, past updates that make no sense', () => {
    const text = { ...from, type: 'text', text: { body: 'A-012' } };
    const updates = parse(
      [change('200', { messages: [text, { id: 7 }, text] }), { field: 'account_update', value: {} }],
      [change('201', { messages: [text] })],
    );
    expect(updates.map((update) => [update.phoneNumberId, update.messages.length])).toEqual([
      ['200', 2],
      ['201', 1],
    ]);
    expect(updates[0]?.messages[0]).toEqual({
      id: 'wamid.IN1',
      from: '+6280000000001',
      sentAt: new Date('2027-01-01T00:00:00Z'),
      content: { type: 'text', text: 'A-012' },
    });
  });

  it.each([
    [
      { type: 'image', image: { id: '3', caption: 'A-1' } },
      { type: 'photo', mediaId: '3', caption: 'A-1' },
    ],
    [
      { type: 'document', document: { id: '3', mime_type: 'image/png' } },
      { type: 'photo', mediaId: '3', caption: '' },
    ],
    [{ type: 'document', document: { id: '3', mime_type: 'application/pdf' } }, { type: 'unsupported' }],
    [{ type: 'sticker', sticker: { id: '3', mime_type: 'image/webp' } }, { type: 'unsupported' }],
    [{ type: 'audio', audio: { id: '3' } }, { type: 'unsupported' }],
    [{ type: 'reaction', reaction: { emoji: '👍' } }, undefined],
  ])('reads %j', (message, content) => {
    expect(parse([change('200', { messages: [{ ...from, ...message }] })])[0]?.messages[0]?.content).toEqual(
      content,
    );
  });

  it('knows a sender who hides their number by user id', () => {
    const message = { ...from, from: undefined, from_user_id: 'ID.111', type: 'audio' };
    expect(parse([change('200', { messages: [message] })])[0]?.messages[0]?.from).toBe('ID.111');
  });

  it('counts a read message as delivered, and classes a late failure', () => {
    const statuses = [
      { status: 'read', biz_opaque_callback_data: 'a' },
      { status: 'failed', biz_opaque_callback_data: 'b', errors: [{ code: 131026 }] },
      { status: 'sent' },
    ];
    expect(parse([change('200', { statuses })])[0]?.statuses).toMatchObject([
      { attemptId: 'a', status: 'delivered' },
      { attemptId: 'b', status: 'failed', error: { remedy: 'permanent', code: '131026' } },
    ]);
  });
});
