import type { OutputOf } from '@core/api/endpoint';
import type { correctReading, SavedReading } from '@core/api/readings';
import { usageOf } from '@core/meter/usage';
import { Refusal } from '@core/refusal';
import type { Tx } from '../../scope';
import { correctable, loadBooks, meterBeforeLatest } from '../ledger/books';
import { findUnerasedCustomer } from '../ledger/standings';
import { findReading, findSavedReading, sightingOf } from './records';
import { saveReading } from './save-reading';

export async function correctConfirmed(
  tx: Tx,
  id: string,
  correction: OutputOf<typeof correctReading, 'body'>,
): Promise<SavedReading> {
  const reading = await findReading(tx, id);
  const customer = await findUnerasedCustomer(tx, reading.customerId);
  const books = await loadBooks(tx, customer.id);
  const open = correctable(books);
  const { value, rollover = reading.rollover === 1, note = reading.note } = correction;

  // A repeat changes and sends nothing. Its first try may itself have left the bill paid.
  const wasJustMade = reading.reviewedBy === tx.user?.id && reading.state === 'confirmed';
  const isSame = value === reading.value && note === reading.note && open?.bill.basis !== 'held_photo';
  if (isSame && (open?.reading.id === id || wasJustMade)) return findSavedReading(tx, id);
  if (open?.reading.id !== id) throw new Refusal('reading_locked');

  const sighting = { ...sightingOf(reading, tx.utility.timezone), value, rollover, meterId: reading.meterId };
  const usage = usageOf(meterBeforeLatest(customer.initialReading, books), customer.meterDigits, sighting);
  const corrected = { ...reading, value, note, reviewedBy: tx.user?.id ?? null, reviewedAt: tx.now };
  return saveReading(tx, customer, corrected, { usage, reviewReasons: [] });
}
