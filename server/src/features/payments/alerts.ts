import type { AlertSource } from '../dashboard/alert-source';

/** Credit lasts until it pays a bill or is refunded. */
export const credits: AlertSource = {
  isForOfficers: false,
  async find({ db }) {
    const rows = await db
      .selectFrom('standings')
      .select(['customerId', 'balance'])
      .where('balance', '<', 0)
      .orderBy('balance')
      .orderBy('customerId')
      .execute();
    return rows.map(({ customerId, balance }) => ({
      id: customerId,
      kind: 'credit',
      customerId,
      amount: -balance,
    }));
  },
};
