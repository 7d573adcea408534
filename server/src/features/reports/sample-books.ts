import type { Customer } from '@core/api/customers';
import { adjustBalance, refundCredit, reverseCash, takeCash } from '@core/api/payments';
import { randomUUID } from 'node:crypto';
import type { Village } from '../../testing/village';

/**
 * Three months of a sample village, for tests. It starts on 25 January 2027 with no late penalty, and
 * ends on 26 March. With the household tariff 15 m³ is 40,000, 10 m³ is 25,000 and "not read" is 5,000.
 *
 * | Day    | Ani (owes 30,000) | Budi                    | Citra                      |
 * | ------ | ----------------- | ----------------------- | -------------------------- |
 * | 25 Jan | billed 40,000     | billed 25,000           | billed 40,000, pays 40,000 |
 * | 25 Feb | billed 40,000     | billed 25,000           |                            |
 * | 1 Mar  |                   | pays 10,000, at 00:30   | billed 5,000 for February  |
 * | 25 Mar | billed 40,000     | pays 15,000, mistakenly | pays 12,000 to the manager |
 * | 26 Mar | 4,000 forgiven    | the 15,000 is reversed  | 7,000 refunded             |
 */
export async function keepSampleBooks(village: Village): Promise<Record<'ani' | 'budi' | 'citra', Customer>> {
  const { manager } = village;
  const ani = await village.addCustomer({ name: 'Contoh Ani', openingBalance: 30_000 });
  const budi = await village.addCustomer({ name: '=Contoh Budi' });
  const citra = await village.addCustomer({ name: 'Contoh Citra' });
  await village.read(ani.id, 135);
  await village.read(budi.id, 130);
  await village.read(citra.id, 135);
  await village.pay(citra.id, 40_000);

  await village.setClock('2027-02-25');
  await village.read(ani.id, 150);
  await village.read(budi.id, 140);

  await village.setClock('2027-03-01T00:30:00+07:00');
  await village.pay(budi.id, 10_000);

  await village.setClock('2027-03-25');
  await village.read(ani.id, 165);
  const mistake = await village.pay(budi.id, 15_000);
  await manager.call(takeCash, { body: await village.cashBody(citra.id, 12_000, { queued: true }) });

  await village.setClock('2027-03-26');
  const entry = (reason: string): { id: string; reason: string } => ({ id: randomUUID(), reason });
  await manager.call(adjustBalance, {
    params: { id: ani.id },
    body: { ...entry('Pipa bocor'), amount: -4000 },
  });
  await manager.call(reverseCash, { params: { id: mistake.id }, body: entry('Salah orang') });
  await manager.call(refundCredit, {
    params: { id: citra.id },
    body: { ...entry('Kembalian'), amount: 7000 },
  });
  return { ani, budi, citra };
}
