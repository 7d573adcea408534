import { z } from 'zod';
import { MAX_RUPIAH } from '../money';
import { isTimezone } from '../period';
import { toE164 } from '../phone';

export const id = z.guid();
/** ISO 8601 with a zone, with or without seconds. */
export const instant = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: -1 }),
]);
export const day = z.iso.date();
export const period = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);
export const timezone = z.string().max(64).refine(isTimezone, 'not_timezone');
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email('not_email'));

export const rupiah = z.int().min(0).max(MAX_RUPIAH);
export const positiveRupiah = z.int().min(1, 'not_positive').max(MAX_RUPIAH);
export const signedRupiah = z.int().min(-MAX_RUPIAH).max(MAX_RUPIAH);

export const meterValue = z.int().min(0).max(1_000_000_000);
export const meterDigits = z.int().min(3).max(8);

/** Free text that may be empty. PostgreSQL cannot store a NUL, so no database gets one. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !value.includes('\0'), 'invalid');
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1);
}

export const note = text(500);
export const reason = requiredText(500);

/** Any usual spelling in, E.164 out. Empty stays empty. */
export const phoneNumber = z
  .string()
  .max(40)
  .nullable()
  .transform((value, context) => {
    const number = value?.trim() ? toE164(value) : '';
    if (number === null) context.addIssue({ code: 'custom', message: 'not_phone' });
    return number ?? '';
  });

export const paging = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
});
export type Paging = z.output<typeof paging>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
