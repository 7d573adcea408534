import {
  confirmReading,
  correctReading,
  createReading,
  getReading,
  listReadings,
  rejectReading,
} from '@core/api/readings';
import type { Feature } from '../../http/api';
import { queryPage } from '../../http/paging';
import { toCustomer } from '../customers/records';
import { findCustomer } from '../ledger/standings';
import { findPhoto, toPhoto } from '../media/records';
import { correctConfirmed } from './correct-reading';
import { recordReading } from './record-reading';
import { findSavedReading, toReading } from './records';
import { confirmPending, rejectPending } from './review-reading';

export const readings: Feature = (api) => {
  api.add(createReading, ({ scope, body }) => scope.write((tx) => recordReading(tx, body)));
  api.addWithPreview(confirmReading, (tx, { params, body }) => confirmPending(tx, params.id, body));
  api.add(rejectReading, ({ scope, params }) => scope.write((tx) => rejectPending(tx, params.id)));
  api.addWithPreview(correctReading, (tx, { params, body }) => correctConfirmed(tx, params.id, body));

  api.add(listReadings, ({ scope, query }) => {
    const { customerId, period, state } = query;
    const matching = scope.db
      .selectFrom('readings')
      .selectAll()
      .where((eb) => eb.and({ customerId, period, state }));
    return queryPage(
      matching.orderBy('period', 'desc').orderBy('takenAt', 'desc').orderBy('id'),
      query,
      toReading,
    );
  });

  api.add(getReading, async ({ scope, params }) => {
    const reading = await findSavedReading(scope, params.id);
    const customer = await findCustomer(scope, reading.customerId);
    const photo = reading.photoKey ? await findPhoto(scope, reading.photoKey) : undefined;
    return {
      ...reading,
      customer: toCustomer(customer),
      photo: photo ? toPhoto(photo) : null,
      recentUsage: customer.standing.meter.recent,
    };
  });
};
