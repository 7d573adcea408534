import type { AlertSource } from '../dashboard/alert-source';
import { pausedMessages } from './resend';

/** Ends when the bill is sent again or paid, or when a newer bill takes its place. */
export const failedSends: AlertSource = {
  isForOfficers: false,
  async find({ db }) {
    const bills = await db
      .selectFrom('bills')
      .select(['id', 'customerId', 'period', 'issuedAt as since'])
      // The outbox has an index that finds its few failures at once.
      .where('id', 'in', (eb) => eb.selectFrom('messages').select('billId').where('status', '=', 'failed'))
      .where('sendStatus', '=', 'failed')
      .where('status', 'in', ['issued', 'partially_paid'])
      .where((eb) =>
        eb.not(
          eb.exists(
            eb
              .selectFrom('bills as later')
              .select('later.id')
              .whereRef('later.customerId', '=', 'bills.customerId')
              .whereRef('later.period', '>', 'bills.period')
              .where('later.status', '<>', 'void'),
          ),
        ),
      )
      .orderBy('period')
      .orderBy('id')
      .execute();
    return bills.map((bill) => ({ ...bill, id: `send-${bill.id}`, kind: 'send_failed', billId: bill.id }));
  },
};

export const pausedSending: AlertSource = {
  isForOfficers: false,
  async find(view) {
    const { since } = await pausedMessages(view)
      .select((eb) => eb.fn.min<string | null>('createdAt').as('since'))
      .executeTakeFirstOrThrow();
    return since ? [{ id: 'sending_paused', kind: 'sending_paused', since }] : [];
  },
};
