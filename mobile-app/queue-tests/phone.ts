import { getMe } from '@core/api/accounts';
import type { Endpoint } from '@core/api/endpoint';
import type { ErrorBody } from '@core/api/errors';
import type { Client, Reply } from '@server/testing/client';
import { plainPhoto } from '@server/testing/village';
import { randomUUID } from 'node:crypto';

import { ApiError } from '../src/services/api-error';
import { draftCash, draftReading, type ReadingEntry, type Visit } from '../src/services/round/drafts';
import { momentOf } from '../src/services/round/moment';
import type { Ports } from '../src/services/round/ports';
import { Round } from '../src/services/round/round';

/** What happens to one request. `deliver` has the real server handle it. */
export type Network = (request: SeenRequest, deliver: () => Promise<Reply>) => Promise<Reply>;
export type SeenRequest = { path: string; body: Record<string, unknown> };

export const noAnswer = () => Promise.reject(new ApiError('unreachable', 0));
export const failWith = (status: number, code: ApiError['code']) =>
  Promise.reject(new ApiError(code, status));

/** The app's real round, on a phone whose storage, network and timers are in the test's hands. */
export class Phone {
  keys = new Map<string, string>();
  files = new Map<string, string | Blob>();
  isOnline = true;
  isFull = false;
  clock: Date | null = null;
  network: Network = (_, deliver) => deliver();
  /** Runs before each use of the storage or the network: the moments at which an app can be killed. */
  onStep = () => {};
  requests: SeenRequest[] = [];
  timers = new Set<{ delayMs: number; work: () => void }>();
  round!: Round;
  private ports!: Omit<Ports, 'keys' | 'files' | 'after'>;
  private life = 0;

  static async of(user: Client) {
    const phone = new Phone();
    await phone.signIn(user);
    await phone.round.sync();
    return phone;
  }

  async signIn(client: Client) {
    const { user } = await client.call(getMe);
    const call = async (endpoint: Endpoint, input: { body?: object; upload?: object; file?: Blob }) => {
      const file = input.file && new Uint8Array(await input.file.arrayBuffer());
      const request = { path: endpoint.path, body: { ...input.body } };
      this.requests.push(request);
      const { status, body } = await this.network(request, () =>
        client.attempt(endpoint, { ...input, fields: input.upload, file } as never),
      );
      if (status === 409) return null;
      if (status >= 300) throw new ApiError((body as ErrorBody).code, status, body as ErrorBody);
      return body;
    };
    this.ports = {
      account: {
        userId: user.id,
        utilityId: user.utilityId!,
        name: user.name,
        isManager: user.role === 'manager',
      },
      tabs: { exclusively: (work) => work(), announceChange: () => {}, onChange: () => () => {} },
      call: call as Ports['call'],
      isOnline: () => this.isOnline,
      lostPhotoNote: () => 'Foto hilang.',
      onSent: () => {},
    };
    await this.restart();
  }

  /** The running app stops dead at its next step, and a new one starts on the same storage. */
  restart() {
    const life = ++this.life;
    this.timers.clear();
    const step =
      <Input extends unknown[], Output>(work: (...input: Input) => Output) =>
      async (...input: Input): Promise<Awaited<Output>> => {
        if (life === this.life) this.onStep();
        return life === this.life ? await work(...input) : new Promise(() => {});
      };
    const put = <Value>(place: Map<string, Value>, name: string, value: Value) => {
      if (this.isFull) throw new Error('No space left on device');
      place.set(name, value);
    };
    const { keys, files } = this;
    const ports: Ports = {
      ...this.ports,
      call: step(this.ports.call as (...input: unknown[]) => unknown) as Ports['call'],
      keys: {
        getAllKeys: step(() => [...keys.keys()]),
        getItem: step((key) => keys.get(key) ?? null),
        multiGet: step((names) => names.map((key) => [key, keys.get(key) ?? null] as const)),
        setItem: step((key, value) => put(keys, key, value)),
        removeItem: step((key) => void keys.delete(key)),
      },
      files: {
        names: step(() => [...files.keys()]),
        readText: step((name) => (files.get(name) as string) ?? null),
        writeText: step((name, text) => put(files, name, text)),
        openPhoto: step((name) => (files.get(name) as Blob) ?? null),
        keepPhoto: step((name, photo) => put(files, name, photo as Blob)),
        remove: step((name) => void files.delete(name)),
      },
      after: (delayMs, work) => {
        const timer = { delayMs, work };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
    };
    this.round = new Round(ports, () => {});
    return this.round.loaded;
  }

  /** Lets every timer that is set run out. */
  passTime() {
    const due = [...this.timers];
    this.timers.clear();
    for (const { work } of due) work();
  }

  get waiting() {
    return this.round.state.waiting;
  }

  get photoNames() {
    return [...this.files.keys()].filter((name) => name.endsWith('.jpg'));
  }

  customer(id: string) {
    return this.round.state.customers.get(id)!;
  }

  sentTo(path: string) {
    return this.requests.filter((request) => request.path === path).map(({ body }) => body);
  }

  visit(id: string): Visit {
    const copy = this.round.state.copy!;
    return {
      customer: this.customer(id),
      terms: copy.utility,
      moment: momentOf(this.clock ?? new Date(copy.now), copy),
    };
  }

  async read(customerId: string, value: number, rest: Partial<ReadingEntry> = {}, id: string = randomUUID()) {
    const photo = rest.photo ? new Blob([new Uint8Array(await plainPhoto())]) : null;
    const visit = this.visit(customerId);
    const entry = {
      period: visit.moment.day.slice(0, 7),
      value,
      source: 'manual',
      note: 'Diketik',
      ...rest,
    } as const;
    return this.round.saveReading(draftReading(id, visit, entry), photo);
  }

  async pay(customerId: string, amount: number, id: string = randomUUID()) {
    await this.round.saveCash(draftCash(id, this.visit(customerId), amount));
    return id;
  }

  async reconnect() {
    this.isOnline = true;
    this.network = (_, deliver) => deliver();
    await this.round.sync();
  }
}
