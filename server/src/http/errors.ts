import { ERRORS, type ErrorBody, type ErrorCode } from '@core/api/errors';
import { FIELD_PROBLEMS, problemOf } from '@core/api/field-problems';
import { Refusal } from '@core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

/** A refusal that names the first field at fault, and what is wrong with it. */
export function invalidInput({ issues: [issue] }: z.ZodError): Refusal {
  if (!issue || issue.path.length === 0) return new Refusal('invalid');
  const field = issue.path.join('.');
  const problem = problemOf(issue);
  const refusal = new Refusal('invalid', { field, problem });
  refusal.message = `${field} ${FIELD_PROBLEMS[problem]}.`;
  return refusal;
}

export function found<Found>(record: Found | null | undefined): Found {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
}

const CODES_BY_STATUS: Record<number, ErrorCode> = { 404: 'not_found', 413: 'too_large', 429: 'too_many' };

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  return new Refusal(CODES_BY_STATUS[status] ?? (status < 500 ? 'invalid' : 'internal'));
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = toRefusal(error);
  if (code === 'internal') request.log.error({ err: error, route: request.routeOptions.url });
  const body: ErrorBody = { ...details, code, message };
  void reply.status(ERRORS[code][0]).type('application/json').send(JSON.stringify(body));
}
