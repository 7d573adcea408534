import type { ImportRefusal, ImportResult } from '@core/api/import';
import { LIST_PROBLEMS, type ListProblem } from '@core/customer-list';
import { sum } from '@core/money';
import { later } from '@core/period';
import { Refusal } from '@core/refusal';
import { v7 as newId } from 'uuid';
import type { Tx, View } from '../../scope';
import { addCustomers, assertTariffInUse, editCustomer, editNewCustomers } from '../customers/save-customers';
import { inTurns } from './in-turns';
import type { CustomerList } from './list/read-list';
import { type ImportPlan, planImport } from './plan-import';

/** What importing the list would do, or a refusal that names every problem in it. */
export async function previewImport(
  view: View,
  list: CustomerList,
  tariffId: string | undefined,
): Promise<ImportResult> {
  return resultOf(view, list, await checkedPlan(view, list, tariffId));
}

/** Planned afresh inside the transaction, so it holds whatever happened since the preview. */
export async function importList(
  tx: Tx,
  list: CustomerList,
  tariffId: string | undefined,
): Promise<ImportResult> {
  const plan = await checkedPlan(tx, list, tariffId);
  for await (const forms of inTurns(plan.additions)) {
    await addCustomers(
      tx,
      forms.map((form) => ({ ...form, id: newId() })),
    );
  }
  await mend(tx, plan.mendings);
  return resultOf(tx, list, plan);
}

/** A replaced meter changes where a customer stands, so those few are edited one by one. */
async function mend(tx: Tx, mendings: ImportPlan['mendings']): Promise<void> {
  const events = await tx.db
    .selectFrom('events')
    .select('customerId')
    .where('type', '=', 'meter_replace')
    .execute();
  const replaced = new Set(events.map(({ customerId }) => customerId));
  for await (const slice of inTurns(mendings)) {
    await editNewCustomers(
      tx,
      slice.filter(({ before }) => !replaced.has(before.id)),
    );
    for (const { before, changes } of slice)
      if (replaced.has(before.id)) await editCustomer(tx, before.id, changes);
  }
}

async function checkedPlan(
  view: View,
  list: CustomerList,
  tariffId: string | undefined,
): Promise<ImportPlan> {
  const { customers, columns, sheets, findings } = list;
  if (tariffId) await assertTariffInUse(view, tariffId);
  const plan = await planImport(view, customers, tariffId, findings);
  if (findings.problemCount === 0) return plan;

  const order = ({ sheet }: ListProblem): number => sheets.indexOf(sheet ?? '');
  const rows = findings.problems
    .toSorted((a, b) => order(a) - order(b) || (a.row ?? 0) - (b.row ?? 0))
    .map((problem) => ({ ...problem, message: LIST_PROBLEMS[problem.code] }));
  const details: ImportRefusal = { rows, problemCount: findings.problemCount, columns, sheets };
  throw new Refusal('list_has_problems', details);
}

function resultOf({ utility, thisMonth }: View, list: CustomerList, plan: ImportPlan): ImportResult {
  return {
    created: plan.additions.length,
    mended: plan.mendings.length,
    kept: plan.kept,
    totalDebt: sum(list.customers, ({ openingBalance = 0 }) => openingBalance),
    firstPeriod: later(utility.firstPeriod, thisMonth),
    columns: list.columns,
    sheets: list.sheets,
    notices: list.findings.notices,
  };
}
