import {
  getBillMessage,
  getOutbox,
  listSentMessages,
  resendBill,
  retryFailedSends,
} from '@core/api/messages';
import { toE164 } from '@core/phone';
import type { Feature } from '../../http/api';
import { slicePage } from '../../http/paging';
import { siteOf } from '../channels/site';
import { SEND_JOB } from './enqueue';
import { billMessage, outboxOf, resend, retryFailed } from './resend';
import { sendDueMessages } from './sender';

export const messages: Feature = (api, services) => {
  const { jobs, standIns } = services;
  const site = siteOf(api, services);

  jobs.add({ name: SEND_JOB, everyMs: 15_000, run: (stopping) => sendDueMessages(services, site, stopping) });

  api.add(getBillMessage, ({ scope, params }) => billMessage(scope, site(), params.id));
  api.add(resendBill, ({ scope, params }) => scope.write((tx) => resend(tx, params.id)));
  api.add(getOutbox, ({ scope, query }) => outboxOf(scope, query.period));
  api.add(retryFailedSends, async ({ scope, body }) => ({
    queued: await scope.write((tx) => retryFailed(tx, body.period)),
  }));

  if (!standIns) return;

  api.add(listSentMessages, async ({ query }) => {
    await jobs.drain(SEND_JOB);
    const wanted = query.to && (toE164(query.to) ?? query.to);
    const sent = standIns.whatsapp.sent.filter(({ to }) => !wanted || to === wanted);
    return slicePage(
      sent.map(({ to, text }) => ({ to, text })),
      query,
    );
  });
};
