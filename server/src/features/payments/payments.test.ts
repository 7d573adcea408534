import { getBill, repriceBills } from '@core/api/bills';
import { getDashboard } from '@core/api/dashboard';
import { previewOf } from '@core/api/endpoint';
import {
  adjustBalance,
  getPayment,
  listPayments,
  refundCredit,
  reverseCash,
  takeCash,
} from '@core/api/payments';
import { correctReading } from '@core/api/readings';
import { updateTariff } from '@core/api/tariffs';
import { getMe } from '@core/api/accounts';
import { describe, expect, test } from 'vitest';
import { openVillage } from '../../testing/open-village';
import { at } from '../../testing/village';

const fieldOf = async (village, id, name) => (await village.bills(id)).map((bill) => bill[name]);
const entry = (id, rest) => ({
  params: { id },
  body: { id: crypto.randomUUID(), reason: 'Contoh alasan', ...rest },
});

/** Reads 15 m³ on the 25th of each month from January. */
async function billedFor(months, options = {}, customer = {}) {
  const opened = await openVillage(options, customer);
  for (let month = 1; month <= months; month++) {
    await opened.village.setClock(`2027-0${month}-25`);
    await opened.village.read(opened.id, 120 + 15 * month);
  }
  return opened;
}

describe('debt', () => {
  test('three unpaid months read 40,000, 80,000 and 120,000, and 120,000 is owed', async () => {
    const { village, id } = await billedFor(3);
    expect(await fieldOf(village, id, 'total')).toEqual([40_000, 80_000, 120_000]);
    expect(await village.balance(id)).toBe(120_000);
    expect(await village.manager.call(getDashboard)).toMatchObject({
      billedTotal: 40_000,
      paidTotal: 0,
      arrearsTotal: 80_000,
    });
  });

  test('when a charge changes, the totals of later bills change with it', async () => {
    const { village, id } = await openVillage();
    const reading = await village.read(id, 150);
    await village.setClock('2027-03-02');
    await village.manager.call(correctReading, { params: { id: reading.id }, body: { value: 135 } });
    expect(await fieldOf(village, id, 'total')).toEqual([40_000, 45_000]);
  });

  test('an opening balance is arrears, never revenue, and is paid first', async () => {
    const { village, id } = await billedFor(1, {}, { openingBalance: 25_000 });
    expect(await village.bills(id)).toMatchObject([{ arrearsAmount: 25_000, total: 65_000 }]);
    expect(await village.manager.call(getDashboard)).toMatchObject({
      billedTotal: 40_000,
      arrearsTotal: 25_000,
    });
    expect(await village.pay(id, 25_000)).toMatchObject({
      billId: null,
      covered: [{ kind: 'opening', amount: 25_000 }],
    });
    expect(await village.manager.call(getDashboard)).toMatchObject({ paidTotal: 25_000, arrearsTotal: 0 });
  });
});

