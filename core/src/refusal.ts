import { ERRORS, type ErrorCode } from './api/errors';

/** Facts that help to word a refusal, such as the `field` at fault or the `balance`. */
export type RefusalDetails = { field?: string } & Record<string, unknown>;

/** A named "no" from a rule. The server answers it with the code's status, and the app words the code. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(`${details.field ? `${details.field}: ` : ''}${ERRORS[code][1]}`);
  }
}
