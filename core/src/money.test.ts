import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exactRupiah, formatRupiah, MAX_RUPIAH, parseWhole } from './money';

test.each([
  ['1.250', 1250],
  ['40.000', 40_000],
  ['40,000', 40_000],
  ['40 000', 40_000],
  ['Rp 40.000,-', 40_000],
  ['rp. 1.040.000,00', 1_040_000],
  ['40000.00', 40_000],
  ['40,000.00', 40_000],
  ['00176', 176],
  ['-Rp5.000', -5000],
  [' 0 ', 0],
])('%s is %i', (text, value) => expect(parseWhole(text)).toBe(value));

test.each([
  '',
  '1.25',
  '1,5',
  '40.000,50',
  '0.250',
  '1.2500',
  '1.000,000',
  '40.000.00',
  '1e3',
  '12a',
  '9007199254740993',
])('"%s" is not a whole number, and is never rounded to one', (text) => expect(parseWhole(text)).toBeNull());

test('money is written Rp40.000, and reads back as it was written', () => {
  expect([40_000, 999, -1_250_000].map(formatRupiah)).toEqual(['Rp40.000', 'Rp999', '-Rp1.250.000']);
  const amounts = fc.integer({ min: -MAX_RUPIAH, max: MAX_RUPIAH });
  fc.assert(
    fc.property(amounts, (amount) => parseWhole(formatRupiah(amount)) === amount),
    { seed: 1 },
  );
});

test('a fraction or a huge amount does not pass as rupiah', () => {
  for (const amount of [0.5, MAX_RUPIAH + 1, NaN]) expect(() => exactRupiah(amount)).toThrow(/too large/);
});