describe('penalties', () => {
  const penalty = { latePenalty: 5000 };

  test('three months unpaid read 40,000, 85,000 and 130,000', async () => {
    const { village, id } = await billedFor(3, penalty);
    expect(await fieldOf(village, id, 'total')).toEqual([40_000, 85_000, 130_000]);
    expect(await fieldOf(village, id, 'arrearsAmount')).toEqual([0, 45_000, 90_000]);
  });

  test.each([
    ['2027-02-20T23:59:00+07:00', 0],
    ['2027-02-21T00:01:00+07:00', 5000],
  ])('paid at %s, the next penalty is %i', async (when, amount) => {
    const { village, id } = await billedFor(1, penalty);
    await village.setClock(when);
    await village.pay(id, 40_000);
    await village.setClock('2027-02-25');
    await village.read(id, 150);
    expect(await fieldOf(village, id, 'penaltyAmount')).toEqual([0, amount]);
  });

  test('a bill issued before the due date has none; a later one carries each overdue bill once', async () => {
    const { village, id } = await billedFor(1, penalty);
    for (const [day, value] of [
      ['2027-02-10', 150],
      ['2027-03-25', 165],
      ['2027-04-10', 180],
    ]) {
      await village.setClock(day);
      await village.read(id, value);
    }
    expect(await fieldOf(village, id, 'penaltyAmount')).toEqual([0, 0, 10_000, 0]);
  });

  test('an unpaid opening balance makes no bill overdue', async () => {
    const { village, id } = await billedFor(1, penalty, { openingBalance: 100_000 });
    await village.pay(id, 40_000);
    await village.setClock('2027-02-25');
    expect((await village.read(id, 150)).balance).toBe(140_000);
  });

  test('cash taken in time but synced after the penalty takes it back', async () => {
    const { village, id } = await billedFor(2, penalty);
    expect((await village.pay(id, 40_000, { queued: true, paidAt: at('2027-02-19') })).balanceAfter).toBe(
      40_000,
    );
    const [, february] = await village.bills(id);
    expect(february).toMatchObject({ penaltyAmount: 0, remaining: 40_000 });
    expect((await village.manager.call(getBill, { params: { id: february.id } })).changes).toMatchObject([
      { kind: 'penalty_withdrawn', chargeBefore: 45_000, chargeAfter: 40_000 },
    ]);
  });

  test('part of the amount, in time, does not', async () => {
    const { village, id } = await billedFor(2, penalty);
    expect((await village.pay(id, 39_000, { queued: true, paidAt: at('2027-02-19') })).balanceAfter).toBe(
      46_000,
    );
  });

  test('a waived penalty is forgiven once, even if the cash then turns out to have been in time', async () => {
    const { village, id } = await billedFor(2, penalty);
    const waiver = { amount: -5000, billId: (await village.bills(id))[1].id };
    await village.manager.call(adjustBalance, entry(id, waiver));
    expect(await village.manager.refusal(adjustBalance, entry(id, waiver))).toMatchObject({
      code: 'no_penalty',
    });
    expect((await village.pay(id, 40_000, { queued: true, paidAt: at('2027-02-19') })).balanceAfter).toBe(
      40_000,
    );
  });
});

