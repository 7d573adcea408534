/**
 * What to do about a failure:
 * - `retry`: it may pass; try again after a pause.
 * - `unknown`: the reply was lost and the message may be on its way; wait for its status before trying again.
 * - `hold`: WhatsApp is withholding messages; try again in a day.
 * - `permanent`: this message will never go.
 * - `account`: no message will go until the manager mends the account or a template.
 */
export type Remedy = 'retry' | 'unknown' | 'hold' | 'permanent' | 'account';

/** Carries only a code: WhatsApp's own wording can quote numbers and tokens, which must not reach a log. */
export class WhatsAppError extends Error {
  constructor(
    readonly remedy: Remedy,
    readonly code: string,
  ) {
    super(`WhatsApp failure ${code}`);
    this.name = 'WhatsAppError';
  }
}

/** The code for a resident's file that is over the size we take. */
export const MEDIA_TOO_LARGE = 'media_too_large';

/** WhatsApp's code for free text sent after the 24-hour window closed. */
export const WINDOW_CLOSED = '131047';

const RETRY = new Set([1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004]);
const HOLD = new Set([131048, 131049]);
const ACCOUNT = new Set([
  0, 3, 10, 190, 368, 130497, 131005, 131031, 131042, 132001, 132007, 132015, 132016, 133010,
]);

/** The HTTP status says little, since throttling arrives as 400: only the error's code tells what to do. */
export function errorFromCode(code: number): WhatsAppError {
  const lacksPermission = code >= 200 && code <= 299;
  if (RETRY.has(code)) return new WhatsAppError('retry', String(code));
  if (HOLD.has(code)) return new WhatsAppError('hold', String(code));
  if (ACCOUNT.has(code) || lacksPermission) return new WhatsAppError('account', String(code));
  return new WhatsAppError('permanent', String(code));
}
