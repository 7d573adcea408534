import { Refusal } from '@core/refusal';
import i18next from 'i18next';

import { ApiError } from '@/services/api-error';
import { StorageError } from '@/services/storage-error';

/** An error code in the user's language. `details` fills in the wording's placeholders. */
export function codeText(code: string, details: Record<string, unknown> = {}): string {
  return i18next.t(`errors.${code}`, { defaultValue: i18next.t('errors.unexpected'), replace: details });
}

/** Words whatever was thrown: the server's refusal, the same rule's refusal on the phone, or anything else. */
export function errorText(error: unknown): string {
  const known = error instanceof ApiError || error instanceof Refusal || error instanceof StorageError;
  return known ? codeText(error.code, error.details) : codeText('unexpected');
}