describe('cash', () => {
  test('20,000 and then 20,000 pay 40,000', async () => {
    const { village, id } = await billedFor(1);
    await village.pay(id, 20_000);
    expect(await fieldOf(village, id, 'status')).toEqual(['partially_paid']);
    await village.pay(id, 20_000);
    expect(await fieldOf(village, id, 'status')).toEqual(['paid']);
  });

  test('85,000 closes two bills under one receipt, which can be opened again', async () => {
    const { village, id } = await billedFor(2, { latePenalty: 5000 });
    const payment = await village.pay(id, 85_000);
    expect(await fieldOf(village, id, 'status')).toEqual(['paid', 'paid']);
    expect(await village.manager.call(getPayment, { params: { id: payment.id } })).toMatchObject({
      billId: (await village.bills(id))[1].id,
      receiptNo: expect.stringMatching(/^\w{4}-\w{4}$/),
      covered: [
        { period: '2027-01', amount: 40_000 },
        { period: '2027-02', amount: 45_000 },
      ],
      receivedByName: 'Petugas Contoh',
    });
  });

  test('so do 40,000 and then 45,000, oldest first', async () => {
    const { village, id } = await billedFor(2, { latePenalty: 5000 });
    await village.pay(id, 40_000);
    expect(await fieldOf(village, id, 'status')).toEqual(['paid', 'partially_paid']);
    await village.pay(id, 45_000);
    expect(await fieldOf(village, id, 'status')).toEqual(['paid', 'paid']);
  });

  test('more than the balance is refused, also when two arrive at once', async () => {
    const { village, id } = await billedFor(1);
    const attempt = async (amount) =>
      village.officer.attempt(takeCash, { body: await village.cashBody(id, amount) });
    expect((await attempt(40_001)).body).toMatchObject({ code: 'overpayment', balance: 40_000 });
    const replies = await Promise.all([attempt(30_000), attempt(30_000)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 422]);
    expect(await village.balance(id)).toBe(10_000);
  });

  test('0, less, a fraction and an amount too large to be exact each name the field', async () => {
    const { village, id } = await billedFor(1);
    for (const amount of [0, -1, 100.5, 2 ** 53, '40000']) {
      const body = await village.cashBody(id, amount, { queued: true });
      expect(await village.officer.refusal(takeCash, { body })).toMatchObject({
        status: 400,
        field: 'amount',
      });
    }
    expect(await village.balance(id)).toBe(40_000);
  });

  test('a resend is 409 and counts once, though it is now marked queued and would be an overpayment', async () => {
    const { village, id } = await billedFor(1);
    const body = await village.cashBody(id, 40_000);
    await village.officer.call(takeCash, { body });
    for (const again of [body, { ...body, queued: true }]) {
      expect(await village.officer.refusal(takeCash, { body: again })).toMatchObject({ status: 409 });
    }
    expect(await village.officer.refusal(takeCash, { body: { ...body, amount: 1 } })).toMatchObject({
      status: 422,
      code: 'id_conflict',
    });
    expect((await village.officer.call(listPayments, { query: { customerId: id } })).items).toHaveLength(1);
  });

  test('queued cash is kept in full; the excess is credit and an alert, and pays the next bill', async () => {
    const { village, id } = await billedFor(1);
    await village.pay(id, 40_000);
    await village.pay(id, 15_000, { queued: true });
    expect(await village.alerts()).toMatchObject([{ kind: 'credit', customerId: id, amount: 15_000 }]);
    await village.setClock('2027-02-25');
    await village.read(id, 150);
    expect((await village.bills(id))[1]).toMatchObject({
      arrearsAmount: 0,
      total: 40_000,
      remaining: 25_000,
      status: 'partially_paid',
    });
    expect(await village.alerts()).toEqual([]);
  });

  test("the phone's time counts only for queued cash, and only if it can be true", async () => {
    const { village, id } = await billedFor(1);
    const dayPaid = async (day, queued) =>
      (await village.pay(id, 1000, { paidAt: at(day), queued })).paidAt.slice(0, 10);
    expect(await dayPaid('2027-01-20', false)).toBe('2027-01-25');
    expect(await dayPaid('2027-01-20', true)).toBe('2027-01-20');
    expect(await dayPaid('2027-01-26', true)).toBe('2027-01-25');
    expect(await dayPaid('2026-11-25', true)).toBe('2027-01-25');
  });

  test('a manager enters a paper receipt under its real day, up to 60 days back', async () => {
    const { village, id } = await billedFor(2, { latePenalty: 5000 });
    const paper = async (paidOn) => ({ body: await village.cashBody(id, 40_000, { paidOn }) });
    expect(await village.officer.refusal(takeCash, await paper('2027-02-10'))).toMatchObject({ status: 403 });
    for (const day of ['2026-12-26', '2027-02-26']) {
      expect(await village.manager.refusal(takeCash, await paper(day))).toMatchObject({
        code: 'paid_on_out_of_range',
      });
    }
    expect(await village.manager.call(takeCash, await paper('2027-02-10'))).toMatchObject({
      paidAt: '2027-02-10T05:00:00.000Z',
      balanceAfter: 40_000,
    });
  });

  test("cash that a manager sends from an officer's queue stays the officer's", async () => {
    const { village, id } = await billedFor(1);
    const officerId = (await village.officer.call(getMe)).user.id;
    const body = await village.cashBody(id, 1000, { queued: true, onBehalfOf: officerId });
    expect(await (await village.addStaff('officer')).refusal(takeCash, { body })).toMatchObject({
      status: 403,
    });
    expect((await village.manager.call(takeCash, { body })).receivedBy).toBe(officerId);
  });
});

