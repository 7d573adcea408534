import type { Alert } from '@core/api/dashboard';
import type { Href } from 'expo-router';

/** The screen where an alert can be put right. */
export function alertTarget({ kind, period, readingId, billId, customerId }: Alert): Href {
  if (kind === 'run_error') return period ? `/runs/${period}` : '/runs';
  if (kind === 'sending_paused') return '/settings/whatsapp';
  if (kind === 'payment_mismatch') return '/settings/qris';
  if (kind === 'deletion_request') return '/settings/deletion-requests';
  if (kind === 'reading_review' && readingId) return `/readings/${readingId}`;
  if (billId) return `/bills/${billId}`;
  if (customerId) return `/customers/${customerId}`;
  return '/inbox';
}
