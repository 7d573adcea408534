import { resolve } from 'node:path';
import { z } from 'zod';
import { providerList } from './gateways/qris/provider';
import { serviceUrl } from './gateways/service-url';

const flag = z.stringbool().default(false);

const Settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  STAND_INS: flag,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  WHATSAPP_BASE_URL: serviceUrl.default('https://graph.facebook.com/v26.0'),
  WHATSAPP_SENDS_PER_SECOND: z.coerce.number().int().min(1).max(1000).optional(),
  QRIS_PROVIDERS: providerList.default([]),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
});

export type Settings = z.infer<typeof Settings>;

/** A problem that the operator can mend. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** An empty variable counts as not set. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = Settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `Setting ${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
