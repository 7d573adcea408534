import type { RoundCustomer } from '@core/api/round';
import { walkingKeyOf } from '@core/customer-text';

import { likelyTenders } from '@/lib/cash-change';
import { zoomOnto } from '@/lib/zoom-focus';

import { inWalkingOrder, livesAt, nextAfter, roundPeriods } from './tasks';

const ADDRESSES = ['RT 10 (Barat)', 'RT 01 No. 10', 'rt 1 no. 2', 'RT 001 No. 3'];
const doors = ADDRESSES.map(
  (address) =>
    ({
      id: address,
      address,
      walkingKey: walkingKeyOf({ address, customerNo: '1', name: '', meterNo: '' }),
    }) as RoundCustomer,
);
const addressesOf = (customers: RoundCustomer[]) => customers.map(({ address }) => address);

test.each([
  ['rt 1', ['RT 01 No. 10', 'rt 1 no. 2', 'RT 001 No. 3']],
  ['RT  010', ['RT 10 (Barat)']],
  ['(bar', ['RT 10 (Barat)']],
  ['.*', []],
  [' ', ADDRESSES],
])('the address filter "%s"', (filter, found) => {
  expect(addressesOf(doors.filter(livesAt(filter)))).toEqual(found);
});

test('the next door is the one after, and after the last the first that was passed by', () => {
  const customers = new Map(doors.map((door) => [door.id, door]));
  const route = ['rt 1 no. 2', 'RT 001 No. 3', 'RT 01 No. 10', 'RT 10 (Barat)'];
  const next = (from: number, unread: number[]) =>
    nextAfter(customers, route[from]!, ({ id }) => unread.includes(route.indexOf(id)))?.id;
  expect(addressesOf(inWalkingOrder(customers))).toEqual(route);
  expect([next(0, [1, 2, 3]), next(1, [0, 3]), next(3, [0, 2]), next(0, [0])]).toEqual([
    route[1],
    route[3],
    route[0],
    undefined,
  ]);
});

test('last month is offered until the 10th', () => {
  expect([roundPeriods('2027-01-10'), roundPeriods('2027-01-11')]).toEqual([
    ['2026-12', '2027-01'],
    ['2027-01'],
  ]);
});

test('the usual sums handed over are above the amount', () => {
  expect([40_000, 100_000, 130_000].map(likelyTenders)).toEqual([[50_000, 100_000], [], [150_000, 200_000]]);
});

test('the zoom opens with the digits in the middle', () => {
  const ocrWindow = [
    { x: 0.5, y: 0.2 },
    { x: 0.7, y: 0.3 },
  ];
  const focus = zoomOnto({ ocrWindow, width: 1000, height: 1000 }, { width: 400, height: 200 }, 5);
  expect(focus).toEqual({ scale: 5, x: expect.closeTo(-100), y: expect.closeTo(250) });
});
