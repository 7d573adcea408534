import { runErrors, unreadBills } from '../billing/alerts';
import { credits } from '../payments/alerts';
import { deletionRequests } from '../privacy/deletion-requests';
import { readingsToReview } from '../readings/alerts';
import type { AlertSource } from './alert-source';

/** Most pressing first. */
export const ALERT_SOURCES: AlertSource[] = [
  runErrors,
  deletionRequests,
  readingsToReview,
  credits,
  unreadBills,
];
