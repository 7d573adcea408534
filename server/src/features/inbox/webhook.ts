import { Refusal } from '@core/refusal';
import type { FastifyRequest } from 'fastify';
import type { Row } from '../../db/tables';
import { parseWebhook, sameSecret, signWebhook, type NumberUpdate } from '../../gateways/whatsapp/webhook';
import type { Api } from '../../http/api';
import { scopeOf } from '../../scope';
import type { Services } from '../../services';
import { addRawRoutes, idParam, PUBLIC_ROUTE, rawBodyOf } from '../channels/raw-routes';
import { WHATSAPP_WEBHOOK_PATH } from '../channels/site';
import { recordOutcomes } from '../messages/progress';
import { storeInbound } from './intake';

/** WhatsApp batches up to 3 MB. */
const MAX_WEBHOOK_BYTES = 4 * 1024 * 1024;

function updatesIn(rawBody: Buffer): NumberUpdate[] {
  try {
    return parseWebhook(rawBody);
  } catch {
    throw new Refusal('invalid');
  }
}

/** The address that WhatsApp calls. It stores what came, answers, and leaves the work to the inbox job. */
export function addWhatsappWebhook(api: Api, services: Services): void {
  const accounts = services.database.unscoped.selectFrom('whatsappAccounts').selectAll();
  const accountFor = (request: FastifyRequest): Promise<Row<'whatsappAccounts'> | undefined> =>
    accounts.where('utilityId', '=', idParam(request, 'utilityId')).executeTakeFirst();

  addRawRoutes(api, (app) => {
    const path = `${WHATSAPP_WEBHOOK_PATH}/:utilityId`;

    app.get<{ Querystring: Record<string, unknown> }>(path, PUBLIC_ROUTE, async (request, reply) => {
      const { 'hub.mode': mode, 'hub.verify_token': token, 'hub.challenge': challenge } = request.query;
      const account = await accountFor(request);
      if (!account || mode !== 'subscribe' || !sameSecret(String(token), account.verifyToken)) {
        throw new Refusal('forbidden');
      }
      return reply.type('text/plain').send(String(challenge));
    });

    app.post(path, { ...PUBLIC_ROUTE, bodyLimit: MAX_WEBHOOK_BYTES }, async (request, reply) => {
      const rawBody = rawBodyOf(request);
      const account = await accountFor(request);
      const signature = String(request.headers['x-hub-signature-256']);
      if (!account || !sameSecret(signature, signWebhook(rawBody, account.appSecret))) {
        throw new Refusal('bad_signature');
      }

      // One Meta app has one webhook, and may hold several utilities' numbers. Its secret vouches for those only.
      const updates = updatesIn(rawBody);
      for (const { utilityId, phoneNumberId } of await accounts
        .where('appSecret', '=', account.appSecret)
        .execute()) {
        const own = updates.filter((update) => update.phoneNumberId === phoneNumberId);
        const scope = own.length > 0 ? await scopeOf(services, utilityId) : undefined;
        if (!scope || scope.utility.closedAt) continue;
        await scope.write(async (tx) => {
          await storeInbound(
            tx,
            own.flatMap(({ messages }) => messages),
          );
          await recordOutcomes(
            tx,
            own.flatMap(({ statuses }) => statuses),
          );
        });
      }
      return reply.send();
    });
  });
}
