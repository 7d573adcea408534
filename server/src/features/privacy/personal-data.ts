import type { Tables, UtilityTables } from '../../db/tables';

/**
 * The one list of what is personal. Erasure works from it, and a test fails on a text column that is in neither
 * this list nor its own list of plain ones.
 */

/** How far an erasure goes. Each depth includes those before it. */
export const DEPTHS = ['contact', 'records', 'identity'] as const;
export type Depth = (typeof DEPTHS)[number];

type Column<Name extends keyof Tables> = keyof Tables[Name] & string;

type Treatment<Name extends keyof Tables> =
  /** The rows stay, with these values in their personal columns. */
  | { blank: { [Key in Column<Name>]?: '' | null } }
  /** The rows go, since they mean nothing without these columns. */
  | { deleteFor: Column<Name>[] };

type Entry<Names extends keyof Tables, Extra = unknown> = {
  [Name in Names]: Treatment<Name> &
    Extra & {
      table: Name;
      /** The column that holds the id of the person whom a row is about. */
      by: Column<Name>;
      /** A column with a phone number, by which a row is theirs even if it was never matched to them. */
      number?: Column<Name>;
    };
}[Names];

export type PersonalEntry = Entry<keyof Tables>;

export const OF_RESIDENTS: Entry<keyof UtilityTables, { depth: Depth }>[] = [
  {
    depth: 'contact',
    table: 'customers',
    by: 'id',
    blank: { whatsapp: '', payToken: null, optedOutAt: null },
  },
  // A hash of a request would confirm a guess at what it held.
  { depth: 'contact', table: 'requests', by: 'customerId', blank: { fingerprint: null } },
  { depth: 'contact', table: 'readings', by: 'customerId', blank: { photoKey: null } },
  { depth: 'contact', table: 'photos', by: 'customerId', deleteFor: ['sha256', 'ocrWindow'] },
  { depth: 'contact', table: 'messages', by: 'customerId', number: 'toNumber', deleteFor: ['toNumber'] },
  {
    depth: 'contact',
    table: 'inbound',
    by: 'customerId',
    number: 'fromNumber',
    deleteFor: ['fromNumber', 'mediaId', 'messageHash', 'photoKey'],
  },
  { depth: 'records', table: 'customers', by: 'id', blank: { meterNo: '', searchText: '' } },
  { depth: 'records', table: 'readings', by: 'customerId', blank: { note: '' } },
  { depth: 'records', table: 'events', by: 'customerId', blank: { note: '' } },
  { depth: 'records', table: 'billChanges', by: 'customerId', blank: { note: '' } },
  { depth: 'records', table: 'entries', by: 'customerId', blank: { reason: '' } },
  {
    depth: 'identity',
    table: 'customers',
    by: 'id',
    blank: { name: '', address: '', customerNo: '', customerKey: null, walkingKey: '' },
  },
];

export const OF_STAFF: PersonalEntry[] = [
  { table: 'users', by: 'id', blank: { name: '', email: null, invitedEmail: null } },
  { table: 'requests', by: 'id', blank: { fingerprint: null } },
  { table: 'sessions', by: 'userId', deleteFor: ['tokenHash'] },
  { table: 'passkeys', by: 'userId', deleteFor: ['credentialId', 'publicKey'] },
];

/** Found by the hash of a member of staff's address. */
export const OF_ADDRESSES: PersonalEntry[] = [
  { table: 'signInCodes', by: 'addressHash', deleteFor: ['addressHash', 'codeHash'] },
];

/** What goes, with all of the above, when a utility closes. */
export const OF_UTILITIES: PersonalEntry[] = [
  { table: 'utilities', by: 'id', blank: { name: '' } },
  {
    table: 'whatsappAccounts',
    by: 'utilityId',
    deleteFor: ['phoneNumberId', 'accessToken', 'appSecret', 'verifyToken'],
  },
  {
    table: 'qrisAccounts',
    by: 'utilityId',
    deleteFor: [
      'merchantId',
      'storeId',
      'terminalId',
      'clientId',
      'clientSecret',
      'privateKey',
      'providerPublicKey',
    ],
  },
];

/** Personal files: one for each row of this table. Uploads that a crash left behind are swept away as well. */
export const TABLE_WITH_FILES = 'photos';
