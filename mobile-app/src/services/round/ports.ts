import type { call } from '../api';
import type { UploadFile } from '../upload-part';

/** The part of AsyncStorage that the queue uses. */
export type KeyStore = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Room for what is too large for AsyncStorage. A write is whole or not at all. */
export type Files = {
  names: () => Promise<string[]>;
  readText: (name: string) => Promise<string | null>;
  writeText: (name: string, text: string) => Promise<void>;
  openPhoto: (name: string) => Promise<UploadFile | null>;
  keepPhoto: (name: string, photo: UploadFile) => Promise<void>;
  remove: (name: string) => Promise<void>;
};

/** A browser can have the app open several times over the same storage. */
export type Tabs = {
  exclusively: (work: () => Promise<void>) => Promise<void>;
  announceChange: () => void;
  /** Returns the way to stop listening. */
  onChange: (listener: () => void) => () => void;
};

export type Account = { userId: string; utilityId: string; name: string; isManager: boolean };

/** Everything that the round needs of the world, so that it runs the same on a phone, in a browser and in a test. */
export type Ports = {
  account: Account;
  keys: KeyStore;
  files: Files;
  tabs: Tabs;
  call: typeof call;
  isOnline: () => boolean;
  /** Runs `work` later. Returns the way to cancel it. */
  after: (delayMs: number, work: () => void) => () => void;
  /** The note on a reading that has to go without its photo. */
  lostPhotoNote: () => string;
  /** The server has taken something, so whatever was loaded from it is out of date. */
  onSent: () => void;
};

export async function removeFiles(files: Files, isDoomed: (name: string) => boolean): Promise<void> {
  await Promise.all((await files.names()).filter(isDoomed).map(files.remove));
}
