import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceLines, priceUsage } from './tariff';

const blocks = (...pairs) => pairs.map(([upToM3, pricePerM3]) => ({ upToM3, pricePerM3 }));

test.each([
  ['the household example', blocks([10, 2000], [null, 3000]), 5000, 15, 40_000],
  ['Tirto Manunggal, household', blocks([10, 100], [20, 200], [30, 300], [null, 400]), 4500, 52, 19_300],
  ['Tirto Manunggal, social', blocks([25, 100], [50, 200], [null, 300]), 4500, 52, 12_600],
  ['PDAM Kutai Timur, household', blocks([10, 5400], [null, 7250]), 12_000, 24, 167_500],
  ['a minimum charge, with no water', blocks([15, 0], [null, 1000]), 10_000, 0, 10_000],
  ['a minimum charge, just passed', blocks([15, 0], [null, 1000]), 10_000, 16, 11_000],
])('%s', (_name, tariff, fee, usageM3, total) => expect(priceUsage(tariff, usageM3) + fee).toBe(total));

test('each block that the water reaches has a line', () => {
  expect(priceLines(blocks([10, 2000], [20, 3000], [null, 4000]), 15)).toEqual([
    { aboveM3: 0, upToM3: 10, m3: 10, pricePerM3: 2000, amount: 20_000 },
    { aboveM3: 10, upToM3: 20, m3: 5, pricePerM3: 3000, amount: 15_000 },
  ]);
});

test('the price equals pricing each m³ by itself', () => {
  const ends = fc.uniqueArray(fc.integer({ min: 1, max: 60 }), { maxLength: 4 });
  const prices = fc.array(fc.nat(9000), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(ends, prices, fc.nat(80), (limits, price, usageM3) => {
      const tariff = [...limits.sort((a, b) => a - b), null].map((upToM3, index) => ({
        upToM3,
        pricePerM3: price[index],
      }));
      let expected = 0;
      for (let m3 = 1; m3 <= usageM3; m3++)
        expected += tariff.find(({ upToM3 }) => m3 <= (upToM3 ?? m3)).pricePerM3;
      expect(priceUsage(tariff, usageM3)).toBe(expected);
    }),
    { seed: 1 },
  );
});
