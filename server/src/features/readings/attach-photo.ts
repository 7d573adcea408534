import { Refusal } from '@core/refusal';
import type { Tx } from '../../scope';
import { findPhoto } from '../media/records';
import type { ReadingRow } from './records';

type PhotoEvidence = Pick<ReadingRow, 'photoKey' | 'ocrValue' | 'ocrConfidence'>;

/** Makes a photo the customer's, and gives what the server itself read in it. A client's word is never taken. */
export async function attachPhoto(
  tx: Tx,
  customerId: string,
  photoKey: string | null,
): Promise<PhotoEvidence> {
  if (photoKey === null) return { photoKey, ocrValue: null, ocrConfidence: null };
  const photo = await findPhoto(tx, photoKey);
  if (!photo) throw new Refusal('photo_missing', { field: 'photoKey' });
  if (photo.customerId === customerId)
    return { photoKey, ocrValue: photo.ocrValue, ocrConfidence: photo.ocrConfidence };

  // One photo belongs to one customer, so that erasing either of two never takes or leaves the other's.
  const inUse = await tx.db
    .selectFrom('readings')
    .select('id')
    .where('customerId', '=', photo.customerId)
    .where('photoKey', '=', photoKey)
    .where('state', '!=', 'rejected')
    .executeTakeFirst();
  if (inUse) throw new Refusal('photo_missing', { field: 'photoKey' });
  await tx.db
    .updateTable('readings')
    .set({ photoKey: null })
    .where('customerId', '=', photo.customerId)
    .where('photoKey', '=', photoKey)
    .execute();
  await tx.db.updateTable('photos').set({ customerId }).where('id', '=', photoKey).execute();
  return { photoKey, ocrValue: photo.ocrValue, ocrConfidence: photo.ocrConfidence };
}
