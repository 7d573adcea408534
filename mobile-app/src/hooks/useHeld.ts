import { useState } from 'react';

/**
 * A saved item counts at once, which would redraw its form as "already read" or "nothing owed" while the save is
 * still waiting for the server. This holds a value still from the start of a save, and lets go if that fails.
 */
export function useHeld<Value>(
  live: Value,
): [Value, <Result>(save: () => Promise<Result>) => Promise<Result>] {
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  const value = held ? held.value : live;
  const whileHeld = <Result>(save: () => Promise<Result>): Promise<Result> => {
    setHeld({ value });
    return save().catch((error: unknown) => {
      setHeld(null);
      throw error;
    });
  };
  return [value, whileHeld];
}
