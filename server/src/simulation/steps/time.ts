import { startRun } from '@core/api/runs';
import { DAY_MS, localInstant, monthOf, plusDays, plusMonths } from '../calendar';
import type { Step, World } from '../world';

const RUN_MINUTE = 5;
/** The first and last hours of a day are where a wrong time zone shows. */
const MINUTES = [10, 390, 600, 900, 1400];

function tallyRun(world: World, period: string): void {
  if (period <= world.ranThrough) return;
  world.ranThrough = period;
  for (const house of world.houses) {
    house.book.billThrough(period);
    world.touched.add(house);
  }
}

async function goTo(world: World, event: string, day: string, minute: number): Promise<void> {
  const instant = localInstant(day, minute, world.zone);
  const months = (instant - world.instant) / DAY_MS / 30;
  for (const house of world.houses.filter(({ book }) => book.activeSince)) {
    const m3 = Math.round((house.m3PerMonth * months * world.dice.between(50, 150)) / 100);
    house.dial = (house.dial + m3) % 10 ** house.digits;
  }
  world.instant = instant;
  world.terms.today = day;
  world.note(null, event, { minute });
  tallyRun(world, plusMonths(monthOf(day), day.endsWith('-01') && minute < RUN_MINUTE ? -2 : -1));
  await world.village.setClock(new Date(instant).toISOString());
}

export function passDays(world: World, days: number, event = 'days pass'): Promise<void> {
  return goTo(world, event, plusDays(world.terms.today, days), world.dice.pick(MINUTES));
}

export const aFewDays: Step = (world) => passDays(world, world.dice.between(1, 7));

/** The server is off over one or more 1sts. */
export const downtime: Step = (world) => passDays(world, world.dice.between(31, 70), 'downtime');

/** The new month has begun, and the old one's run has not. */
export const minutesBeforeTheRun: Step = async (world) => {
  const { today } = world.terms;
  if (today.slice(8) < '20') return;
  await goTo(world, 'before the run', `${plusMonths(monthOf(today), 1)}-01`, 0);
};

export const dueDateOrDayAfter: Step = async (world, { book }) => {
  const { today } = world.terms;
  const bill = book.account.standingBills.find(
    ({ dueDate }) => dueDate > today && dueDate < plusDays(today, 12),
  );
  if (!bill) return;
  await goTo(world, 'due date', plusDays(bill.dueDate, world.dice.between(0, 1)), world.dice.pick(MINUTES));
};

export const runNow: Step = async (world) => {
  const period = plusMonths(monthOf(world.terms.today), -1);
  if (!world.houses.some(({ book }) => book.billFor(period))) return;
  tallyRun(world, period);
  await world.expect(null, ['run now', 'ok'], world.village.manager, startRun, { body: { period } });
};
