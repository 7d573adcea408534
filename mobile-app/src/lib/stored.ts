import AsyncStorage from '@react-native-async-storage/async-storage';

export type Stored<Value> = {
  read: () => Promise<Value | null>;
  write: (value: Value | null) => Promise<void>;
};

/** A small value kept on the device under one key. Writing null removes it. */
export function stored<Value>(key: string): Stored<Value> {
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
    write: (value) =>
      value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
