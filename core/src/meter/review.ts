import { sum } from '../money';
import { addMonths, type Period } from '../period';
import { AVERAGED_MONTHS, type Meter } from './meter';

/** At this confidence or more, what the server read needs no one's eyes. */
export const SURE_CONFIDENCE = 0.85;
const TIMES_AVERAGE = 3;
const FIRST_USAGE_LIMIT_M3 = 100;

/** Why a reading waits for a person. `held` waits for next month's run instead. */
export const REVIEW_REASONS = [
  'low_confidence',
  'high_usage',
  'photo_disagrees',
  'below_previous',
  'repeated_photo',
  'held',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

export type ReadingSource = 'officer' | 'whatsapp' | 'manual';

export interface Evidence {
  value: number;
  source: ReadingSource;
  ocrValue: number | null;
  ocrConfidence: number | null;
}

/** Months that were not read are left out of the average: they are not zeros. */
export function isUnusuallyHigh(meter: Meter, period: Period, usageM3: number): boolean {
  const since = addMonths(period, -AVERAGED_MONTHS);
  const history = meter.recent.filter((month) => month.period >= since && month.period < period);
  if (history.length === 0) return usageM3 > FIRST_USAGE_LIMIT_M3;
  return usageM3 * history.length > TIMES_AVERAGE * sum(history, (month) => month.usageM3);
}

/** What the photo gives reason to doubt. Someone who typed the value unaided is doubted only by a sure photo. */
export function photoDoubts({ value, source, ocrValue, ocrConfidence }: Evidence): ReviewReason[] {
  if (ocrConfidence === null) return [];
  const isSure = ocrConfidence >= SURE_CONFIDENCE;
  if (source === 'manual') return isSure && ocrValue !== value ? ['photo_disagrees'] : [];
  return isSure ? [] : ['low_confidence'];
}
