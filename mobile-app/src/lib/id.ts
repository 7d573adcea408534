import { randomUUID } from 'expo-crypto';

/** The app makes each record's id, so that sending it twice saves it once. */
export function newId(): string {
  return randomUUID();
}
