import type { Photo } from '@core/api/readings';
import { currentValue } from '@core/meter/meter';
import { createHash, randomUUID } from 'node:crypto';
import type { MeterResult } from '../../ocr/meter-reader';
import type { Scope } from '../../scope';
import type { Services } from '../../services';
import { findUnerasedCustomer, type StandingCustomer } from '../ledger/standings';
import { preparePhoto } from './prepare-photo';
import { toPhoto } from './records';

const DOUBTED_CONFIDENCE = 0.5;

/** What is known of the meter can make a result less sure. It never changes the digits. */
function confidenceOf(result: MeterResult, customer: StandingCustomer | null): number {
  if (!customer || result.blackWheels === 0) return result.confidence;
  const isPossible =
    result.value >= currentValue(customer.standing.meter) && result.value < 10 ** customer.meterDigits;
  return isPossible ? result.confidence : Math.min(result.confidence, DOUBTED_CONFIDENCE);
}

/** Checks, shrinks, reads and stores a photo. If nothing can be read, it is stored all the same. */
export async function storePhoto(
  { ocr, photos }: Services,
  scope: Scope,
  source: string | Buffer,
  customerId?: string,
): Promise<Photo> {
  const { jpeg, width, height } = await preparePhoto(source);
  const result = await ocr.read(jpeg);
  return scope.write(async (tx) => {
    const customer = customerId ? await findUnerasedCustomer(tx, customerId) : null;
    const row = {
      id: randomUUID(),
      customerId: customerId ?? null,
      sha256: createHash('sha256').update(jpeg).digest('hex'),
      width,
      height,
      ocrValue: result?.value ?? null,
      ocrConfidence: result && confidenceOf(result, customer),
      ocrWindow: result?.window.length ? JSON.stringify(result.window) : null,
      createdAt: tx.now,
    };
    await tx.db.insertInto('photos').values(row).execute();
    // Under the utility's lock, so that an erasure cannot pass between the row and its file.
    await photos.save(tx.utility.id, row.id, jpeg);
    return toPhoto(row);
  });
}
