import { getSlips } from '@core/api/messages';
import { Refusal } from '@core/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { toBuffer } from 'qrcode';
import { v7 as newId } from 'uuid';
import { countOf } from '../../db/count';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import type { Services } from '../../services';
import { addRawRoutes, idParam, PUBLIC_ROUTE } from '../channels/raw-routes';
import { HOUR_MS, shifted } from '../channels/time';
import { issueQr } from '../qris/create-qr';
import { findResident, newestPapers, stampOf, type Resident } from './account';
import { billPage, WRONG_LINK_PAGE } from './bill-page';
import { demoPhonePage } from './demo-phone';
import { sendPage } from './html';
import { slipsOf } from './slips';

/** A live QR is shown again and not made anew, so only failed payments and changed balances count toward this. */
const QRS_PER_HOUR = 10;
const NO_QR = 'QR belum bisa dibuat. Coba lagi sebentar lagi, atau bayar tunai kepada petugas.';

/** Says whether the resident now has a QR, or needs none. */
async function provideQr(services: Services, { scope, customer, qr }: Resident): Promise<boolean> {
  if (qr || customer.balance <= 0) return true;
  const recent = scope.db
    .selectFrom('payments')
    .where('customerId', '=', customer.id)
    .where('method', '<>', 'cash')
    .where((eb) => eb.between('createdAt', shifted(scope.now, -HOUR_MS), scope.now));
  if ((await countOf(recent)) >= QRS_PER_HOUR) return false;
  try {
    await issueQr(services, scope, { id: newId(), customerId: customer.id });
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

export const residentPage: Feature = (api, services) => {
  const residentOf = (request: FastifyRequest): Promise<Resident | null> =>
    findResident(services, idParam(request, 'token'));
  const wrongLink = (reply: FastifyReply): FastifyReply => sendPage(reply.status(404), WRONG_LINK_PAGE);

  api.add(getSlips, ({ scope, query }) => slipsOf(scope, query.period));

  addRawRoutes(api, (app) => {
    app.get('/p/*', PUBLIC_ROUTE, (_request, reply) => wrongLink(reply));

    app.get<{ Querystring: { gagal?: string } }>('/p/:token', PUBLIC_ROUTE, async (request, reply) => {
      const resident = await residentOf(request);
      if (!resident) return wrongLink(reply);
      const trouble = request.query.gagal && !resident.qr ? NO_QR : null;
      return sendPage(reply, billPage(resident, await newestPapers(resident), trouble));
    });

    app.get('/p/:token/stamp', PUBLIC_ROUTE, async (request) => stampOf(found(await residentOf(request))));

    // Only this asks the provider for anything, so a chat app that previews the link makes no QR.
    const limited = { ...PUBLIC_ROUTE.config, rateLimit: { max: 60, timeWindow: '1 minute' } };
    app.post(
      '/p/:token/qr',
      { ...PUBLIC_ROUTE, config: limited, bodyLimit: 1024 },
      async (request, reply) => {
        const resident = await residentOf(request);
        if (!resident) return wrongLink(reply);
        const isProvided = await provideQr(services, resident);
        return reply.redirect(`/p/${resident.customer.payToken}${isProvided ? '' : '?gagal=1'}`, 303);
      },
    );

    app.get('/p/:token/qr/:paymentId', PUBLIC_ROUTE, async (request, reply) => {
      const qr = (await residentOf(request))?.qr;
      if (qr?.paymentId !== idParam(request, 'paymentId')) return wrongLink(reply);
      return reply.type('image/png').send(await toBuffer(qr.qrString, { scale: 10, margin: 4 }));
    });

    if (!services.standIns) return;
    app.get<{ Querystring: { nomor?: string | string[] } }>(
      '/demo/phone',
      PUBLIC_ROUTE,
      async (request, reply) =>
        sendPage(reply, await demoPhonePage(services, String(request.query.nomor ?? ''))),
    );
  });
};
