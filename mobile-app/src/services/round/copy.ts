import { getRound, type RoundEntry, type RoundPage } from '@core/api/round';

import { type Files, type Ports, removeFiles } from './ports';

/** A copy in any other form is dropped and fetched again. */
const COPY_VERSION = 1;
const PREFIX = 'copy-';
const HEAD = `${PREFIX}head.json`;
/** Customers are filed by the last character of their id, so one change rewrites a sixteenth of the round. */
const PARTS = Array.from({ length: 16 }, (_, digit) => digit.toString(16));
const PAGE_TIMEOUT_MS = 60_000;

type Head = Pick<RoundPage, 'mark' | 'tariffs' | 'utility' | 'now'>;

/** The round as the server last gave it. `now` is the server's time then. */
export type Copy = Head & { customers: ReadonlyMap<string, RoundEntry> };

export type Refreshed = { copy: Copy; changedIds: string[] | 'all'; erasedIds: Set<string> };

const partOf = (customerId: string): string => customerId.slice(-1).toLowerCase();
const fileOf = (part: string): string => `${PREFIX}${part}.json`;

async function readJson<Value>(files: Files, name: string): Promise<Value> {
  return JSON.parse((await files.readText(name)) ?? '') as Value;
}

/** Null if the device has no whole copy of that utility's round. `known` saves reading one that has not changed. */
export async function readCopy(files: Files, utilityId: string, known: Copy | null): Promise<Copy | null> {
  try {
    const { version, ...head } = await readJson<Head & { version: number }>(files, HEAD);
    if (version !== COPY_VERSION || head.utility.id !== utilityId) return null;
    if (head.mark === known?.mark)
      return head.now === known.now ? known : { ...head, customers: known.customers };
    const parts = await Promise.all(PARTS.map((part) => readJson<RoundEntry[]>(files, fileOf(part))));
    return { ...head, customers: new Map(parts.flat().map((customer) => [customer.id, customer])) };
  } catch {
    return null;
  }
}

/** The head goes last, so a write that is cut short is made good by the next refresh. */
export async function writeCopy(files: Files, { copy, changedIds }: Refreshed): Promise<void> {
  const { customers, ...head } = copy;
  if (changedIds === 'all') await files.remove(HEAD);
  for (const part of changedIds === 'all' ? PARTS : new Set(changedIds.map(partOf))) {
    const filed = [...customers.values()].filter(({ id }) => partOf(id) === part);
    await files.writeText(fileOf(part), JSON.stringify(filed));
  }
  await files.writeText(HEAD, JSON.stringify({ version: COPY_VERSION, ...head }));
}

export function removeCopy(files: Files): Promise<void> {
  return removeFiles(files, (name) => name.startsWith(PREFIX));
}

/** Asks the server for what changed since `before`. */
export async function fetchCopy(call: Ports['call'], before: Copy | null): Promise<Refreshed> {
  const changes = new Map<string, RoundEntry | null>();
  let page: RoundPage | undefined;
  do {
    const query = { since: before?.mark ?? undefined, cursor: page?.next ?? undefined };
    page = await call(getRound, { query, timeoutMs: PAGE_TIMEOUT_MS });
    for (const customer of page.items) changes.set(customer.id, customer);
    for (const id of page.removed) changes.set(id, null);
  } while (page.next !== null);

  const { mark, tariffs, utility, now, isWhole } = page;
  const customers = new Map(isWhole ? [] : before?.customers);
  const erasedIds = new Set<string>();
  for (const [id, customer] of changes) {
    if (customer) customers.set(id, customer);
    else customers.delete(id);
    if (!customer || customer.erasedAt) erasedIds.add(id);
  }
  const isSame = before && !isWhole && changes.size === 0;
  return {
    copy: { mark, tariffs, utility, now, customers: isSame ? before.customers : customers },
    changedIds: isWhole ? 'all' : [...changes.keys()],
    erasedIds,
  };
}
