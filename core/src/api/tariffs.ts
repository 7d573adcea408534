import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, meterValue, pageOf, paging, requiredText, rupiah } from './fields';

export const MAX_BLOCKS = 5;

const blocks = z
  .array(z.object({ upToM3: meterValue.min(1, 'not_positive').nullable(), pricePerM3: rupiah }))
  .min(1, 'required')
  .max(MAX_BLOCKS, 'too_many_blocks')
  .superRefine((list, context) => {
    list.forEach(({ upToM3 }, index) => {
      const path = [index, 'upToM3'];
      if ((upToM3 === null) !== (index === list.length - 1)) {
        context.addIssue({ code: 'custom', path, message: 'last_block_not_open' });
      } else if (upToM3 !== null && upToM3 <= (list[index - 1]?.upToM3 ?? 0)) {
        context.addIssue({ code: 'custom', path, message: 'blocks_not_ascending' });
      }
    });
  });

export const TariffForm = z.object({ name: requiredText(60), adminFee: rupiah, blocks });

export const Prices = z.object({
  name: z.string(),
  adminFee: z.int(),
  blocks: z.array(z.object({ upToM3: z.int().nullable(), pricePerM3: z.int() })),
});

export const Tariff = Prices.extend({ id: z.string(), utilityId: z.string(), active: z.boolean() });
export type Tariff = z.infer<typeof Tariff>;

export const listTariffs = endpoint({
  method: 'GET',
  path: '/tariffs',
  access: 'staff',
  summary: 'List tariff categories',
  query: paging,
  response: pageOf(Tariff),
});

export const createTariff = endpoint({
  method: 'POST',
  path: '/tariffs',
  access: 'manager',
  summary: 'Add a tariff category',
  body: TariffForm.extend({ id }),
  response: Tariff,
  status: 201,
});

export const updateTariff = endpoint({
  method: 'PATCH',
  path: '/tariffs/:id',
  access: 'manager',
  summary: 'Change a tariff category. Issued bills keep their prices',
  body: TariffForm.extend({ active: z.boolean() }).partial(),
  response: Tariff,
});
