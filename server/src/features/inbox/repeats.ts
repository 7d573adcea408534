import { instantOf, dayOf, periodOf } from '@core/period';
import sharp from 'sharp';
import type { Row } from '../../db/tables';
import type { Scope, View } from '../../scope';
import type { Services } from '../../services';

const THUMBNAIL_SIDE = 32;
/** The mean difference in grey, of 255. Recompressing a photo stays well below it; taking it again does not. */
const SAME_PICTURE_DIFFERENCE = 2;
const PHOTOS_COMPARED = 3;

function monthStartOf({ utility }: View, instant: string): string {
  return instantOf(`${periodOf(dayOf(instant, utility.timezone))}-01`, utility.timezone).toISOString();
}

function thumbnailOf(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'fill' }).greyscale().raw().toBuffer();
}

/** Whether this picture was seen in an earlier month. WhatsApp may have recompressed it since. */
export async function isFromEarlierMonth(
  { photos }: Services,
  scope: Scope,
  photo: Row<'photos'>,
  receivedAt: string,
): Promise<boolean> {
  const earlier = scope.db
    .selectFrom('photos')
    .select('id')
    .where('createdAt', '<', monthStartOf(scope, receivedAt));
  if (await earlier.where('sha256', '=', photo.sha256).executeTakeFirst()) return true;

  const sameDigits = await earlier
    .where((eb) => eb.and({ customerId: photo.customerId, ocrValue: photo.ocrValue }))
    .orderBy('createdAt', 'desc')
    .limit(PHOTOS_COMPARED)
    .execute();
  if (sameDigits.length === 0) return false;
  const [own, ...others] = await Promise.all(
    [photo, ...sameDigits].map(async ({ id }) => thumbnailOf(await photos.read(scope.utility.id, id))),
  );
  return others.some((other) => {
    const difference = other.reduce((total, grey, index) => total + Math.abs(grey - (own?.[index] ?? 0)), 0);
    return difference / other.length < SAME_PICTURE_DIFFERENCE;
  });
}

/** Whether this very photo has made a reading this month already, as when a resident taps send twice. */
export async function isSecondCopy(view: View, photo: Row<'photos'>, receivedAt: string): Promise<boolean> {
  const first = await view.db
    .selectFrom('readings')
    .innerJoin('photos', 'photos.id', 'readings.photoKey')
    .select('readings.id')
    .where('readings.customerId', '=', photo.customerId)
    .where('state', '<>', 'rejected')
    .where('takenAt', '>=', monthStartOf(view, receivedAt))
    .where('sha256', '=', photo.sha256)
    .where('photos.ocrValue', '=', photo.ocrValue)
    .executeTakeFirst();
  return first !== undefined;
}
