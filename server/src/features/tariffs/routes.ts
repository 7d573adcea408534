import { createTariff, listTariffs, updateTariff } from '@core/api/tariffs';
import { flag } from '../../db/tables/columns';
import type { Feature } from '../../http/api';
import { found } from '../../http/errors';
import { queryPage } from '../../http/paging';
import { claimId } from '../../requests';
import { toTariff } from './records';

export const tariffs: Feature = (api) => {
  api.add(listTariffs, ({ scope, query }) =>
    queryPage(scope.db.selectFrom('tariffs').selectAll().orderBy('name').orderBy('id'), query, toTariff),
  );

  api.add(createTariff, ({ scope, body }) =>
    scope.write(async (tx) => {
      await claimId(tx, 'tariff', body);
      const row = await tx.db
        .insertInto('tariffs')
        .values({ ...body, blocks: JSON.stringify(body.blocks), active: 1 })
        .returningAll()
        .executeTakeFirstOrThrow();
      return toTariff(row);
    }),
  );

  api.add(updateTariff, ({ scope, params: { id }, body: { blocks, active, ...rest } }) =>
    scope.write(async (tx) => {
      const row = await tx.db
        .updateTable('tariffs')
        .set({
          id,
          ...rest,
          blocks: blocks && JSON.stringify(blocks),
          active: active === undefined ? active : flag(active),
        })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
      return toTariff(found(row));
    }),
  );
};
