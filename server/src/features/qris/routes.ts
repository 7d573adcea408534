import { createQr, dismissMismatch, listMismatches, settleFakeQr } from '@core/api/qris';
import { Refusal } from '@core/refusal';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import { scopeOf } from '../../scope';
import { merchantAccountOf } from '../channels/credentials';
import { addRawRoutes, idParam, PUBLIC_ROUTE, rawBodyOf } from '../channels/raw-routes';
import { QRIS_WEBHOOK_PATH, siteOf } from '../channels/site';
import { checkDueQrs } from './check-pending';
import { issueQr } from './create-qr';
import { listOpenMismatches } from './mismatches';
import { CHECK_JOB, qrPayments } from './records';
import { signedUrlOf, takeNotice } from './take-notice';

const MAX_NOTICE_BYTES = 64 * 1024;

export const qris: Feature = (api, services) => {
  const { jobs, standIns, database } = services;
  const site = siteOf(api, services);

  jobs.add({ name: CHECK_JOB, everyMs: 5_000, run: (stopping) => checkDueQrs(services, stopping) });

  api.add(createQr, ({ scope, body }) => issueQr(services, scope, body));
  api.add(listMismatches, ({ scope, query }) => listOpenMismatches(scope, query));
  api.add(dismissMismatch, ({ scope, params }) =>
    scope.write(async (tx) => {
      const dismiss = tx.db
        .updateTable('qrisMismatches')
        .set({ dismissedAt: tx.now })
        .where('id', '=', params.id);
      found(await dismiss.returning('id').executeTakeFirst());
    }),
  );

  addRawRoutes(api, (app) => {
    app.post(
      `${QRIS_WEBHOOK_PATH}/:utilityId/*`,
      { ...PUBLIC_ROUTE, bodyLimit: MAX_NOTICE_BYTES },
      async (request) => {
        const scope = await scopeOf(services, idParam(request, 'utilityId'));
        const account = scope && (await merchantAccountOf(scope));
        const address = site();
        if (!scope || !account || !address) throw new Refusal('bad_signature');
        return takeNotice(services, scope, account, {
          url: signedUrlOf(services, address, scope, account),
          timestamp: String(request.headers['x-timestamp']),
          signature: String(request.headers['x-signature']),
          rawBody: rawBodyOf(request),
        });
      },
    );
  });

  if (!standIns) return;

  api.add(settleFakeQr, async ({ params: { paymentId }, body }) => {
    const owner = database.unscoped
      .selectFrom('qrCodes')
      .select('utilityId')
      .where('paymentId', '=', paymentId);
    const scope = found(await scopeOf(services, found(await owner.executeTakeFirst()).utilityId));
    const qr = await qrPayments(scope).where('paymentId', '=', paymentId).executeTakeFirstOrThrow();
    const account = found(await merchantAccountOf(scope));
    const url = signedUrlOf(services, found(site()), scope, account);
    return takeNotice(
      services,
      scope,
      account,
      standIns.qris.settle(qr, body.status, url, new Date(scope.now)),
    );
  });
};
