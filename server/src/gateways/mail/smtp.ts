import { createTransport } from 'nodemailer';
import { isLoopback } from '../../http/network';
import type { Mailer } from './mailer';

const TIMEOUT_MS = 10_000;

/** `smtps://` is TLS from the start. `smtp://` must upgrade to it, unless the mail server is on this machine. */
export function smtpMailer(address: string, from: string | undefined): Mailer {
  const url = new URL(address);
  const secure = url.protocol === 'smtps:';
  const isLocal = isLoopback(url.hostname);
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
