import AsyncStorage from '@react-native-async-storage/async-storage';

// Browsers have no keychain. The origin's own storage is the nearest thing that survives a restart with no signal.
const KEY = 'session-token';

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  return token === null ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, token);
}
