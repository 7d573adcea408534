import { z } from 'zod';
import { REVIEW_REASONS } from '../meter/review';
import { Customer } from './customers';
import { endpoint } from './endpoint';
import { id, instant, meterValue, note, pageOf, paging, period } from './fields';

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;

/** The corners of the counter window, as fractions of the photo's width and height. */
export const OcrWindow = z.array(z.object({ x: z.number(), y: z.number() }));
export type OcrWindow = z.infer<typeof OcrWindow>;

export const Photo = z.object({
  photoKey: z.string(),
  ocrValue: z.int().nullable(),
  ocrConfidence: z.number().nullable(),
  ocrWindow: OcrWindow.nullable(),
  width: z.int(),
  height: z.int(),
});
export type Photo = z.infer<typeof Photo>;

export const ReadingState = z.enum(['pending_review', 'confirmed', 'rejected']);

export const Reading = z.object({
  id: z.string(),
  customerId: z.string(),
  period: z.string(),
  value: z.int(),
  previousValue: z.int(),
  /** The part of the usage that a replaced meter counted. */
  carriedM3: z.int(),
  usageM3: z.int(),
  rollover: z.boolean(),
  photoKey: z.string().nullable(),
  source: z.enum(['officer', 'whatsapp', 'manual']),
  ocrValue: z.int().nullable(),
  ocrConfidence: z.number().nullable(),
  state: ReadingState,
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
  note: z.string(),
  takenBy: z.string().nullable(),
  takenAt: z.string(),
  reviewedBy: z.string().nullable(),
  reviewedAt: z.string().nullable(),
});
export type Reading = z.infer<typeof Reading>;

/** A reading just saved or changed, with the bill that it made, if any, and the balance that leaves. */
export const SavedReading = Reading.extend({ billId: z.string().nullable(), balance: z.int() });
export type SavedReading = z.infer<typeof SavedReading>;

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/media',
  access: 'staff',
  summary: 'Store a meter photo and read its digits',
  upload: z.object({ customerId: id.optional() }),
  response: Photo,
  status: 201,
});

export const getPhoto = endpoint({
  method: 'GET',
  path: '/media/:photoKey',
  access: 'staff',
  summary: 'A stored photo',
  produces: 'image/jpeg',
});

export const createReading = endpoint({
  method: 'POST',
  path: '/readings',
  access: 'staff',
  summary: 'Save a reading. Unless it needs review, its bill is issued and sent',
  body: z.object({
    id,
    customerId: id,
    value: meterValue,
    source: z.enum(['officer', 'manual']),
    takenAt: instant,
    /** Only to choose the month before the one it was taken in. */
    period: period.optional(),
    photoKey: id.nullish(),
    note: note.nullish(),
    /** Managers only. */
    rollover: z.boolean().optional(),
    /** Sends a value below the previous one to the manager, instead of having it refused. */
    askManager: z.boolean().optional(),
    /** For a manager who sends what an officer left in a phone's queue. */
    onBehalfOf: id.optional(),
  }),
  response: SavedReading,
  status: 201,
});

export const listReadings = endpoint({
  method: 'GET',
  path: '/readings',
  access: 'staff',
  summary: 'List readings, newest month first',
  query: paging.extend({
    customerId: id.optional(),
    period: period.optional(),
    state: ReadingState.optional(),
  }),
  response: pageOf(Reading),
});

export const getReading = endpoint({
  method: 'GET',
  path: '/readings/:id',
  access: 'staff',
  summary: 'One reading, with what a review needs',
  response: SavedReading.extend({
    customer: Customer,
    photo: Photo.nullable(),
    recentUsage: z.array(z.object({ period: z.string(), usageM3: z.int() })),
  }),
});

/** Has a preview. */
export const confirmReading = endpoint({
  method: 'POST',
  path: '/readings/:id/confirm',
  access: 'staff',
  summary:
    'Confirm a pending reading. An officer can if low confidence is its only fault, by typing the value',
  body: z.object({ value: meterValue.optional(), rollover: z.boolean().optional() }),
  response: SavedReading,
});

export const rejectReading = endpoint({
  method: 'POST',
  path: '/readings/:id/reject',
  access: 'manager',
  summary: 'Reject a pending reading',
  response: SavedReading,
});

/** Has a preview. */
export const correctReading = endpoint({
  method: 'PATCH',
  path: '/readings/:id',
  access: 'manager',
  summary: 'Correct the latest confirmed reading. Its bill is recomputed and sent again',
  body: z.object({ value: meterValue, rollover: z.boolean().optional(), note: note.optional() }),
  response: SavedReading,
});
