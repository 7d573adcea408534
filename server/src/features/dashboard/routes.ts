import { getDashboard, listAlerts, type Alert } from '@core/api/dashboard';
import { arrearsOf } from '@core/ledger/arrears';
import { sum } from '@core/money';
import type { Feature } from '../../http/api';
import { slicePage } from '../../http/paging';
import { countOf } from '../../db/count';
import { withLabels } from '../customers/records';
import { countWaiting } from '../inbox/records';
import { isManager } from '../ledger/staff';
import { owingAccounts, totalsBetween } from '../ledger/totals';
import { ALERT_SOURCES } from './alert-sources';

export const dashboard: Feature = (api) => {
  api.add(getDashboard, async ({ scope }) => {
    const { db, thisMonth } = scope;
    const { billed, received } = await totalsBetween(scope, `${thisMonth}-01`, `${thisMonth}-31`);
    return {
      period: thisMonth,
      activeCustomers: await countOf(db.selectFrom('customers').where('status', '=', 'active')),
      tariffCount: await countOf(db.selectFrom('tariffs')),
      billedTotal: billed,
      paidTotal: received,
      arrearsTotal: sum(await owingAccounts(scope), ({ debts }) => arrearsOf(debts, thisMonth).total),
      unreadInbox: await countWaiting(scope),
    };
  });

  api.add(listAlerts, async ({ scope, query }) => {
    let alerts: Alert[] = [];
    for (const source of ALERT_SOURCES) {
      if (source.isForOfficers || isManager(scope)) alerts = alerts.concat(await source.find(scope));
    }
    const { items, next } = slicePage(alerts, query);
    return { items: await withLabels(scope, items), next, total: alerts.length };
  });
};
