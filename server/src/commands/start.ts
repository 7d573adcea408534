import { openServer } from '../server';
import { readSettings } from '../settings';
import { serve } from './serve';

export async function start(): Promise<void> {
  await serve(await openServer(readSettings(process.env)), (address) => `Open ${address} in a browser.`);
}
