import type { z } from 'zod';

/** What can be wrong with one field. Schemas give these keys as their messages, so the app can word them. */
export const FIELD_PROBLEMS = {
  required: 'is required',
  invalid: 'is not valid',
  not_whole: 'must be a whole number',
  too_small: 'is too small',
  too_big: 'is too large',
  too_long: 'is too long',
  not_positive: 'must be more than 0',
  not_zero: 'must not be 0',
  not_email: 'is not an e-mail address',
  not_phone: 'is not a phone number',
  not_timezone: 'is not a known time zone',
  too_many_blocks: 'can have at most 5 blocks',
  blocks_not_ascending: 'must be above the block before it',
  last_block_not_open: 'must be empty for the last block, and only for the last',
} as const;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

export function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  if (Object.hasOwn(FIELD_PROBLEMS, issue.message)) return issue.message as FieldProblem;
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_big';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'required' : 'too_small';
  if (issue.code !== 'invalid_type') return 'invalid';
  if (issue.expected === 'int') return 'not_whole';
  return issue.message.endsWith('undefined') ? 'required' : 'invalid';
}