describe("a manager's entries", () => {
  test('a reversal reopens the bill, once, and both entries stay', async () => {
    const { village, id } = await billedFor(1);
    const payment = await village.pay(id, 40_000);
    expect(await village.manager.call(previewOf(reverseCash), entry(payment.id))).toMatchObject({
      balanceBefore: 0,
      balanceAfter: 40_000,
    });
    await village.manager.call(reverseCash, entry(payment.id));
    expect(await village.manager.refusal(reverseCash, entry(payment.id))).toMatchObject({
      code: 'not_reversible',
    });
    expect(await fieldOf(village, id, 'status')).toEqual(['issued']);
    expect(await village.manager.call(getPayment, { params: { id: payment.id } })).toMatchObject({
      amount: 40_000,
      reversedAt: expect.any(String),
    });
    expect((await village.manager.call(getDashboard)).paidTotal).toBe(0);
  });

  test('an adjustment is neither billed nor received, and one upward leaves a paid bill paid', async () => {
    const { village, id } = await billedFor(1);
    await village.manager.call(adjustBalance, entry(id, { amount: -40_000 }));
    await village.manager.call(adjustBalance, entry(id, { amount: 7000 }));
    expect([await village.balance(id), await fieldOf(village, id, 'status')]).toEqual([7000, ['paid']]);
    expect(await village.manager.call(getDashboard)).toMatchObject({ billedTotal: 40_000, paidTotal: 0 });
    expect(await village.manager.refusal(adjustBalance, entry(id, { amount: 1, reason: '' }))).toMatchObject({
      field: 'reason',
    });
  });

  test('a refund is at most the credit, and ends its alert', async () => {
    const { village, id } = await billedFor(1);
    await village.pay(id, 50_000, { queued: true });
    expect(await village.manager.refusal(refundCredit, entry(id, { amount: 10_001 }))).toMatchObject({
      code: 'exceeds_credit',
      credit: 10_000,
    });
    await village.manager.call(refundCredit, entry(id, { amount: 10_000 }));
    expect([await village.balance(id), await village.alerts()]).toEqual([0, []]);
  });
});

describe('after a refund', () => {
  test('a bill that is then raised is unpaid, and can fall overdue', async () => {
    const { village, id } = await openVillage({ latePenalty: 5000 });
    await village.setClock('2027-02-02');
    await village.pay(id, 40_000, { queued: true });
    await village.manager.call(refundCredit, entry(id, { amount: 35_000 }));
    await village.read(id, 135, { period: '2027-01' });
    expect(await village.bills(id)).toMatchObject([{ status: 'partially_paid', remaining: 35_000 }]);
    expect((await village.manager.call(getDashboard)).arrearsTotal).toBe(35_000);
    await village.setClock('2027-02-25');
    expect((await village.read(id, 150)).balance).toBe(80_000);
  });

  test('reversing the cash that was handed back reopens the bill', async () => {
    const { village, id } = await billedFor(1);
    await village.pay(id, 40_000);
    const second = await village.pay(id, 40_000, { queued: true });
    await village.manager.call(refundCredit, entry(id, { amount: 40_000 }));
    await village.manager.call(reverseCash, entry(second.id));
    expect(await village.bills(id)).toMatchObject([{ status: 'issued', remaining: 40_000 }]);
  });

  test('what was handed back beyond all bills is owed too', async () => {
    const { village, id } = await billedFor(1);
    const cash = await village.pay(id, 50_000, { queued: true });
    await village.manager.call(refundCredit, entry(id, { amount: 10_000 }));
    await village.manager.call(reverseCash, entry(cash.id));
    expect(await village.balance(id)).toBe(50_000);
    expect((await village.pay(id, 50_000)).covered).toMatchObject([{ amount: 40_000 }, { amount: 10_000 }]);
  });
});

test('raising an overdue bill does not take its penalty back', async () => {
  const { village, id } = await billedFor(1, { latePenalty: 5000 }, { openingBalance: 10_000 });
  await village.setClock('2027-02-22');
  await village.pay(id, 45_000);
  await village.read(id, 150);
  await village.manager.call(updateTariff, { params: { id: village.tariffId }, body: { adminFee: 6000 } });
  await village.manager.call(repriceBills, { body: { period: '2027-01' } });
  expect(await fieldOf(village, id, 'charge')).toEqual([41_000, 45_000]);
});
