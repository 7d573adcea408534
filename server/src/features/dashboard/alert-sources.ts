import { runErrors, unreadBills } from '../billing/alerts';
import { failedSends, pausedSending } from '../messages/alerts';
import { paymentMismatches } from '../qris/mismatches';
import { credits } from '../payments/alerts';
import { deletionRequests } from '../privacy/deletion-requests';
import { readingsToReview } from '../readings/alerts';
import type { AlertSource } from './alert-source';

/** Most pressing first. */
export const ALERT_SOURCES: AlertSource[] = [
  runErrors,
  paymentMismatches,
  pausedSending,
  deletionRequests,
  readingsToReview,
  failedSends,
  credits,
  unreadBills,
];
