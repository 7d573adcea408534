import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/**
 * A phone number as people type it (`0812…`, `62812…`, `+62 812-…`, or with its 0 lost) in E.164.
 * Null if it cannot be one.
 */
export function toE164(text: string): string | null {
  const number = parsePhoneNumberFromString(text.trim(), { defaultCountry: 'ID', extract: false });
  return number?.isPossible() && !number.ext ? number.number : null;
}
