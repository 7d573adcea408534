import { z } from 'zod';
import { endpoint } from './endpoint';
import { requiredText, text } from './fields';

/** Goes into an HTTP header, so it is one run of visible ASCII. */
const code = (maxLength: number): z.ZodString => text(maxLength).regex(/^[!-~]*$/);

/** Left empty, a secret that is already saved stays as it is. */
export const WhatsappForm = z.object({
  phoneNumberId: requiredText(30).regex(/^\d+$/),
  accessToken: code(1000).default(''),
  appSecret: code(200).default(''),
  verifyToken: code(200).default(''),
  /** How many residents WhatsApp lets this business write to first in 24 hours. */
  dailyLimit: z.int().min(1).max(1_000_000).default(250),
  /** WhatsApp requires that residents have agreed to get messages. */
  hasConsent: z.boolean().refine((isGiven) => isGiven, 'required'),
});

/** Left empty, a secret or a key that is already saved stays as it is. */
export const QrisForm = z.object({
  provider: requiredText(60),
  merchantId: code(64).min(1),
  storeId: code(64).default(''),
  terminalId: code(64).default(''),
  clientId: code(100).min(1),
  clientSecret: code(500).default(''),
  privateKey: text(8000).default(''),
  providerPublicKey: text(8000).default(''),
});

/** Holds no secret. */
export const Channels = z.object({
  /** Null until the server's operator sets the public address, which both channels need. */
  whatsappWebhookUrl: z.string().nullable(),
  whatsapp: z.object({ phoneNumberId: z.string(), dailyLimit: z.int() }).nullable(),
  /** WhatsApp's code for the fault that has paused sending. */
  pausedCode: z.string().nullable(),
  providers: z.array(z.object({ name: z.string(), notifyUrl: z.string() })),
  qris: z
    .object({
      provider: z.string(),
      merchantId: z.string(),
      storeId: z.string(),
      terminalId: z.string(),
      clientId: z.string(),
    })
    .nullable(),
});
export type Channels = z.infer<typeof Channels>;

export const getChannels = endpoint({
  method: 'GET',
  path: '/channels',
  access: 'manager',
  summary: 'How WhatsApp and QRIS are set up',
  response: Channels,
});

export const setUpWhatsapp = endpoint({
  method: 'PUT',
  path: '/channels/whatsapp',
  access: 'manager',
  summary: "Save the utility's WhatsApp credentials and turn sending on",
  body: WhatsappForm,
});

export const turnOffWhatsapp = endpoint({
  method: 'DELETE',
  path: '/channels/whatsapp',
  access: 'manager',
  summary: 'Forget the WhatsApp credentials. Messages that were waiting are not sent',
});

export const setUpQris = endpoint({
  method: 'PUT',
  path: '/channels/qris',
  access: 'manager',
  summary: "Save the utility's merchant account and offer QRIS",
  body: QrisForm,
});

export const turnOffQris = endpoint({
  method: 'DELETE',
  path: '/channels/qris',
  access: 'manager',
  summary: 'Forget the merchant account',
});
