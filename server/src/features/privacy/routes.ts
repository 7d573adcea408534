import {
  closeUtility,
  deleteCustomer,
  deleteMyData,
  eraseCustomer,
  getErasureStatus,
} from '@core/api/privacy';
import {
  listDeletionRequests,
  removeUser,
  requestDeletion,
  withdrawDeletionRequest,
} from '@core/api/privacy';
import { Refusal } from '@core/refusal';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import { queryPage } from '../../http/paging';
import { claimId } from '../../requests';
import { findCustomer, findUnerasedCustomer } from '../ledger/standings';
import { canBeTold, deleteOnRequest, eraseOnRequest, eraseSettled, stageOf } from './carry-out';
import { findOpenRequest, recordDeletionRequest } from './deletion-requests';
import { hasNoAccount } from './erasures';
import { finishErasures } from './finish-erasures';
import { closeAsLastManager, eraseCaller, eraseMember } from './leave';
import { retentionJob } from './retention';

export const privacy: Feature = (api, services) => {
  api.add(listDeletionRequests, ({ scope, query }) => {
    const requests = scope.db
      .selectFrom('deletionRequests')
      .innerJoin('customers', 'customers.id', 'deletionRequests.customerId')
      .selectAll('deletionRequests')
      .select(['customerNo', 'name', 'address'])
      .orderBy('closedAt', (order) => order.desc().nullsFirst())
      .orderBy('state')
      .orderBy('requestedAt')
      .orderBy('deletionRequests.id');
    return queryPage(requests, query, (row) => ({ ...row, customer: { ...row, id: row.customerId } }));
  });

  api.add(requestDeletion, ({ scope, params, body }) =>
    scope.write(async (tx) => {
      await claimId(tx, 'deletion-request', body, params.id);
      await findUnerasedCustomer(tx, params.id);
      if (await findOpenRequest(tx, params.id)) throw new Refusal('already_requested');
      return recordDeletionRequest(tx, params.id, 'office', body.id);
    }),
  );

  api.add(withdrawDeletionRequest, ({ scope, params: { id } }) =>
    scope.write(async ({ db, now }) => {
      found(await db.selectFrom('deletionRequests').select('id').where('id', '=', id).executeTakeFirst());
      const open = db.updateTable('deletionRequests').where('id', '=', id).where('state', '=', 'open');
      await open.set({ state: 'withdrawn', closedAt: now }).execute();
    }),
  );

  api.add(getErasureStatus, async ({ scope, params }) => {
    const customer = await findCustomer(scope, params.id);
    return {
      stage: stageOf(customer),
      canDelete: hasNoAccount(customer),
      balance: customer.standing.account.balance,
      canBeTold: canBeTold(scope, customer),
      openRequest: (await findOpenRequest(scope, params.id)) ?? null,
    };
  });

  api.add(eraseCustomer, ({ scope, params, body }) => eraseOnRequest(services, scope, params.id, body));

  api.add(deleteCustomer, ({ scope, params, query }) =>
    deleteOnRequest(services, scope, params.id, query.toldInPerson ?? false),
  );

  api.add(deleteMyData, async ({ caller }) => {
    await eraseCaller(services, caller);
    await finishErasures(services);
  });

  api.add(removeUser, async ({ scope, params }) => {
    await scope.write((tx) => eraseMember(tx, params.id));
    await finishErasures(services);
  });

  api.add(closeUtility, async ({ scope, caller, body }) => {
    await scope.write((tx) => closeAsLastManager(tx, caller, body.confirmName));
    await finishErasures(services);
  });

  services.jobs.add({
    name: 'erasures',
    everyMs: 5000,
    run: async () => {
      await eraseSettled(services);
      await finishErasures(services);
    },
  });
  services.jobs.add(retentionJob(services));
};
