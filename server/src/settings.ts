import { email } from '@core/api/fields';
import { resolve } from 'node:path';
import { z } from 'zod';
import { providerList } from './gateways/qris/provider';
import { serviceUrl } from './gateways/service-url';
import { addressOrRange, checkNetwork } from './http/network';

const flag = z.stringbool().default(false);

/** Values with commas between them. */
function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
  const split = (text: string): string[] => text.split(/[,\s]+/).filter(Boolean);
  return z.string().default('').transform(split).pipe(z.array(item));
}

export const Settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: listOf(addressOrRange),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./ }).optional(),
  MAIL_FROM: z.string().includes('@').optional(),
  ALLOWED_MANAGERS: listOf(email),
  ERASURE_LOG: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  ANDROID_PACKAGE: z.string().default('org.villagewater.billing'),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 hex pairs with colons'),
  ),
  IOS_APP_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.id')
    .optional(),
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
  const result = Settings.superRefine(checkNetwork).safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `Setting ${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
