import type { AddressInfo } from 'node:net';
import type { Api } from '../../http/api';
import type { Services } from '../../services';

/**
 * The address at which residents and providers reach this server, or null if the operator has set none.
 * It never comes from a request, whose `Host` anyone can choose.
 */
export type Site = () => string | null;

export function siteOf({ fastify }: Api, { settings, standIns }: Services): Site {
  return () => {
    if (settings.PUBLIC_URL) return settings.PUBLIC_URL.replace(/\/+$/, '');
    if (!standIns) return null;
    const listening = fastify.server.address() as AddressInfo | null;
    return `http://127.0.0.1:${listening?.port ?? settings.PORT}`;
  };
}

export const WHATSAPP_WEBHOOK_PATH = '/api/webhooks/whatsapp';
export const QRIS_WEBHOOK_PATH = '/api/webhooks/qris';

/** Providers append their own path to the address that they are given, so it ends in that path. */
export function notifyUrl(site: string, utilityId: string, notifyPath: string): string {
  return `${site}${QRIS_WEBHOOK_PATH}/${utilityId}${notifyPath}`;
}
