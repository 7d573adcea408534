import { BlockList, isIPv6 } from 'node:net';
import { z } from 'zod';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

/** Takes an address, or a URL's host name. */
export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  return host === 'localhost' || LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

export const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must list the proxy's IP addresses or ranges, such as 127.0.0.1",
});

interface NetworkSettings {
  HOST: string;
  STAND_INS: boolean;
  TRUST_PROXY: string[];
  TLS_CERT?: string;
  TLS_KEY?: string;
  PUBLIC_URL?: string;
  SMTP_URL?: string;
  MAIL_FROM?: string;
}

/** Refuses settings that would put plain HTTP, or the stand-ins' fixed sign-in code, on a network. */
export function checkNetwork(settings: NetworkSettings, context: z.RefinementCtx): void {
  const { HOST, STAND_INS, TLS_CERT, TLS_KEY, SMTP_URL, MAIL_FROM } = settings;
  const hasProxy = settings.TRUST_PROXY.length > 0;
  const site = URL.parse(settings.PUBLIC_URL ?? '');
  const faults: [isWrong: unknown, setting: keyof NetworkSettings, message: string][] = [
    [STAND_INS && !isLoopback(HOST), 'HOST', 'with STAND_INS the server listens on loopback only'],
    [STAND_INS && hasProxy, 'TRUST_PROXY', 'with STAND_INS the server serves this machine only'],
    [
      !STAND_INS && !isLoopback(HOST) && !TLS_CERT && !hasProxy,
      'HOST',
      'other machines are served over HTTPS only. Set TLS_CERT and TLS_KEY, or TRUST_PROXY',
    ],
    [TLS_CERT && !TLS_KEY, 'TLS_KEY', 'is needed with TLS_CERT'],
    [TLS_KEY && !TLS_CERT, 'TLS_CERT', 'is needed with TLS_KEY'],
    [site?.protocol === 'http:' && !isLoopback(site.hostname), 'PUBLIC_URL', 'must begin with https://'],
    [SMTP_URL && !MAIL_FROM, 'MAIL_FROM', 'is needed with SMTP_URL'],
  ];
  for (const [isWrong, setting, message] of faults) {
    if (isWrong) context.addIssue({ code: 'custom', path: [setting], message });
  }
}
