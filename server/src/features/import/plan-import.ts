import { CustomerForm, DEFAULT_METER_DIGITS } from '@core/api/customers';
import type { ListField } from '@core/customer-list';
import { foldText } from '@core/customer-text';

import type { View } from '../../scope';
import type { Details } from '../customers/save-customers';
import { type Existing, existingFinder, isSameName } from './existing-customers';
import { brief } from './file/sheet';
import { inTurns } from './in-turns';
import type { Findings } from './list/findings';
import type { ListedCustomer } from './list/read-customer';

/** What importing a list would do. It may be carried out only if no problem was found. */
export interface ImportPlan {
  additions: CustomerForm[];
  mendings: { before: Details; after: Details; changes: Partial<CustomerForm> }[];
  kept: number;
}

/** The phone is left out, since reading the cell has checked it and doing so is slow. */
const RowRules = CustomerForm.omit({ whatsapp: true, tariffId: true });

const FORM_FIELDS = CustomerForm.keyof().options;

const BLANK = { address: '', meterNo: '', initialReading: 0, meterDigits: DEFAULT_METER_DIGITS };

/** "Rumah-Tangga" and "rumah tangga" name one tariff. */
const looseName = (name: string): string => foldText(name).replace(/[ ._-]/g, '');

/** Holds a list against the utility's tariffs and customers. */
export async function planImport(
  view: View,
  customers: ListedCustomer[],
  defaultTariffId: string | undefined,
  findings: Findings,
): Promise<ImportPlan> {
  const plan: ImportPlan = { additions: [], mendings: [], kept: 0 };
  const findTariff = await tariffFinder(view, findings);
  const findExisting = await existingFinder(view, customers);
  const withoutTariff: ListedCustomer[] = [];

  for await (const slice of inTurns(customers)) {
    for (const customer of slice) {
      const existing = findExisting(customer);
      if (existing && !isSameName(existing, customer)) {
        const code = existing.isSettled ? 'name_differs' : 'name_replaced';
        findings.notice({ code, ...customer.placeOf('customerNo'), value: existing.name });
      }
      if (existing?.isSettled) {
        plan.kept += 1;
        continue;
      }
      const named = customer.tariff ? findTariff(customer, customer.tariff) : undefined;
      const stated = statedFields(customer, named ?? defaultTariffId);
      const form = { ...BLANK, ...existing, ...stated };
      checkRules(customer, form, findings);

      if (existing) {
        const changes = changesTo(existing, stated);
        if (Object.keys(changes).length > 0)
          plan.mendings.push({ before: existing, after: { ...existing, ...changes }, changes });
        else plan.kept += 1;
      } else if (form.tariffId) {
        plan.additions.push({ ...form, tariffId: form.tariffId });
      } else if (!customer.tariff) {
        withoutTariff.push(customer);
      }
    }
  }

  const place = withoutTariff[0]?.placeOf('tariff');
  if (place)
    findings.refuse({ code: 'no_tariff', field: 'tariff', ...place, value: String(withoutTariff.length) });
  return plan;
}

type Stated = Partial<CustomerForm> & Pick<CustomerForm, 'customerNo' | 'name'>;

/** Only what the book says, so that a column it lacks wipes nothing. */
function statedFields(customer: ListedCustomer, tariffId: string | undefined): Stated {
  const row: Partial<CustomerForm> = { ...customer, tariffId };
  const stated = FORM_FIELDS.filter((field) => row[field] !== undefined);
  return Object.fromEntries(stated.map((field) => [field, row[field]])) as Stated;
}

/** The number stays as it was first written, with the zeros that a spreadsheet may since have dropped. */
function changesTo(existing: Existing, stated: Stated): Partial<CustomerForm> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    field !== 'customerNo' && existing[field as keyof CustomerForm] !== value;
  return Object.fromEntries(Object.entries(stated).filter(differs));
}

/** An unknown name is reported once, at its first row. */
async function tariffFinder(
  { db }: View,
  findings: Findings,
): Promise<(customer: ListedCustomer, name: string) => string | undefined> {
  const tariffs = await db.selectFrom('tariffs').select(['id', 'name']).where('active', '=', 1).execute();
  const found = new Map<string, string | undefined>();
  return (customer, name) => {
    if (found.has(name)) return found.get(name);
    const exact = tariffs.find((tariff) => foldText(tariff.name) === foldText(name));
    const loose = tariffs.filter((tariff) => looseName(tariff.name) === looseName(name));
    const id = (exact ?? (loose.length === 1 ? loose[0] : undefined))?.id;
    if (!id)
      findings.refuse({
        code: 'unknown_tariff',
        field: 'tariff',
        ...customer.placeOf('tariff'),
        value: brief(name),
      });
    found.set(name, id);
    return id;
  };
}

/** The same limits as the customer form's. */
function checkRules(customer: ListedCustomer, form: typeof BLANK & Stated, findings: Findings): void {
  const issues = RowRules.safeParse(form).error?.issues ?? [];
  for (const issue of issues) {
    const field = issue.path[0] as ListField & keyof Stated;
    const value = form[field];
    // An empty number or name was reported when its cell was read.
    if (value === '') continue;
    const limit = issue.code === 'too_big' && typeof value === 'string' ? String(issue.maximum) : undefined;
    findings.refuse({
      code: limit ? 'too_long' : 'out_of_range',
      field,
      ...customer.placeOf(field),
      value: brief(String(value)),
      other: limit,
    });
  }
  if (issues.length === 0 && String(form.initialReading).length > form.meterDigits) {
    findings.refuse({
      code: 'reading_too_long',
      field: 'initialReading',
      ...customer.placeOf('initialReading'),
      value: String(form.initialReading),
      other: String(form.meterDigits),
    });
  }
}
