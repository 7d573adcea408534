import {
  addInstallationEvent,
  createCustomer,
  getCustomer,
  listCustomers,
  updateCustomer,
} from '@core/api/customers';
import { getCustomerHistory } from '@core/api/history';
import type { Feature } from '../../http/api';
import { claimId } from '../../requests';
import { findCustomer } from '../ledger/standings';
import { addEvent } from './add-event';
import { historyOf } from './history';
import { toCustomer } from './records';
import { addCustomers, assertNumberFree, assertTariffInUse, editCustomer } from './save-customers';
import { searchCustomers } from './search';

export const customers: Feature = (api) => {
  api.add(listCustomers, ({ scope, query }) => searchCustomers(scope, query));
  api.add(getCustomer, async ({ scope, params }) => toCustomer(await findCustomer(scope, params.id)));
  api.add(getCustomerHistory, ({ scope, params }) => historyOf(scope, params.id));

  api.add(createCustomer, ({ scope, body }) =>
    scope.write(async (tx) => {
      await claimId(tx, 'customer', body, body.id);
      await assertNumberFree(tx, body.id, body.customerNo);
      await assertTariffInUse(tx, body.tariffId);
      await addCustomers(tx, [body]);
      return toCustomer(await findCustomer(tx, body.id));
    }),
  );

  api.add(updateCustomer, ({ scope, params, body }) =>
    scope.write(async (tx) => toCustomer(await editCustomer(tx, params.id, body))),
  );

  api.addWithPreview(addInstallationEvent, (tx, { params, body }) => addEvent(tx, params.id, body));
};
