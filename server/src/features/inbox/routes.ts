import { acceptInboxItem, getInboxItem, listInbox, matchInboxItem, rejectInboxItem } from '@core/api/inbox';
import { sendAsResident } from '@core/api/messages';
import { MAX_PHOTO_BYTES } from '@core/api/readings';
import { toE164 } from '@core/phone';
import { Refusal } from '@core/refusal';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { InboundContent } from '../../gateways/whatsapp/webhook';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import { scopeOf } from '../../scope';
import { HOUR_MS } from '../channels/time';
import { INBOX_JOB, storeInbound } from './intake';
import { forgetOldNumbers, readInbox } from './read-inbox';
import { listItems } from './records';
import { acceptItem, describeItem, matchItem, rejectItem } from './review';
import { addWhatsappWebhook } from './webhook';

/** WhatsApp itself takes files of up to 100 MB, so the stand-in takes them too, to be politely refused. */
const STAND_IN_UPLOAD = { maxBytes: 5 * MAX_PHOTO_BYTES, refusal: 'too_large' } as const;

export const inbox: Feature = (api, services) => {
  const { jobs, standIns } = services;

  jobs.add({ name: INBOX_JOB, everyMs: 15_000, run: (stopping) => readInbox(services, stopping) });
  jobs.add({ name: 'forget-old-numbers', everyMs: 6 * HOUR_MS, run: () => forgetOldNumbers(services) });

  addWhatsappWebhook(api, services);
  api.add(listInbox, ({ scope, query }) => listItems(scope, query));
  api.add(getInboxItem, ({ scope, params }) => describeItem(scope, params.id));
  api.add(matchInboxItem, ({ scope, params, body }) =>
    scope.write((tx) => matchItem(tx, params.id, body.customerId)),
  );
  api.addWithPreview(acceptInboxItem, (tx, { params, body }) => acceptItem(tx, params.id, body.value));
  api.add(rejectInboxItem, ({ scope, params }) => scope.write((tx) => rejectItem(tx, params.id)));

  if (!standIns) return;

  api.add(
    sendAsResident,
    async ({ fields: { utilityId, from: typed, text }, file }) => {
      const scope = await scopeOf(services, utilityId);
      if (!scope || scope.utility.closedAt) throw new Refusal('not_found');
      const from = toE164(typed);
      if (!from) throw new Refusal('invalid', { field: 'from', problem: 'not_phone' });
      const bytes = file && (await readFile(file.path));
      let content: InboundContent = text === undefined ? { type: 'unsupported' } : { type: 'text', text };
      if (bytes?.length)
        content = { type: 'photo', mediaId: standIns.whatsapp.upload(bytes), caption: text ?? '' };

      const message = { id: randomUUID(), from, sentAt: new Date(scope.now), content };
      const [id] = await scope.write((tx) => storeInbound(tx, [message]));
      await jobs.drain(INBOX_JOB);
      return { id: found(id) };
    },
    { upload: STAND_IN_UPLOAD },
  );
};
