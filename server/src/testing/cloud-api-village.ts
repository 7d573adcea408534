import { createHmac, randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { CloudApiServer } from '../gateways/testing/cloud-api-server';
import { CloudApiWhatsApp } from '../gateways/whatsapp/cloud-api';
import { openVillage } from './open-village';
import { saveWhatsappForm, webhookBody, WHATSAPP_FORM } from './residents';

type CloudApiVillage = Awaited<ReturnType<typeof openVillage>> & {
  meta: CloudApiServer;
  /** Posts to the webhook as Meta would, waits for the work that follows, and gives the HTTP status. */
  post: (body: string, secret?: string) => Promise<number>;
  /** Posts a status for the nth message that Meta accepted. */
  report: (index: number, status: string, code?: number) => Promise<number>;
  /** The fields of an inbound message that was sent just now. */
  inbound: (from: string, content: object) => Promise<object>;
};

/** A village whose WhatsApp is the real adapter, set up by its manager and talking to a loopback server. */
export async function openCloudApiVillage({
  dailyLimit = 250,
  timeoutMs = 20_000,
} = {}): Promise<CloudApiVillage> {
  const meta = await new CloudApiServer().start();
  onTestFinished(() => meta.stop());
  meta.tokens.set(WHATSAPP_FORM.phoneNumberId, WHATSAPP_FORM.accessToken);
  const opened = await openVillage();
  const { server, village } = opened;
  server.services.whatsapp = new CloudApiWhatsApp({ baseUrl: meta.baseUrl, timeoutMs });
  await saveWhatsappForm(village, { dailyLimit });

  const post = async (payload: string, secret = WHATSAPP_FORM.appSecret): Promise<number> => {
    const signature = `sha256=${createHmac('sha256', secret).update(payload).digest('hex')}`;
    const { statusCode } = await server.app.inject({
      method: 'POST',
      url: `/api/webhooks/whatsapp/${village.utilityId}`,
      headers: { 'content-type': 'application/json', 'x-hub-signature-256': signature },
      payload,
    });
    await server.services.jobs.idle();
    return statusCode;
  };
  return {
    ...opened,
    meta,
    post,
    report(index, status, code) {
      const attempt = { biz_opaque_callback_data: meta.accepted[index]?.biz_opaque_callback_data };
      return post(webhookBody({ statuses: [{ ...attempt, status, errors: code ? [{ code }] : undefined }] }));
    },
    async inbound(from, content) {
      const timestamp = String(Math.floor(Date.parse(await village.now()) / 1000));
      return { id: `wamid.${randomUUID()}`, from: from.replace('+', ''), timestamp, ...content };
    },
  };
}
