import { setImmediate, setTimeout } from 'node:timers/promises';
import { WhatsAppError } from '../../gateways/whatsapp/errors';
import type { OutgoingMessage, WhatsAppAccount } from '../../gateways/whatsapp/gateway';
import { scopeOf } from '../../scope';
import type { Services } from '../../services';
import { whatsappAccountOf } from '../channels/credentials';
import type { Site } from '../channels/site';
import { claimMessages } from './claim';
import type { Outcome } from './outcome';
import { recordOutcomes } from './progress';

/** The most that any WhatsApp number is sure to be allowed. */
const DEFAULT_SENDS_PER_SECOND = 20;
const UNPACED_BATCH = 100;

export async function attemptSend(
  { whatsapp, log }: Services,
  account: WhatsAppAccount,
  message: OutgoingMessage,
): Promise<Outcome & { attemptId: string }> {
  const { attemptId } = message;
  try {
    await whatsapp.send(account, message);
    return { attemptId, status: 'sent' };
  } catch (cause) {
    const error = cause instanceof WhatsAppError ? cause : new WhatsAppError('unknown', 'internal');
    log.warn({ attemptId, code: error.code }, 'A WhatsApp message was not accepted');
    return { attemptId, status: 'failed', error };
  }
}

/** Sends one utility's next messages all at once, and says how many. */
async function sendBatch(services: Services, site: Site, utilityId: string, limit: number): Promise<number> {
  const scope = await scopeOf(services, utilityId);
  if (!scope) throw new Error('Messages are queued for a utility that does not exist.');
  const { account, messages } = await scope.write(async (tx) => {
    const account = await whatsappAccountOf(tx);
    return { account, messages: await claimMessages(tx, account, site(), limit) };
  });
  if (!account || messages.length === 0) return 0;
  const outcomes = await Promise.all(messages.map((message) => attemptSend(services, account, message)));
  await scope.write((tx) => recordOutcomes(tx, outcomes));
  return messages.length;
}

/** Empties the outbox of all that is due. Each utility has its own number, so each goes at the full rate. */
export async function sendDueMessages(services: Services, site: Site, stopping: AbortSignal): Promise<void> {
  const { settings, standIns, database, clock, log } = services;
  const rate = settings.WHATSAPP_SENDS_PER_SECOND ?? (standIns ? Infinity : DEFAULT_SENDS_PER_SECOND);
  const broken = new Set<string>();

  while (!stopping.aborted) {
    const startedAt = performance.now();
    const due = await database.unscoped
      .selectFrom('messages')
      .select('utilityId')
      .distinct()
      .where('status', '=', 'queued')
      .where('nextAttemptAt', '<=', clock.now().toISOString())
      .execute();
    const utilityIds = due.map(({ utilityId }) => utilityId).filter((id) => !broken.has(id));
    if (utilityIds.length === 0) return;

    const counts = await Promise.all(
      utilityIds.map((id) =>
        sendBatch(services, site, id, rate === Infinity ? UNPACED_BATCH : rate).catch((err: unknown) => {
          log.error({ err, utilityId: id }, 'Sending stopped for this utility');
          broken.add(id);
          return 0;
        }),
      ),
    );
    const pauseMs = (1000 * Math.max(...counts)) / rate - (performance.now() - startedAt);
    await (pauseMs > 0 ? setTimeout(pauseMs) : setImmediate());
  }
}
