import { z } from 'zod';
import { serviceUrl } from '../service-url';

const path = z.string().startsWith('/');
const fields = z.record(z.string(), z.json()).default({});

/** How one acquirer's SNAP differs from the standard, whose values are the defaults. */
export const providerSchema = z.strictObject({
  name: z.string().min(1).max(60),
  baseUrl: serviceUrl,
  channelId: z.string().min(1).max(5).default('95221'),
  signature: z.enum(['symmetric', 'asymmetric']).default('symmetric'),
  signatureEncoding: z.enum(['base64', 'hex']).default('base64'),
  tokenPath: path.default('/v1.0/access-token/b2b'),
  generatePath: path.default('/v1.0/qr/qr-mpm-generate'),
  queryPath: path.default('/v1.0/qr/qr-mpm-query'),
  queryServiceCode: z.string().default('47'),
  cancelPath: path.nullable().default('/v1.0/qr/qr-mpm-cancel'),
  /** Added to each call's body. `{merchantId}`, `{storeId}`, `{terminalId}` and `{amount}` are filled in. */
  extraFields: z.strictObject({ generate: fields, query: fields, cancel: fields }).prefault({}),
  notifyPath: path.default('/v1.0/qr/qr-mpm-notify'),
  notifySigns: z.enum(['path', 'url']).default('path'),
  notifyAcknowledgement: z.string().default('2005200'),
  /** The key of `additionalInfo` that names the paying wallet. */
  walletField: z.string().default('issuerName'),
});

/** The operator's setting: a JSON list of providers. */
export const providerList = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue({ code: 'custom', message: 'Not valid JSON' });
      return z.NEVER;
    }
  })
  .pipe(z.array(providerSchema));

export type Provider = z.infer<typeof providerSchema>;
