import type { AlertSource } from '../dashboard/alert-source';

export const runErrors: AlertSource = {
  isForOfficers: false,
  async find({ db }) {
    const runs = await db
      .selectFrom('billingRuns')
      .select(['id', 'period', 'startedAt as since'])
      .where('status', '=', 'error')
      .orderBy('period')
      .execute();
    return runs.map((run) => ({ ...run, kind: 'run_error' }));
  },
};

/** A customer's newest bill, while it has no real reading. A reading, a void or a deactivation ends it. */
export const unreadBills: AlertSource = {
  isForOfficers: true,
  async find({ db }) {
    const bills = await db
      .selectFrom('standings')
      .innerJoin('bills', 'bills.id', 'standings.flaggedBillId')
      .innerJoin('customers', 'customers.id', 'standings.customerId')
      .select(['bills.id', 'bills.customerId', 'period', 'basis', 'issuedAt'])
      .where('flaggedBillId', 'is not', null)
      .where('customers.status', '=', 'active')
      .orderBy('basis')
      .orderBy('walkingKey')
      .execute();
    return bills.map(({ id, customerId, period, basis, issuedAt }) => ({
      id,
      kind: basis === 'held_photo' ? basis : 'not_read',
      billId: id,
      customerId,
      period,
      since: issuedAt,
    }));
  },
};
