import { getMe, inviteUser, updateMe } from '@core/api/accounts';
import { getCustomerHistory } from '@core/api/history';
import { listSentMessages } from '@core/api/messages';
import { closeUtility, deleteMyData, removeUser } from '@core/api/privacy';
import { listUsers, updateUser } from '@core/api/staff';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { allRows, filesIn, marksStored } from '../../testing/data-bytes';
import { markedResident } from '../../testing/marked-resident';
import { openVillage } from '../../testing/open-village';
import { signIn, Village } from '../../testing/village';

test("an officer's name, address and tokens go, and their work stays without a name", async () => {
  const { server, village, id } = await openVillage();
  const { manager, officer, officerEmail } = village;
  const secondPhone = await signIn(server.app, officerEmail);
  const { id: officerId } = await officer.call(updateMe, { body: { name: 'Zqofficer' } });
  await village.read(id, 135);
  await village.pay(id, 40_000);
  expect(await marksStored(server, ['Zqofficer', officerEmail])).toHaveLength(2);

  expect((await officer.attempt(deleteMyData)).status).toBe(204);
  expect(await marksStored(server, ['Zqofficer', 'Petugas Contoh', officerEmail])).toEqual([]);
  for (const phone of [officer, secondPhone])
    expect(await phone.refusal(getMe)).toMatchObject({ status: 401 });
  const history = await manager.call(getCustomerHistory, { params: { id } });
  expect(history.payments).toMatchObject([{ amount: 40_000, receivedBy: officerId }]);
  expect(history.staff[officerId]).toBe('');
  expect((await manager.call(listUsers)).items).toHaveLength(1);
  expect(
    await manager.refusal(updateUser, { params: { id: officerId }, body: { active: true } }),
  ).toMatchObject({
    status: 404,
  });
  expect((await (await signIn(server.app, officerEmail)).call(getMe)).utility).toBeNull();
});

test('someone with no utility can delete their data too', async () => {
  const { server } = await openVillage();
  await (await signIn(server.app, 'zqloner@contoh.example')).call(deleteMyData);
  expect(await marksStored(server, ['zqloner'])).toEqual([]);
});

test('a manager withdraws an invitation, and erases someone who has left', async () => {
  const { server, village } = await openVillage();
  const body = {
    id: randomUUID(),
    email: 'zqtypo@contoh.example',
    name: 'Zqinvited',
    role: 'officer',
  } as const;
  await village.manager.call(inviteUser, { body });
  for (const params of [body, (await village.officer.call(getMe)).user]) {
    await village.manager.call(removeUser, { params });
  }
  expect(await marksStored(server, ['zqtypo', 'Zqinvited', village.officerEmail])).toEqual([]);
  expect((await (await signIn(server.app, body.email)).call(getMe)).utility).toBeNull();
});

test('the last manager stays until another has signed in and taken over', async () => {
  const { server, village } = await openVillage();
  const { manager } = village;
  const params = (await manager.call(getMe)).user;
  const email = 'penerus@contoh.example';
  await manager.call(inviteUser, { body: { id: randomUUID(), email, name: 'Penerus', role: 'manager' } });
  const refusals = await Promise.all([
    manager.refusal(deleteMyData),
    manager.refusal(removeUser, { params }),
    manager.refusal(updateUser, { params, body: { role: 'officer' } }),
    manager.refusal(updateUser, { params, body: { active: false } }),
  ]);
  expect(refusals).toMatchObject(Array(4).fill({ status: 422, code: 'last_manager' }));

  const successor = await signIn(server.app, email);
  const both = await Promise.all([manager.attempt(deleteMyData), successor.attempt(deleteMyData)]);
  expect(both.map(({ status }) => status).sort()).toEqual([204, 422]);
});

test('closing a utility erases everyone in it, stops its billing, and spares its neighbour', async () => {
  const { server, village, id } = await openVillage(
    { name: 'Zqutility' },
    { name: 'Zqdebtor', whatsapp: '081355500011' },
  );
  const { manager } = village;
  const { marks } = await markedResident(server, village);
  const neighbour = await Village.open(server.app, { now: null });
  const kept = await neighbour.addCustomer({ name: 'Tetangga' });
  const close = { body: { confirmName: ' zqutility ' } };
  const second = await village.addStaff('manager');
  expect(await manager.refusal(closeUtility, close)).toMatchObject({ code: 'other_managers' });
  await second.call(deleteMyData);
  expect(await manager.refusal(closeUtility, { body: { confirmName: 'Lain' } })).toMatchObject({
    code: 'name_mismatch',
  });

  await manager.call(closeUtility, close);
  const staff = [village.managerEmail, village.officerEmail];
  const planted = [...Object.values(marks).flat(), ...staff, 'Zqutility', 'Zqdebtor', '81355500011'];
  expect(await marksStored(server, planted)).toEqual([]);
  expect(await filesIn(join(server.env.DATA_DIR, 'photos'))).toEqual([]);
  expect(await village.officer.refusal(getMe)).toMatchObject({ status: 401 });

  const sentBefore = (await village.anyone.call(listSentMessages)).items.length;
  await neighbour.setClock('2027-04-02');
  expect((await allRows(server)).bills.filter((bill) => bill.customerId === id)).toHaveLength(2);
  expect((await village.anyone.call(listSentMessages)).items.slice(sentBefore)).toMatchObject([
    { to: kept.whatsapp },
  ]);
});
