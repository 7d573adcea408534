import { openServer } from '../server';
import { readSettings } from '../settings';
import { serve } from './serve';

export async function start(): Promise<void> {
  const server = await openServer(readSettings(process.env));
  await serve(server, (address) => `Listening on ${address}`);
}
