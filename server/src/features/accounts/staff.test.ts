import { createUtility, getMe, inviteUser, updateMe, updateUtility, verifyCode } from '@core/api/accounts';
import { listCustomers } from '@core/api/customers';
import { listUsers, updateUser } from '@core/api/staff';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { signIn, Village } from '../../testing/village';

const invitation = (email: string) => ({ id: randomUUID(), email, name: 'Budi', role: 'officer' as const });

test('creating a utility makes the caller its manager, and a resend is told from a conflict', async () => {
  const { server, village } = await openVillage();
  const user = await signIn(server.app, 'siti@contoh.example');
  expect(await user.refusal(listCustomers)).toMatchObject({ status: 403, code: 'not_linked' });
  const body = { id: randomUUID(), name: 'Tirta Baru' };
  expect(await user.refusal(createUtility, { body: { ...body, id: village.utilityId } })).toMatchObject({
    code: 'id_conflict',
  });

  const replies = await Promise.all([1, 2].map(() => user.attempt(createUtility, { body })));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await user.call(getMe)).toMatchObject({
    user: { role: 'manager' },
    utility: { ...body, timezone: 'Asia/Jakarta', latePenalty: 0, dueDay: 20, firstPeriod: '2027-01' },
  });
  const codeFor = async (changes: object, caller = user) =>
    (await caller.refusal(createUtility, { body: { ...body, ...changes } })).code;
  expect(await codeFor({ name: 'Lain' })).toBe('id_conflict');
  expect(await codeFor({ id: randomUUID() })).toBe('already_linked');
  expect(await codeFor({}, await signIn(server.app, 'asing@contoh.example'))).toBe('id_conflict');
});

test('an invitation is mailed, listed, and taken up by signing in', async () => {
  const { server, village } = await openVillage();
  const { manager } = village;
  const body = invitation('Budi@Contoh.example');
  const email = 'budi@contoh.example';
  expect(await manager.attempt(inviteUser, { body })).toMatchObject({
    status: 201,
    body: { ...body, email, authSubject: body.id },
  });
  expect(server.services.standIns!.mailer.sent.at(-1)).toMatchObject({
    to: email,
    text: expect.stringContaining('Tirta Contoh'),
  });
  const codeFor = async (changes: object) =>
    (await manager.refusal(inviteUser, { body: { ...body, ...changes } })).code;
  expect(await codeFor({})).toBe('duplicate');
  expect(await codeFor({ role: 'manager' })).toBe('id_conflict');
  expect(await codeFor({ id: randomUUID() })).toBe('email_taken');
  const listed = async () => (await manager.call(listUsers)).items.find(({ id }) => id === body.id);
  expect(await listed()).toMatchObject({ email, isInvited: true });

  const phones = await Promise.all([signIn(server.app, email), signIn(server.app, email)]);
  for (const phone of phones) {
    expect(await phone.call(getMe)).toMatchObject({
      user: { ...body, email },
      utility: { id: village.utilityId },
    });
  }
  expect(await listed()).toMatchObject({ email, isInvited: false });
  expect(await codeFor({})).toBe('duplicate');
});

test('someone who signed in before they were invited joins at their next look', async () => {
  const { server, village } = await openVillage();
  const waiting = await signIn(server.app, 'budi@contoh.example');
  const body = invitation('budi@contoh.example');
  await village.manager.call(inviteUser, { body });
  await village.manager.call(updateUser, { params: body, body: { active: false } });
  expect((await waiting.call(getMe)).utility).toBeNull();
  await village.manager.call(updateUser, { params: body, body: { active: true } });
  expect((await waiting.call(getMe)).user.id).toBe(body.id);
  expect((await waiting.call(listCustomers)).items).toHaveLength(1);
});

test('an invitation neither captures nor reveals someone who belongs elsewhere', async () => {
  const { server, village } = await openVillage();
  const { manager: stranger } = await Village.open(server.app);
  const views = [];
  for (const email of [village.officerEmail, 'belum-ada@contoh.example']) {
    const body = invitation(email);
    const { status, body: answer } = await stranger.attempt(inviteUser, { body });
    await signIn(server.app, village.officerEmail);
    const listed = (await stranger.call(listUsers)).items.find(({ id }) => id === body.id);
    views.push(JSON.stringify([status, answer, listed]).replaceAll(email, '').replaceAll(body.id, ''));
  }
  expect(views[0]).toBe(views[1]);
  const { utility } = await (await signIn(server.app, village.officerEmail)).call(getMe);
  expect(utility?.id).toBe(village.utilityId);
});

test('a new role holds at once, and deactivating ends tokens for good', async () => {
  const { server, village } = await openVillage();
  const { manager, officer, officerEmail: email } = village;
  const params = (await officer.call(getMe)).user;
  await manager.call(updateUser, { params, body: { role: 'manager' } });
  expect((await officer.attempt(listUsers)).status).toBe(200);

  expect(await manager.call(updateUser, { params, body: { active: false } })).toMatchObject({
    role: 'manager',
    active: false,
  });
  expect(await officer.refusal(getMe)).toMatchObject({ status: 401 });
  expect(await village.anyone.refusal(verifyCode, { body: { email, code: '000000' } })).toMatchObject({
    code: 'account_inactive',
  });
  await manager.call(updateUser, { params, body: { active: true } });
  expect(await officer.refusal(getMe)).toMatchObject({ status: 401 });
  expect((await (await signIn(server.app, email)).call(getMe)).user.id).toBe(params.id);
});

test("a user's name and the utility's terms can be changed one at a time", async () => {
  const { village, id } = await openVillage({ latePenalty: 5000 });
  await village.officer.call(updateMe, { body: { name: 'Budi' } });
  for (const body of [{}, { dueDay: 10 }, { name: 'Tirta Jaya' }])
    await village.manager.call(updateUtility, { body });
  expect(await village.manager.refusal(updateUtility, { body: { dueDay: 29 } })).toMatchObject({
    field: 'dueDay',
  });
  expect(await village.officer.call(getMe)).toMatchObject({
    user: { name: 'Budi' },
    utility: { name: 'Tirta Jaya', dueDay: 10, latePenalty: 5000 },
  });
  await village.read(id, 135);
  expect(await village.bills(id)).toMatchObject([{ dueDate: '2027-02-10' }]);
});
