import { expect, test } from 'vitest';
import { walkingKeyOf } from './customer-text';
import { toE164 } from './phone';

test('walking order is by address and then customer number, with 2 before 10', () => {
  const inOrder = [
    ['RT 2', '9'],
    ['rt 02', '10'],
    ['RT 2 Krajan', '1'],
    ['RT 10', '1'],
  ];
  const keys = inOrder.map(([address, customerNo]) =>
    walkingKeyOf({ address, customerNo, name: '', meterNo: '' }),
  );
  expect(keys.toReversed().sort()).toEqual(keys);
});

test.each([
  '081234567890',
  '6281234567890',
  '+62 812-3456-7890',
  '81234567890',
  '(0812) 3456.7890',
  '+62 0812 3456 7890',
])('%s is +6281234567890', (text) => expect(toE164(text)).toBe('+6281234567890'));

test.each(['0812', 'tidak ada', '6.28E+12', '081234567890 / 081234567891'])('%s is no phone number', (text) =>
  expect(toE164(text)).toBeNull(),
);
