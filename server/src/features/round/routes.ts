import { getRound } from '@core/api/round';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Feature } from '../../http/api';
import { toUtility } from '../accounts/records';
import { toTariff } from '../tariffs/records';
import { changesSince } from './changes';

const compress = promisify(gzip);

export const round: Feature = (api) => {
  api.add(getRound, async ({ scope, query }) => {
    const changes = await changesSince(scope, query);
    const tariffs = await scope.db.selectFrom('tariffs').selectAll().orderBy('id').execute();
    return { ...changes, tariffs: tariffs.map(toTariff), utility: toUtility(scope.utility), now: scope.now };
  });

  // The one large answer that goes over a village's signal.
  api.fastify.addHook('onSend', async (request, reply, payload) => {
    const isRound = request.routeOptions.config.endpoint === getRound;
    if (!isRound || !request.headers['accept-encoding']?.includes('gzip')) return payload;
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    return compress(payload as string);
  });
};
