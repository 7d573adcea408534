import type { FastifyInstance } from 'fastify';
import { checkBooks } from './checks';
import * as money from './steps/money';
import * as network from './steps/network';
import * as office from './steps/office';
import * as readings from './steps/readings';
import * as time from './steps/time';
import { World, type House, type Step } from './world';

/** Mistakes and rare events are far more common here than in a real village, so that they meet each other. */
const WEIGHTS: [Step, number][] = [
  [time.aFewDays, 36],
  [time.dueDateOrDayAfter, 8],
  [time.minutesBeforeTheRun, 4],
  [time.downtime, 1],
  [time.runNow, 3],
  [readings.readMeter, 28],
  [readings.readForLastMonth, 10],
  [readings.readWithNoSignal, 10],
  [readings.residentSendsPhoto, 12],
  [readings.review, 20],
  [readings.correct, 10],
  [money.payCash, 20],
  [money.payWithNoSignal, 12],
  [money.enterPaperReceipt, 8],
  [money.payByQris, 6],
  [money.twoCashiersAtOnce, 2],
  [money.reverse, 4],
  [money.refund, 14],
  [money.adjust, 4],
  [money.waivePenalty, 4],
  [office.connectHouse, 1],
  [office.replaceMeter, 3],
  [office.cutOffOrReconnect, 8],
  [office.changePrices, 3],
  [office.changeCategory, 2],
  [office.changeTerms, 1],
  [office.reprice, 4],
  [office.voidABill, 6],
  [network.deliverDelayed, 14],
  [network.repeatRequest, 5],
];
const STEPS = WEIGHTS.flatMap(([step, weight]) => Array.from({ length: weight }, () => step));
const FIRST_HOUSES = 3;
const DIARY_LINES = 60;

/** What lately happened to the whole village, and to the house that the failure names or that was in hand. */
function diaryFor({ diary, houses }: World, message: string): string[] {
  const house = houses.find(({ name }) => message.startsWith(name) || diary.at(-1)?.includes(name));
  const isTold = (line: string): boolean => !house || line.includes(house.name) || line.includes('village:');
  return diary.filter(isTold).slice(-DIARY_LINES);
}

/** Plays a village until that day, checking its books after every step. Gives the kinds of event that happened. */
export async function simulate(app: FastifyInstance, seed: number, until: string): Promise<Set<string>> {
  const world = await World.open(app, seed);
  let count = 0;
  async function play(step: Step, house?: House): Promise<void> {
    count++;
    const happened = world.diary.length;
    await step(world, house ?? world.dice.pick(world.houses));
    if (world.diary.length > happened) await checkBooks(world, world.touched);
    world.touched.clear();
  }

  try {
    while (world.houses.length < FIRST_HOUSES) await office.connectHouse(world);
    while (world.terms.today < until) await play(world.dice.pick(STEPS));

    // Last, a phone full of cash stays out of reach past the due date and the next run, and then all is synced.
    for (const house of world.houses) await play(money.payWithNoSignal, house);
    await play(() => time.passDays(world, 55));
    while (world.delayed.length > 0) await play(network.deliverDelayed);
    await checkBooks(world, world.houses);
  } catch (error) {
    const { message } = error as Error;
    const replay = `Replay it with SIMULATION_SEEDS=${seed} npx vitest run server/src/simulation`;
    const lines = [`Seed ${seed}, step ${count}: ${message}`, replay];
    throw new Error([...lines, ...diaryFor(world, message)].join('\n'), { cause: error });
  }
  return world.seen;
}
