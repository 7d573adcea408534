import { updateUtility } from '@core/api/accounts';
import { repriceBills, voidBill } from '@core/api/bills';
import { addInstallationEvent, updateCustomer } from '@core/api/customers';
import { updateTariff } from '@core/api/tariffs';
import { randomUUID } from 'node:crypto';
import { monthOf, plusMonths } from '../calendar';
import { AccountBook } from '../tally/account-book';
import { CustomerBook } from '../tally/customer-book';
import { MeterBook } from '../tally/meter-book';
import type { Step, World } from '../world';
import { passDays } from './time';

const MOST_HOUSES = 6;

/** Some meters have three wheels and start high, so that they roll over. */
export async function connectHouse(world: World): Promise<void> {
  if (world.houses.length === MOST_HOUSES) return;
  const { dice, terms } = world;
  const digits = dice.pick([3, 3, 5]);
  const dial = dice.pick([0, 120, 930, 980]);
  const openingBalance = dice.pick([0, 0, 60_000, -15_000]);
  const tariff = dice.pick(world.tariffs);
  const fields = { initialReading: dial, meterDigits: digits, openingBalance, tariffId: tariff.id };
  const { id, name, whatsapp } = await world.village.addCustomer(fields);
  const book = new CustomerBook(new AccountBook(openingBalance), new MeterBook(dial, digits), terms, tariff);
  const house = { id, name, whatsapp, book, dial, digits, m3PerMonth: dice.between(8, 35) };
  world.houses.push(house);
  world.note(house, 'new customer', fields);
}

/** A replacement has a day but no hour, so it is the first thing that happens on its day. */
export const replaceMeter: Step = async (world, house) => {
  await passDays(world, 1);
  const { dice, village, terms } = world;
  const final = dice.chance(75) ? house.dial : undefined;
  const fitted = { dial: dice.pick([0, 0, 3, 250]), digits: dice.pick([3, 5]) };
  const outcome = (final ?? Infinity) < house.book.meter.lastValue ? 'final_below_last' : 'ok';
  if (outcome === 'ok') {
    house.book.meter.replace(world.instant, fitted.dial, fitted.digits, final);
    Object.assign(house, fitted);
  }
  await world.expect(house, ['replacement', outcome], village.manager, addInstallationEvent, {
    params: { id: house.id },
    body: {
      id: randomUUID(),
      type: 'meter_replace',
      date: terms.today,
      meterStartReading: fitted.dial,
      meterDigits: fitted.digits,
      oldMeterFinalReading: final,
    },
  });
};

export const cutOffOrReconnect: Step = async (world, house) => {
  const { today } = world.terms;
  const { book } = house;
  if (book.activeSince && world.dice.chance(75)) return;
  const type = book.activeSince ? 'disconnect' : 'reconnect';
  book.activeSince = book.activeSince ? null : monthOf(today);
  await world.expect(house, [type, 'ok'], world.village.manager, addInstallationEvent, {
    params: { id: house.id },
    body: { id: randomUUID(), type, date: today },
  });
};

export const changePrices: Step = async (world) => {
  const { dice } = world;
  const tariff = dice.pick(world.tariffs);
  const limits = [...[5, 10, 20, 30].filter(() => dice.chance(50)), null];
  tariff.prices = {
    adminFee: dice.pick([0, 5000, 5000, 12_500]),
    blocks: limits.map((upToM3) => ({ upToM3, pricePerM3: dice.pick([0, 1500, 2001, 3000, 4750]) })),
  };
  await world.expect(null, ['new prices', 'ok'], world.village.manager, updateTariff, {
    params: { id: tariff.id },
    body: tariff.prices,
  });
};

export const changeCategory: Step = (world, house) => {
  house.book.tariff = world.dice.pick(world.tariffs);
  return world.expect(house, ['new category', 'ok'], world.village.manager, updateCustomer, {
    params: { id: house.id },
    body: { tariffId: house.book.tariff.id },
  });
};

export const changeTerms: Step = (world) => {
  const body = { latePenalty: world.dice.pick([0, 2500, 5000, 5000]), dueDay: world.dice.between(1, 28) };
  Object.assign(world.terms, body);
  return world.expect(null, ['new terms', 'ok'], world.village.manager, updateUtility, { body });
};

export const reprice: Step = (world) => {
  const period = plusMonths(monthOf(world.terms.today), -world.dice.between(0, 2));
  for (const house of world.houses) {
    const { account, tariff } = house.book;
    const bill = house.book.billFor(period);
    if (bill && !account.isPaid(bill)) account.amend(world.terms, bill, { prices: tariff.prices });
    world.touched.add(house);
  }
  return world.expect(null, ['repricing', 'ok'], world.village.manager, repriceBills, { body: { period } });
};

export const voidABill: Step = async (world, house) => {
  const bill = world.dice.any(house.book.account.standingBills.slice(-2));
  if (!bill) return;
  const outcome = bill.basis === 'not_read' ? 'ok' : 'not_voidable';
  if (outcome === 'ok') house.book.account.amend(world.terms, bill, { isVoid: true });
  await world.expect(house, ['void', outcome], world.village.manager, voidBill, {
    params: { id: await world.billId(house, bill.period) },
    body: { reason: bill.period },
  });
};
