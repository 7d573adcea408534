import type { Row } from '../../db/tables';
import { WINDOW_CLOSED, type WhatsAppError } from '../../gateways/whatsapp/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '../channels/time';

/** The waits before the three retries. */
const BACKOFF_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];

/** How long a send with no answer is given for its status to arrive. WhatsApp cannot tell a repeat from a new one. */
export const STATUS_WAIT_MS = 10 * MINUTE_MS;

export type Progress = Pick<
  Row<'messages'>,
  'kind' | 'status' | 'problem' | 'problemCode' | 'attempts' | 'refusedAttempt' | 'failures' | 'nextAttemptAt'
>;

/** News of one attempt, from the send's own answer or from a status that WhatsApp posts. */
export type Outcome = { status: 'sent' | 'delivered' } | { status: 'failed'; error: WhatsAppError };

/** What the news changes, or null if it is stale. It may come twice, late or out of order. */
export function afterOutcome(
  message: Progress,
  attempt: number,
  outcome: Outcome,
  now: string,
): Partial<Progress> | null {
  if (message.status === 'delivered') return null;
  const isStale = attempt <= message.refusedAttempt;
  if (outcome.status !== 'failed') {
    const isNews = outcome.status === 'delivered' || (!isStale && message.status !== 'sent');
    return isNews ? { status: outcome.status, problem: null, problemCode: null } : null;
  }
  const isUnknown = outcome.error.remedy === 'unknown';
  if (isStale || attempt < message.attempts || (isUnknown && message.status !== 'queued')) return null;
  return { ...afterFailure(message, outcome.error, now), ...(!isUnknown && { refusedAttempt: attempt }) };
}

function afterFailure(message: Progress, error: WhatsAppError, now: string): Partial<Progress> {
  const canGoAsTemplate = error.code === WINDOW_CLOSED && message.kind !== 'reply';
  const problem = canGoAsTemplate ? 'retry' : error.remedy;
  const cause = { problem, problemCode: error.code };
  // The message is not at fault, so it spends no retry.
  if (problem === 'account') return { ...cause, status: 'queued', nextAttemptAt: shifted(now, HOUR_MS) };

  const backoff = BACKOFF_MS[message.failures];
  const failures = message.failures + 1;
  if (problem === 'permanent' || backoff === undefined) return { ...cause, status: 'failed', failures };
  const wait = Math.max(backoff, { retry: 0, unknown: STATUS_WAIT_MS, hold: DAY_MS }[problem]);
  return { ...cause, status: 'queued', failures, nextAttemptAt: shifted(now, wait) };
}
