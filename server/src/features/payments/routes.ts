import {
  adjustBalance,
  getPayment,
  listPayments,
  refundCredit,
  reverseCash,
  takeCash,
} from '@core/api/payments';
import type { Feature } from '../../http/api';
import { queryPage } from '../../http/paging';
import { staffNames } from '../ledger/staff';
import { findAnyCustomer, findCustomer } from '../ledger/standings';
import { adjust, refund, reverse } from './manager-entries';
import { recordCash } from './record-cash';
import { findPayment, toPayment } from './records';

export const payments: Feature = (api) => {
  api.addWithPreview(takeCash, (tx, { body }) => recordCash(tx, body));
  api.addWithPreview(reverseCash, (tx, { params, body }) => reverse(tx, params.id, body));
  api.addWithPreview(adjustBalance, (tx, { params, body }) => adjust(tx, params.id, body));
  api.addWithPreview(refundCredit, (tx, { params, body }) => refund(tx, params.id, body));

  api.add(listPayments, async ({ scope, query }) => {
    const { id } = await findCustomer(scope, query.customerId);
    const theirs = scope.db.selectFrom('payments').selectAll().where('customerId', '=', id);
    return queryPage(theirs.orderBy('createdAt', 'desc').orderBy('id'), query, toPayment);
  });

  api.add(getPayment, async ({ scope, params }) => {
    const payment = await findPayment(scope, params.id);
    return {
      ...toPayment(payment),
      customer: await findAnyCustomer(scope, payment.customerId),
      receivedByName: payment.receivedBy && ((await staffNames(scope))[payment.receivedBy] ?? ''),
    };
  });
};
