import { adjustBalance, refundCredit, reverseCash, takeCash } from '@core/api/payments';
import { createQr, MAX_QRIS_RUPIAH, settleFakeQr } from '@core/api/qris';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { plusDays } from '../calendar';
import { penaltyOf, sum } from '../tally/account-book';
import type { House, Step, World } from '../world';

const reason = 'Contoh';

/** All that is owed, a part of it, or now and then a rupiah too much. Null if nothing is owed. */
function amountOffered({ dice }: World, { book }: House): number | null {
  const { balance } = book.account;
  if (balance <= 0) return null;
  return dice.pick([
    balance,
    balance,
    balance,
    dice.between(1, balance),
    Math.max(1, balance - 1),
    balance + 1,
  ]);
}

async function handOver(world: World, house: House, paidOn?: string): Promise<void> {
  const { village, terms } = world;
  const { account } = house.book;
  const amount = amountOffered(world, house);
  if (amount === null) return;
  const body = await village.cashBody(house.id, amount, { paidOn });
  const outcome = amount > account.balance ? 'overpayment' : 'ok';
  if (outcome === 'ok')
    account.add({ kind: 'payment', id: body.id, amount, day: paidOn ?? terms.today, isCash: true });
  const [event, client] = paidOn ? ['paper receipt', village.manager] : ['cash', village.officer];
  await world.expect(house, [event, outcome], client, takeCash, { body });
}

export const payCash: Step = (world, house) => handOver(world, house);

export const enterPaperReceipt: Step = (world, house) =>
  handOver(world, house, plusDays(world.terms.today, -world.dice.between(0, 60)));

export const payWithNoSignal: Step = async (world, house) => {
  const amount = amountOffered(world, house);
  if (amount === null) return;
  const { village, terms } = world;
  const body = await village.cashBody(house.id, amount, { queued: true });
  const paidOn = terms.today;
  world.delayed.push(async () => {
    const { bills } = house.book.account;
    const penaltiesBefore = sum(bills, penaltyOf);
    const isTooOld = world.isTooOld(Date.parse(body.paidAt));
    if (isTooOld === null) return;
    house.book.account.add({
      kind: 'payment',
      id: body.id,
      amount,
      day: isTooOld ? terms.today : paidOn,
      isCash: true,
    });
    if (sum(bills, penaltyOf) < penaltiesBefore) world.seen.add('late cash takes a penalty back');
    await world.expect(house, ['queued cash', 'ok'], village.officer, takeCash, { body });
  });
};

/** The gateway's notice comes at once or long after the QR ran out, and it comes twice. */
export const payByQris: Step = async (world, house) => {
  const { account } = house.book;
  const { officer, anyone } = world.village;
  if (account.balance <= 0 || account.balance > MAX_QRIS_RUPIAH) return;
  const [id, amount] = [randomUUID(), account.balance];
  await world.expect(house, ['QR', 'ok'], officer, createQr, { body: { id, customerId: house.id } });
  const notify = async (): Promise<void> => {
    world.note(house, 'QRIS paid', amount);
    account.add({ kind: 'payment', id, amount, day: world.terms.today, isCash: false });
    const notice = { params: { paymentId: id }, body: { status: 'succeeded' as const } };
    await Promise.all([anyone.call(settleFakeQr, notice), anyone.call(settleFakeQr, notice)]);
  };
  if (world.dice.chance(60)) await notify();
  else world.delayed.push(notify);
};

export const twoCashiersAtOnce: Step = async (world, house) => {
  const { village, terms } = world;
  const amount = house.book.account.balance;
  if (amount <= 0) return;
  world.note(house, 'two cashiers at once', amount);
  const bodies = [await village.cashBody(house.id, amount), await village.cashBody(house.id, amount)];
  const replies = await Promise.all(bodies.map((body) => village.officer.attempt(takeCash, { body })));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422]);
  const id = bodies.find((_, index) => replies[index]?.status === 201)?.id ?? '';
  house.book.account.add({ kind: 'payment', id, amount, day: terms.today, isCash: true });
};

export const reverse: Step = async (world, house) => {
  const { account } = house.book;
  const payment = world.dice.any(account.payments.slice(-3));
  if (!payment || account.wasRefunded(payment)) return;
  const outcome = payment.isCash && !payment.reversedOn ? 'ok' : 'not_reversible';
  if (outcome === 'ok') account.reverse(payment, world.terms.today);
  await world.expect(house, ['reversal', outcome], world.village.manager, reverseCash, {
    params: { id: payment.id },
    body: { id: randomUUID(), reason },
  });
};

export const refund: Step = async (world, house) => {
  const credit = -house.book.account.balance;
  if (credit <= 0) return;
  const amount = world.dice.pick([credit, credit, world.dice.between(1, credit), credit + 1]);
  const outcome = amount > credit ? 'exceeds_credit' : 'ok';
  if (outcome === 'ok') house.book.account.add({ kind: 'refund', amount, day: world.terms.today });
  await world.expect(house, ['refund', outcome], world.village.manager, refundCredit, {
    params: { id: house.id },
    body: { id: randomUUID(), amount, reason },
  });
};

function adjustBy(world: World, house: House, event: string, amount: number, billId?: string): Promise<void> {
  house.book.account.add({ kind: 'adjustment', amount, day: world.terms.today });
  return world.expect(house, [event, 'ok'], world.village.manager, adjustBalance, {
    params: { id: house.id },
    body: { id: randomUUID(), amount, reason, billId },
  });
}

export const adjust: Step = (world, house) =>
  adjustBy(world, house, 'adjustment', world.dice.pick([-40_000, -12_345, -1, 777, 25_000]));

export const waivePenalty: Step = async (world, house) => {
  const { account } = house.book;
  const bill = account.standingBills.findLast((it) => penaltyOf(it) > 0);
  if (!bill || account.waived.has(bill.period)) return;
  account.waived.add(bill.period);
  await adjustBy(world, house, 'waiver', -penaltyOf(bill), await world.billId(house, bill.period));
};
