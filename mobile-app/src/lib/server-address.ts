const LOOPBACK = new Set(['localhost', '127.0.0.1', '[::1]']);

export type ParsedAddress = { origin: string } | { problem: 'invalid' | 'insecure' };

/** Reads a typed or pasted server address. Plain http would expose the session token, so only loopback may use it. */
export function parseServerAddress(typed: string): ParsedAddress {
  const text = typed.trim();
  const withScheme = text.includes('://') ? text : `https://${text}`;
  if (!URL.canParse(withScheme)) return { problem: 'invalid' };
  const { protocol, hostname, origin, username } = new URL(withScheme);
  if (username !== '' || !['https:', 'http:'].includes(protocol)) return { problem: 'invalid' };
  return protocol === 'http:' && !LOOPBACK.has(hostname) ? { problem: 'insecure' } : { origin };
}
