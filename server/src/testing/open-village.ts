import type { Server } from '../server';
import { openTestServer } from './test-server';
import { Village, type VillageOptions } from './village';

/** A fresh server and village on 25 January 2027, with one customer whose meter is at 120. */
export async function openVillage(
  options: VillageOptions = {},
  customer: Parameters<Village['addCustomer']>[0] = {},
): Promise<{ server: Server & { env: Record<string, string> }; village: Village; id: string }> {
  const server = await openTestServer();
  const village = await Village.open(server.app, options);
  return { server, village, id: (await village.addCustomer(customer)).id };
}
