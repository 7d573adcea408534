import { getHealth } from '@core/api/system';
import { Platform } from 'react-native';

import { stored } from '@/lib/stored';

import { call } from './api';
import { ApiError } from './api-error';
import { serverStore } from './server-store';

const savedOrigin = stored<string>('server-origin');
// Only a demo's clock is remembered: a real phone's clock may have been put right since.
const savedDemoLead = stored<number>('demo-clock-lead');

export async function restoreServer(): Promise<void> {
  if (Platform.OS !== 'web') serverStore.setState({ origin: await savedOrigin.read() });
  const lead = await savedDemoLead.read();
  serverStore.setState({ demo: lead !== null, clockLeadMs: lead ?? 0 });
}

/** Asks the server for its time and whether it is a demo. */
export async function greetServer(origin?: string): Promise<void> {
  const health = await call(getHealth, { origin, token: null, timeoutMs: 8000 });
  const clockLeadMs = Date.parse(health.now) - Date.now();
  // Something answered, but it is not this product's server.
  if (Number.isNaN(clockLeadMs)) throw new ApiError('unreachable', 0);
  serverStore.setState({ demo: health.demo, clockLeadMs });
  await savedDemoLead.write(health.demo ? clockLeadMs : null);
}

/** Remembers a phone build's server, once it has answered. Null forgets it. */
export async function chooseServer(origin: string | null): Promise<void> {
  if (origin !== null) await greetServer(origin);
  await savedOrigin.write(origin);
  serverStore.setState({ origin });
}
