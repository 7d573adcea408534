import { getRound } from '@core/api/round';
import { judgeReading, previewBill } from '@core/standing';
import assert from 'node:assert/strict';
import type { BookReading } from './tally/meter-book';
import type { House, World } from './world';

/** The balance that an officer's phone would show for this reading, from a round fetched just now. */
export async function previewedBalance(world: World, house: House, reading: BookReading): Promise<number> {
  const { items, tariffs, utility } = await world.village.officer.call(getRound);
  const entry = items.find(({ id }) => id === house.id);
  const tariff = tariffs.find(({ id }) => id === entry?.tariffId);
  assert(entry && tariff, `${house.name} is missing from the round`);
  const customer = { ...entry, tariff };
  const { usage } = judgeReading(customer, utility, {
    ...reading,
    takenAt: new Date(reading.takenAt).toISOString(),
    takenOn: world.dayOf(reading.takenAt),
    source: 'manual',
    ocrValue: null,
    ocrConfidence: null,
  });
  return previewBill(customer, utility, world.terms.today, { ...reading, usage }).standing.account.balance;
}
