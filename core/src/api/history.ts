import { z } from 'zod';
import { Bill, StaffNames } from './bills';
import { Customer, InstallationEvent } from './customers';
import { endpoint } from './endpoint';
import { Debt, Payment } from './payments';
import { Reading } from './readings';

/** One movement of a balance. The amounts of a statement add up to what is owed. */
export const StatementLine = z.object({
  /** The id of the bill, payment or entry; the customer's for the opening balance. */
  id: z.string(),
  kind: z.enum(['opening', 'bill', 'payment', 'adjustment', 'reversal', 'refund']),
  day: z.string(),
  period: z.string().nullable(),
  amount: z.int(),
  /** The balance after this line. */
  balance: z.int(),
  reason: z.string(),
  by: z.string().nullable(),
});
export type StatementLine = z.infer<typeof StatementLine>;

export const getCustomerHistory = endpoint({
  method: 'GET',
  path: '/customers/:id/history',
  access: 'staff',
  summary: 'A customer with their statement, bills, readings, payments and installation events, newest first',
  response: z.object({
    customer: Customer,
    debts: z.array(Debt),
    /** What the meter in the ground last showed. */
    meterValue: z.int(),
    /** The reading that a manager can still correct. */
    correctableReadingId: z.string().nullable(),
    isOpeningLocked: z.boolean(),
    statement: z.array(StatementLine),
    bills: z.array(Bill),
    readings: z.array(Reading),
    payments: z.array(Payment),
    events: z.array(InstallationEvent),
    staff: StaffNames,
  }),
});
