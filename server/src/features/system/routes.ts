import { getHealth, setClock, setNextOcr } from '@core/api/system';
import { sql } from 'kysely';
import type { Feature } from '../../http/api';

export const system: Feature = (api, { database, clock, jobs, standIns }) => {
  api.add(getHealth, async () => {
    await sql`select 1`.execute(database.unscoped);
    return { demo: standIns !== null, now: clock.now().toISOString() };
  });

  if (!standIns) return;

  api.add(setClock, async ({ body }) => {
    await jobs.idle();
    standIns.clock.set(new Date(body.now));
    await jobs.drain();
    return { now: clock.now().toISOString() };
  });

  api.add(setNextOcr, ({ body }) => standIns.ocr.script(body.value, body.confidence));
};
