import { createHash, createHmac, createSign, createVerify } from 'node:crypto';

const JAKARTA_OFFSET_MS = 7 * 3_600_000;

/** SNAP writes every instant in Jakarta time, whatever the utility's zone. */
export function snapTimestamp(instant: Date): string {
  return `${new Date(instant.getTime() + JAKARTA_OFFSET_MS).toISOString().slice(0, 19)}+07:00`;
}

export interface SignedCall {
  target: string;
  body: Buffer | string;
  timestamp: string;
  /** Part of the symmetric signature only. */
  accessToken?: string;
}

export function stringToSign({ target, body, timestamp, accessToken }: SignedCall): string {
  const hash = createHash('sha256').update(body).digest('hex');
  return ['POST', target, ...(accessToken ? [accessToken] : []), hash, timestamp].join(':');
}

export function signWithSecret(text: string, clientSecret: string): Buffer {
  return createHmac('sha512', clientSecret).update(text).digest();
}

export function signWithKey(text: string, privateKey: string): Buffer {
  return createSign('RSA-SHA256').update(text).sign(privateKey);
}

export function isSignedByKey(text: string, signature: Buffer, publicKey: string): boolean {
  return createVerify('RSA-SHA256').update(text).verify(publicKey, signature);
}

/** Drops whitespace outside strings. Parsing and writing the JSON again could change its escapes. */
export function minifyJson(json: string): string {
  let minified = '';
  let inString = false;
  let escaped = false;
  for (const character of json) {
    if (inString || !' \t\r\n'.includes(character)) minified += character;
    if (character === '"' && !escaped) inString = !inString;
    escaped = character === '\\' && !escaped;
  }
  return minified;
}
